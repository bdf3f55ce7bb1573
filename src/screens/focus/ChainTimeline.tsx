import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type {
  BusyBlock,
  FinishedPhase,
  FocusChain,
} from '../../domain/focus/focusChainSchema';
import { countDoneFocuses } from '../../domain/focus/phases';
import { formatClockTime } from '../../domain/time/formatTime';
import { useAppSelector } from '../../hooks/useStore';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { GUTTER } from '../../theme/layout';
import { TimelineTrack } from './TimelineTrack';

type ChainTimelineProps = {
  chain: Pick<FocusChain, 'start' | 'end' | 'isEndAtReset'>;
  phases: readonly FinishedPhase[];
  busyBlocks: readonly BusyBlock[];
  /** The phases are filled up to this instant. Omit it for a plan, which is filled throughout. */
  elapsedUntil?: number;
  /** Replaces the title that names the chain's end. */
  title?: string;
};

/** The chain from its start to its end, with the calendar's events. */
export function ChainTimeline({
  chain,
  phases,
  busyBlocks,
  elapsedUntil = chain.end,
  title,
}: ChainTimelineProps) {
  const { t } = useTranslation();
  const timeFormat = useAppSelector(selectTimeFormat);
  const formatTime = (instant: number): string =>
    formatClockTime(instant, timeFormat);
  const summary = [
    t('focus.timeline.summary', {
      time: formatTime(chain.end),
      focusCount: countDoneFocuses(phases),
    }),
    ...busyBlocks.map(({ start, end }) =>
      t('focus.timeline.summaryEvent', {
        start: formatTime(start),
        end: formatTime(end),
      }),
    ),
  ].join(' ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.timeline}>
      <View style={styles.header}>
        <AppText isBold>
          {title ??
            t(
              chain.isEndAtReset
                ? 'focus.timeline.untilReset'
                : 'focus.timeline.untilLimit',
            )}
        </AppText>
        <AppText variant="caption" color="textMuted" isTabular>
          {formatTime(chain.end)}
        </AppText>
      </View>
      <TimelineTrack
        start={chain.start}
        end={chain.end}
        phases={phases}
        busyBlocks={busyBlocks}
        elapsedUntil={elapsedUntil}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 12, padding: GUTTER },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
