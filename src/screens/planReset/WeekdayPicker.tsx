import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SpringPressable } from '../../components/SpringPressable';
import { moment } from '../../domain/time/moment';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useServices } from '../../hooks/useServices';
import type { Colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

type WeekdayPickerProps = {
  /** The selected weekdays, from 0 for Sunday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
};

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const { isLargeText } = useResponsiveLayout();

  function toggleWeekday(toggled: number): void {
    haptics.play('selection');
    onChange(
      WEEKDAYS_FROM_MONDAY.filter(
        weekday => weekdays.includes(weekday) !== (weekday === toggled),
      ),
    );
  }

  return (
    <View role="group" aria-label={t('week.plan.repeat')} style={styles.days}>
      {WEEKDAYS_FROM_MONDAY.map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <SpringPressable
            key={weekday}
            role="checkbox"
            aria-label={moment.weekdays(weekday)}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={[
              styles.day,
              isLargeText ? styles.wideDay : styles.equalDay,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="section"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {moment.weekdaysShort(weekday)}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
    day: {
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: PILL_RADIUS,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    equalDay: { flex: 1 },
    wideDay: { paddingHorizontal: 12, paddingVertical: 6 },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
}
