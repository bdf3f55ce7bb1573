import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

type WeekPagerProps = {
  label: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
};

/** Both buttons follow the label, so they do not move when its width changes. */
export function WeekPager({
  label,
  hasPrevious,
  hasNext,
  onPrevious,
  onNext,
}: WeekPagerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <AppText variant="section" color="textMuted" isTabular>
        {label}
      </AppText>
      <SpringPressable
        aria-label={t('analytics.cost.previousWeek')}
        disabled={!hasPrevious}
        onPress={onPrevious}
        style={styles.button}
      >
        <Icon name="chevron-back" size={16} />
      </SpringPressable>
      <SpringPressable
        aria-label={t('analytics.cost.nextWeek')}
        disabled={!hasNext}
        onPress={onNext}
        style={styles.button}
      >
        <Icon name="chevron-forward" size={16} />
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins let the touch targets reach into the space around the section's header.
  pager: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -8,
    marginRight: -12,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
