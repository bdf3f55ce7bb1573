import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { FocusChain } from '../../domain/focus/focusChainSchema';
import { filterBusyBlocks } from '../../domain/focus/focusPlan';
import { countDoneFocuses } from '../../domain/focus/phases';
import { MINUTE_MS } from '../../domain/time/durations';
import { formatClockTime, formatDuration } from '../../domain/time/formatTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { dismissChainSummary } from '../../store/focus/focusThunks';
import { ChainTimeline } from './ChainTimeline';
import { FocusFrame } from './FocusFrame';
import { FocusHeadline } from './FocusHeadline';
import { StatPair } from './StatPair';
import { useFocusStats } from './useFocusStats';

export function ChainSummary({ chain }: { chain: FocusChain }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timeFormat = useAppSelector(selectTimeFormat);
  const { currentStreak } = useFocusStats();
  const doneCount = countDoneFocuses(chain.finishedPhases);
  const endedAt = chain.finishedPhases.at(-1)?.end ?? chain.end;
  const scheduledReason = chain.isEndAtReset ? 'reset' : 'limit';
  const reason = endedAt < chain.end ? 'stopped' : scheduledReason;
  const focusedMs = doneCount * chain.lengths.focusMin * MINUTE_MS;
  return (
    <FocusFrame
      footer={
        <Button
          label={t('focus.summary.done')}
          onPress={() => dispatch(dismissChainSummary())}
        />
      }
    >
      <FocusHeadline
        pose="awake"
        title={t('focus.summary.title', { count: doneCount })}
        description={t(`focus.summary.${reason}`, {
          time: formatClockTime(endedAt, timeFormat),
        })}
      />
      <Card>
        {endedAt > chain.start && (
          <ChainTimeline
            title={t('focus.summary.timeline')}
            chain={{ ...chain, end: endedAt }}
            phases={chain.finishedPhases}
            busyBlocks={filterBusyBlocks(
              chain.busyBlocks,
              chain.start,
              endedAt,
            )}
          />
        )}
        <StatPair
          stats={[
            {
              label: t('focus.summary.focused'),
              value: formatDuration(focusedMs, t),
            },
            {
              label: t('focus.stats.currentStreak'),
              value: t('focus.stats.days', { count: currentStreak }),
            },
          ]}
        />
      </Card>
    </FocusFrame>
  );
}
