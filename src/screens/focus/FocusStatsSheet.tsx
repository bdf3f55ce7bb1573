import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { BarChart } from '../../components/charts/BarChart';
import { EmptyState } from '../../components/EmptyState';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import type { FocusStats } from '../../domain/focus/focusStats';
import { moment } from '../../domain/time/moment';
import { GUTTER } from '../../theme/layout';
import { StatPair } from './StatPair';
import { useFocusStats } from './useFocusStats';

const CHART_HEIGHT = 96;

export function FocusStatsSheet() {
  const { t } = useTranslation();
  const stats = useFocusStats();
  return (
    <Sheet title={t('focus.stats.title')}>
      {stats.totalFocusCount === 0 ? (
        <EmptyState
          icon="flame-outline"
          title={t('focus.stats.emptyTitle')}
          description={t('focus.stats.emptyDescription')}
        />
      ) : (
        <StatsContent stats={stats} />
      )}
    </Sheet>
  );
}

function StatsContent({ stats }: { stats: FocusStats }) {
  const { t, i18n } = useTranslation();
  const counts = stats.recentDays.map(day => day.focusCount);
  const todayIndex = counts.length - 1;
  const recentCount = counts.reduce((sum, count) => sum + count);
  return (
    <>
      <Card>
        <StatPair
          stats={[
            {
              label: t('focus.stats.currentStreak'),
              value: t('focus.stats.days', { count: stats.currentStreak }),
            },
            {
              label: t('focus.stats.bestStreak'),
              value: t('focus.stats.days', { count: stats.bestStreak }),
            },
          ]}
        />
      </Card>
      {stats.currentStreak > 0 && counts[todayIndex] === 0 && (
        <InlineMessage tone="info" message={t('focus.stats.keepStreak')} />
      )}
      <Section
        title={t('focus.stats.recent')}
        accessory={
          <AppText variant="caption" color="textMuted">
            {t('focus.focusCount', { count: recentCount })}
          </AppText>
        }
      >
        <Card>
          <View style={styles.chart}>
            <BarChart
              values={counts}
              highlightedIndex={todayIndex}
              startLabel={moment.utc(stats.recentDays[0].date).format('MMM D')}
              endLabel={t('focus.stats.today')}
              summary={t('focus.stats.chartSummary', {
                counts: counts.join(', '),
              })}
              height={CHART_HEIGHT}
            />
            <View aria-hidden style={styles.counts}>
              {stats.recentDays.map(({ date, focusCount }) => (
                <AxisLabel key={date} isCentered style={styles.count}>
                  {focusCount}
                </AxisLabel>
              ))}
            </View>
          </View>
        </Card>
      </Section>
      <Card>
        <ListRow
          label={t('focus.stats.totalMinutes')}
          value={stats.totalMinutes.toLocaleString(i18n.language)}
        />
        <ListRow
          label={t('focus.stats.totalCount')}
          value={stats.totalFocusCount.toLocaleString(i18n.language)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'column-reverse', gap: 8, padding: GUTTER },
  counts: { flexDirection: 'row', marginHorizontal: -2 },
  count: { flex: 1 },
});
