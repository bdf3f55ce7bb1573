import { scaleLinear } from 'd3-scale';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useMeasuredWidth } from '../../components/charts/useMeasuredWidth';
import { Icon } from '../../components/Icon';
import type {
  BusyBlock,
  FinishedPhase,
} from '../../domain/focus/focusChainSchema';
import type { Colors } from '../../theme/colors';
import { useStyles } from '../../theme/ThemeContext';

const TRACK_HEIGHT = 22;
const MAX_SEGMENT_GAP = 2;
const MIN_ICON_SEGMENT_WIDTH = 20;

type TimelineTrackProps = {
  start: number;
  end: number;
  phases: readonly FinishedPhase[];
  busyBlocks: readonly BusyBlock[];
  elapsedUntil: number;
};

/** Draws a focus as a bar, a partial focus as a dashed one, a break as a dash and an event as a box. */
export function TimelineTrack({
  start,
  end,
  phases,
  busyBlocks,
  elapsedUntil,
}: TimelineTrackProps) {
  const styles = useStyles(createStyles);
  const { width, onLayout } = useMeasuredWidth();
  const xScale = scaleLinear([start, end], [0, width]).clamp(true);

  function getBounds(interval: BusyBlock): { left: number; width: number } {
    const left = xScale(interval.start);
    const fullWidth = xScale(interval.end) - left;
    const gap = Math.min(MAX_SEGMENT_GAP, fullWidth / 4);
    return { left: left + gap / 2, width: fullWidth - gap };
  }

  function renderPhase(phase: FinishedPhase, index: number) {
    const bounds = getBounds(phase);
    if (phase.kind !== 'focus') {
      return <View key={index} style={[styles.break, bounds]} />;
    }
    const isPartial = phase.state === 'skipped';
    const fillWidth = Math.max(0, xScale(elapsedUntil) - bounds.left);
    return (
      <View
        key={index}
        style={[styles.focus, isPartial && styles.partial, bounds]}
      >
        <View
          style={[
            styles.fill,
            isPartial && styles.partialFill,
            { width: fillWidth },
          ]}
        />
      </View>
    );
  }

  function renderBusyBlock(block: BusyBlock, index: number) {
    const bounds = getBounds(block);
    return (
      <View key={index} style={[styles.busy, bounds]}>
        {bounds.width >= MIN_ICON_SEGMENT_WIDTH && (
          <Icon name="calendar-outline" size={13} />
        )}
      </View>
    );
  }

  return (
    <View onLayout={onLayout} style={styles.track}>
      {phases.filter(phase => phase.kind !== 'wait').map(renderPhase)}
      {busyBlocks.map(renderBusyBlock)}
    </View>
  );
}

function getSegmentStyle(height: number): ViewStyle {
  return {
    position: 'absolute',
    top: (TRACK_HEIGHT - height) / 2,
    height,
    borderRadius: 5,
    overflow: 'hidden',
  };
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    track: { height: TRACK_HEIGHT },
    focus: { ...getSegmentStyle(16), backgroundColor: colors.border },
    partial: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
    fill: { height: '100%', backgroundColor: colors.accent },
    partialFill: { opacity: 0.25 },
    break: { ...getSegmentStyle(6), backgroundColor: colors.border },
    busy: {
      ...getSegmentStyle(TRACK_HEIGHT),
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.textMuted,
      backgroundColor: colors.surfaceMuted,
    },
  });
}
