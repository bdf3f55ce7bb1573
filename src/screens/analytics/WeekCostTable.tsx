import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatCost } from '../../domain/cost/formatCost';
import type { WeekCost } from '../../domain/cost/weekCost';
import { GUTTER } from '../../theme/layout';
import { ModelCostRow } from './ModelCostRow';

export function WeekCostTable({ week }: { week: WeekCost }) {
  const { t } = useTranslation();
  const { models, totalCost } = week;
  return (
    <View style={styles.table}>
      {totalCost !== null && (
        <View accessible style={styles.total}>
          <AppText variant="display" isTabular>
            {formatCost(totalCost)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('analytics.cost.estimate')}
          </AppText>
        </View>
      )}
      {models.map(model => (
        <ModelCostRow
          key={model.name}
          model={model}
          maxCost={models[0].cost ?? 0}
        />
      ))}
      {models.length === 0 && (
        <AppText variant="note" color="textMuted">
          {t('analytics.cost.emptyWeek')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 12, padding: GUTTER },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
