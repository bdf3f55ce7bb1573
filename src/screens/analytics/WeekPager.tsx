import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';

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
  const { isLargeText } = useResponsiveLayout();
  return (
    <View style={styles.pager}>
      <AppText
        variant="section"
        color="textMuted"
        isTabular
        style={isLargeText && styles.leadingLabel}
      >
        {label}
      </AppText>
      <IconButton
        icon="chevron-back"
        iconSize={18}
        label={t('analytics.cost.previousWeek')}
        isDisabled={!hasPrevious}
        onPress={onPrevious}
      />
      <IconButton
        icon="chevron-forward"
        iconSize={18}
        label={t('analytics.cost.nextWeek')}
        isDisabled={!hasNext}
        onPress={onNext}
      />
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
  leadingLabel: { flexGrow: 1 },
});
