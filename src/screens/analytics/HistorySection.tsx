import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatClockTime } from '../../domain/time/formatTime';
import { moment } from '../../domain/time/moment';
import { formatReadingPct } from '../../domain/usageWindow/percent';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import { useAppSelector } from '../../hooks/useStore';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import { selectAccountWindows } from '../../store/analytics/analyticsSelectors';
import { selectTimeFormat } from '../../store/environment/environmentSlice';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function HistorySection() {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const endedWindows = useTimedSelector((state, now) =>
    selectAccountWindows(state).filter(({ end }) => end <= now),
  );
  const isEmpty = endedWindows.length === 0;
  return (
    <Section
      title={t('analytics.history.title')}
      footnote={isEmpty ? undefined : t('analytics.history.footnote')}
    >
      <Card>
        {isEmpty && (
          <ListRow
            icon="time-outline"
            color="textMuted"
            label={t('analytics.history.empty')}
          />
        )}
        {endedWindows.slice(0, rowCount).map(usageWindow => (
          <HistoryRow key={usageWindow.id} usageWindow={usageWindow} />
        ))}
        {endedWindows.length > rowCount && (
          <ListRow
            color="accent"
            label={t('analytics.history.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </Card>
    </Section>
  );
}

const HistoryRow = memo(function HistoryRowContent({
  usageWindow: { start, end, sessionPct, isPctEstimated },
}: {
  usageWindow: UsageWindow;
}) {
  const { t } = useTranslation();
  const timeFormat = useAppSelector(selectTimeFormat);
  const date = moment.tz(start, timeFormat.timeZone).format('ddd, MMM D');
  const timeRange = [start, end]
    .map(instant => formatClockTime(instant, timeFormat))
    .join(' – ');
  const pctText =
    sessionPct === null ? null : formatReadingPct(sessionPct, isPctEstimated);
  const limitText = sessionPct === 100 ? t('analytics.history.limitHit') : null;
  const spokenParts = [
    date,
    timeRange,
    pctText ?? t('common.limit.spokenUnknown'),
    limitText,
  ];
  return (
    <View accessible aria-label={spokenParts.filter(Boolean).join(', ')}>
      <ListRow
        label={date}
        description={timeRange}
        accessory={
          <View style={styles.result}>
            <AppText isBold isTabular color={limitText ? 'danger' : 'text'}>
              {pctText ?? t('common.limit.unknown')}
            </AppText>
            {limitText && (
              <AppText variant="caption" color="danger">
                {limitText}
              </AppText>
            )}
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', gap: 2 },
});
