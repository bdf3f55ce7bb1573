import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NotificationsDeniedBanner } from '../../components/NotificationsDeniedBanner';
import {
  formatNextPhase,
  formatPhaseTitle,
} from '../../domain/focus/chainProgress';
import { HOUR_MS } from '../../domain/time/durations';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { GUTTER } from '../../theme/layout';
import { CalendarNotice } from './CalendarNotice';
import { ChainControls } from './ChainControls';
import { ChainTimeline } from './ChainTimeline';
import { FocusFrame } from './FocusFrame';
import { LinkedItemRow } from './LinkedItemRow';
import { NoisePicker } from './NoisePicker';
import { PhaseCountdown } from './PhaseCountdown';
import { PhaseRing } from './PhaseRing';
import { useChainProgress } from './useChainProgress';

const RING_HEIGHT_RATIO = 0.32;
const LARGE_TEXT_RING_HEIGHT_RATIO = 0.42;
const RING_STROKE_WIDTH = 10;
/** The text inside the ring has a fixed area, so it scales less than other text. */
const MAX_RING_FONT_SCALE = 1.3;
/** The countdown's font size relative to the ring, for "25:00" and for "1:30:00". */
const SHORT_COUNTDOWN_RATIO = 0.225;
const LONG_COUNTDOWN_RATIO = 0.175;

export function RunningChain() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { isLargeText } = useResponsiveLayout();
  const timeFormat = useAppSelector(selectTimeFormat);
  const { progress, now } = useChainProgress();
  if (progress === null) {
    return null;
  }
  const { chain, phase } = progress;
  const ringRatio = isLargeText
    ? LARGE_TEXT_RING_HEIGHT_RATIO
    : RING_HEIGHT_RATIO;
  const ringSize = Math.min(height * ringRatio, width - 2 * GUTTER);
  const countdownRatio =
    phase.end - phase.start < HOUR_MS
      ? SHORT_COUNTDOWN_RATIO
      : LONG_COUNTDOWN_RATIO;
  const captionProps = {
    variant: 'note',
    color: 'textMuted',
    isCentered: true,
    maxFontSizeMultiplier: MAX_RING_FONT_SCALE,
  } as const;
  return (
    <FocusFrame>
      <NotificationsDeniedBanner />
      <View style={styles.timer}>
        <PhaseRing size={ringSize} strokeWidth={RING_STROKE_WIDTH}>
          <AppText {...captionProps}>{formatPhaseTitle(progress, t)}</AppText>
          <PhaseCountdown
            variant="countdown"
            color={chain.pausedAt === null ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1}
            style={{ fontSize: ringSize * countdownRatio }}
          />
          <AppText {...captionProps}>
            {formatNextPhase(progress, timeFormat, t)}
          </AppText>
        </PhaseRing>
        <ChainControls chain={chain} />
      </View>
      <Card>
        <ChainTimeline
          chain={chain}
          phases={progress.allPhases}
          busyBlocks={chain.busyBlocks}
          elapsedUntil={now}
        />
        <LinkedItemRow />
      </Card>
      <NoisePicker />
      <CalendarNotice />
    </FocusFrame>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 12,
  },
});
