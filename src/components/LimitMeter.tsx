import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatPct,
  getUsageLevel,
  type UsageLevel,
} from '../domain/usageWindow/percent';
import type { ColorName, Colors } from '../theme/colors';
import { GUTTER, PILL_RADIUS } from '../theme/layout';
import { useColors, useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';

const LEVEL_COLORS: Record<UsageLevel, ColorName> = {
  normal: 'accent',
  warning: 'warning',
  exhausted: 'danger',
};

type LimitMeterProps = {
  title: string;
  /** Percent used, or null if unknown. */
  pct: number | null;
  /** Lines under the bar, each a leading and a trailing caption. */
  captions: [string, string?][];
};

/** A row of a Card: a limit's name, percent, bar and captions. */
export function LimitMeter({ title, pct, captions }: LimitMeterProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = useColors()[LEVEL_COLORS[getUsageLevel(pct)]];
  const spokenPct =
    pct === null
      ? t('common.limit.spokenUnknown')
      : `${formatPct(pct)} ${t('common.limit.used')}`;
  return (
    <View
      accessible
      aria-label={[title, spokenPct, ...captions.flat()]
        .filter(Boolean)
        .join(', ')}
      style={styles.meter}
    >
      <View style={styles.line}>
        <AppText variant="body" isBold>
          {title}
        </AppText>
        <AppText variant="body" isBold isTabular>
          {pct === null ? t('common.limit.unknown') : formatPct(pct)}
          {pct !== null && (
            <AppText
              variant="caption"
              color="textMuted"
              style={styles.unit}
            >{` ${t('common.limit.used')}`}</AppText>
          )}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${pct ?? 0}%`, backgroundColor: color },
          ]}
        />
      </View>
      {captions.map(([leading, trailing], index) => (
        <View key={index} style={styles.line}>
          <AppText variant="caption" color="textMuted">
            {leading}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {trailing}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    meter: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 14 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: 12,
    },
    unit: { fontWeight: '400' },
    track: {
      height: 8,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.surfaceMuted,
    },
    fill: { height: '100%', borderRadius: PILL_RADIUS },
  });
}
