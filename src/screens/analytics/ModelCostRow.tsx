import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatCost, formatTokenCount } from '../../domain/cost/formatCost';
import type { ModelCost } from '../../domain/cost/weekCost';
import { formatPct } from '../../domain/usageWindow/percent';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import type { Colors } from '../../theme/colors';
import { PILL_RADIUS } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

const BAR_HEIGHT = 6;

type ModelCostRowProps = {
  model: ModelCost;
  /** The cost that fills the bar. */
  maxCost: number;
};

export function ModelCostRow({ model, maxCost }: ModelCostRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isLargeText } = useResponsiveLayout();
  const { name, tokenCount, cost, pct } = model;
  const tokens = tokenCount === null ? null : formatTokenCount(tokenCount);
  const pctText =
    pct === null ? null : t('analytics.cost.pctUsed', { pct: formatPct(pct) });
  const details = [tokens && t('analytics.cost.tokens', { tokens }), pctText]
    .filter(Boolean)
    .join(', ');
  const spokenCost =
    cost === null ? t('analytics.cost.spokenUnknown') : formatCost(cost);
  const costText = (
    <AppText variant="note" isBold isTabular style={styles.cost}>
      {cost === null ? t('common.limit.unknown') : formatCost(cost)}
    </AppText>
  );
  const renderCaption = (text: string | null) => (
    <AppText variant="caption" color="textMuted" isTabular>
      {text}
    </AppText>
  );

  function renderShare() {
    if (cost === null) {
      return renderCaption(tokens ? t('analytics.cost.noPrice') : pctText);
    }
    const share = maxCost === 0 ? 0 : cost / maxCost;
    return <View style={[styles.bar, { width: `${share * 100}%` }]} />;
  }

  return (
    <View accessible aria-label={[name, spokenCost, details].join(', ')}>
      {isLargeText ? (
        <>
          <View style={styles.line}>
            <AppText variant="note">{name}</AppText>
            {costText}
          </View>
          {renderCaption(details)}
        </>
      ) : (
        <>
          <View style={styles.line}>
            <AppText variant="note" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <View style={styles.share}>{renderShare()}</View>
            {tokens && (
              <View style={styles.tokens}>{renderCaption(tokens)}</View>
            )}
            {tokens ? (
              <View style={styles.costColumn}>{costText}</View>
            ) : (
              costText
            )}
          </View>
          {tokens && pctText && renderCaption(pctText)}
        </>
      )}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 8,
    },
    name: { width: '33%', maxWidth: 160 },
    share: { flex: 1 },
    bar: {
      minWidth: BAR_HEIGHT,
      height: BAR_HEIGHT,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.accent,
    },
    tokens: { minWidth: 44, alignItems: 'flex-end' },
    costColumn: { minWidth: 66 },
    cost: { flexShrink: 0, textAlign: 'right' },
  });
}
