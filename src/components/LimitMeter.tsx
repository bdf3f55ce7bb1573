import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatReadingPct,
  getUsageLevel,
  type UsageLevel,
} from '../domain/usageWindow/percent';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import type { ColorName, Colors } from '../theme/colors';
import { GUTTER, PILL_RADIUS } from '../theme/layout';
import { useColors, useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';

const LEVEL_COLORS: Record<UsageLevel, ColorName> = {
  normal: 'accent',
  warning: 'warning',
  exhausted: 'danger',
};

/** A leading and a trailing caption. */
export type CaptionLine = [string, string?];

type LimitMeterProps = {
  title: string;
  /** Shown after the title, or last with large text. */
  note?: string;
  /** Percent used, or null if unknown. */
  pct: number | null;
  /** Shows the percent with "~". */
  isEstimated?: boolean;
  /** A tick on the bar, with the text that VoiceOver reads for it. */
  mark?: { pct: number; label: string } | null;
  captions: CaptionLine[];
};

/** A row of a Card: a limit's name, percent, bar and captions. */
export function LimitMeter({
  title,
  note,
  pct,
  isEstimated,
  mark,
  captions,
}: LimitMeterProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isShortScreen = useIsShortScreen();
  const { isLargeText } = useResponsiveLayout();
  const color = useColors()[LEVEL_COLORS[getUsageLevel(pct)]];
  const pctText =
    pct === null
      ? t('common.limit.unknown')
      : formatReadingPct(pct, isEstimated);
  const spokenPct =
    pct === null
      ? t('common.limit.spokenUnknown')
      : `${pctText} ${t('common.limit.used')}`;
  const noteText = note !== undefined && (
    <AppText variant="caption" color="textMuted" style={styles.note}>
      {note}
    </AppText>
  );
  return (
    <View
      accessible
      aria-label={[title, spokenPct, ...captions.flat(), note, mark?.label]
        .filter(Boolean)
        .join(', ')}
      style={[styles.meter, isShortScreen && styles.compact]}
    >
      <View style={styles.line}>
        <AppText variant="body" isBold>
          {title}
        </AppText>
        {!isLargeText && noteText}
        <AppText variant="body" isBold isTabular>
          {pctText}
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
        {mark && <View style={[styles.mark, { left: `${mark.pct}%` }]} />}
      </View>
      {captions.map(([leading, trailing], index) => (
        <View key={index} style={styles.line}>
          <AppText variant="caption" color="textMuted">
            {leading}
          </AppText>
          {trailing !== undefined && (
            <AppText variant="caption" color="textMuted">
              {trailing}
            </AppText>
          )}
        </View>
      ))}
      {isLargeText && noteText}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    meter: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 14 },
    compact: { gap: 6, paddingVertical: 10 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: 8,
    },
    note: { flexGrow: 1 },
    unit: { fontWeight: '400' },
    track: {
      height: 8,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.surfaceMuted,
    },
    mark: {
      position: 'absolute',
      top: -3,
      width: 2,
      height: 14,
      marginLeft: -1,
      borderRadius: 1,
      backgroundColor: colors.text,
    },
    fill: { height: '100%', borderRadius: PILL_RADIUS },
  });
}
