import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCost } from '../../domain/cost/formatCost';
import { getWeekStart } from '../../domain/cost/modelUsageSchema';
import { addWeeks, type WeekCost } from '../../domain/cost/weekCost';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import {
  CHART_WEEK_COUNT,
  selectFirstWeekStart,
  selectWeekCosts,
} from '../../store/analytics/analyticsSelectors';
import { openPricesSheet } from '../../store/analytics/priceThunks';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { openPairing } from '../../store/pairing/pairingThunks';
import { GUTTER } from '../../theme/layout';
import { formatWeekRange, formatWeekStart } from './formatWeek';
import { WeekCostTable } from './WeekCostTable';
import { WeekPager } from './WeekPager';

export function CostSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeZone } = useAppSelector(selectTimeFormat);
  const currentWeekStart = getWeekStart(useNow(), timeZone);
  const firstWeekStart = useAppSelector(selectFirstWeekStart);
  const [weeksAgo, setWeeksAgo] = useState(0);
  // The chart moves by eight weeks at a time, and the selected week moves within it.
  const offsetInChart = weeksAgo % CHART_WEEK_COUNT;
  const lastWeekStart = addWeeks(currentWeekStart, offsetInChart - weeksAgo);
  const weeks = useAppSelector(state => selectWeekCosts(state, lastWeekStart));
  const selectedIndex = CHART_WEEK_COUNT - 1 - offsetInChart;
  const week = weeks[selectedIndex];
  const countedModels = week.models.filter(model => model.tokenCount !== null);
  const unpricedCount = countedModels.filter(
    model => model.cost === null,
  ).length;
  const hasPercentRow = countedModels.length < week.models.length;
  const hasOnlyPercents = hasPercentRow && countedModels.length === 0;
  const handlePair = (): void => dispatch(openPairing());

  if (firstWeekStart === null) {
    return <NoCostsSection onSetUp={handlePair} />;
  }
  return (
    <Section
      title={t('analytics.cost.title')}
      footnote={
        hasPercentRow && !hasOnlyPercents
          ? t('analytics.cost.pastedFootnote')
          : undefined
      }
      accessory={
        <WeekPager
          label={formatWeekRange(week.weekStart, currentWeekStart)}
          hasPrevious={week.weekStart > firstWeekStart}
          hasNext={weeksAgo > 0}
          onPrevious={() => setWeeksAgo(weeksAgo + 1)}
          onNext={() => setWeeksAgo(weeksAgo - 1)}
        />
      }
    >
      <Card>
        <WeekCostTable week={week} />
        {unpricedCount > 0 && (
          <ListRow
            icon="pricetag-outline"
            label={t('analytics.cost.unpriced', { count: unpricedCount })}
            description={t('analytics.cost.unpricedDescription')}
            hasDisclosure
            onPress={() => dispatch(openPricesSheet())}
          />
        )}
        {hasOnlyPercents && (
          <ListRow
            icon="laptop-outline"
            label={t('analytics.cost.needsCompanion')}
            description={t('analytics.cost.needsCompanionDescription')}
            hasDisclosure
            onPress={handlePair}
          />
        )}
        {weeks.some(({ totalCost }) => totalCost !== null) && (
          <WeeklyCostChart
            weeks={weeks}
            selectedIndex={selectedIndex}
            endLabel={
              lastWeekStart === currentWeekStart
                ? t('analytics.cost.thisWeek')
                : formatWeekStart(lastWeekStart)
            }
          />
        )}
      </Card>
    </Section>
  );
}

function WeeklyCostChart({
  weeks,
  selectedIndex,
  endLabel,
}: {
  weeks: WeekCost[];
  selectedIndex: number;
  endLabel: string;
}) {
  const { t } = useTranslation();
  const weekSummaries = weeks.map(({ weekStart, totalCost }) =>
    t('analytics.cost.summaryWeek', {
      date: formatWeekStart(weekStart),
      cost:
        totalCost === null
          ? t('analytics.cost.spokenUnknown')
          : formatCost(totalCost),
    }),
  );
  return (
    <View style={styles.chart}>
      <BarChart
        values={weeks.map(({ totalCost }) => totalCost ?? 0)}
        highlightedIndex={selectedIndex}
        startLabel={formatWeekStart(weeks[0].weekStart)}
        endLabel={endLabel}
        summary={t('analytics.cost.summary', {
          weeks: weekSummaries.join('. '),
        })}
      />
    </View>
  );
}

function NoCostsSection({ onSetUp }: { onSetUp: () => void }) {
  const { t } = useTranslation();
  return (
    <Section title={t('analytics.cost.title')}>
      <Card>
        <EmptyState
          icon="laptop-outline"
          title={t('analytics.cost.empty.title')}
          description={t('analytics.cost.empty.description')}
        >
          <Button
            label={t('analytics.cost.empty.action')}
            variant="secondary"
            onPress={onSetUp}
          />
        </EmptyState>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ chart: { padding: GUTTER } });
