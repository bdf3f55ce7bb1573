import type { Noise } from '../../domain/settings/settingsSchema';
import { SECOND_MS } from '../../domain/time/durations';
import { t } from '../../i18n/i18n';
import type { CancelTimer } from '../../services/Clock';
import { selectIsForeground } from '../environment/environmentSlice';
import { selectSettings } from '../settings/settingsSelectors';
import type { ListenerContext } from '../storeTypes';
import { toastShown } from '../ui/uiSlice';
import { selectRunningChain } from './focusSelectors';

export const NOISE_SAMPLE_MS = 4 * SECOND_MS;

type NoiseController = {
  isPlaying: () => boolean;
  /** Starts or stops the player to match the state. */
  updatePlayback: () => void;
  /** Plays the chosen noise for a few seconds, if no chain plays it already. */
  playSample: (options: { isReselected: boolean }) => void;
};

export function createNoiseController({
  dispatch,
  getState,
  services: { clock, logger, noisePlayer },
}: ListenerContext): NoiseController {
  let playingNoise: Noise = 'off';
  let hasPlayFailed = false;
  let cancelSampleTimer: CancelTimer | null = null;

  function isPlaying(): boolean {
    return playingNoise !== 'off' && !hasPlayFailed;
  }

  function isChainAudible(): boolean {
    const chain = selectRunningChain(getState());
    return chain?.pausedAt === null && chain.currentPhase?.kind !== 'wait';
  }

  function setNoise(noise: Noise): void {
    if (noise === playingNoise) {
      return;
    }
    playingNoise = noise;
    hasPlayFailed = false;
    if (noise === 'off') {
      noisePlayer.stop();
      return;
    }
    noisePlayer.play(noise).catch(error => {
      hasPlayFailed = playingNoise === noise;
      logger.logError(`NoisePlayer.play failed for loop "${noise}"`, error);
      dispatch(toastShown({ message: t('focus.noise.failed') }));
    });
  }

  function cancelSample(): void {
    cancelSampleTimer?.();
    cancelSampleTimer = null;
  }

  function updatePlayback(): void {
    const isForeground = selectIsForeground(getState());
    if (!isForeground || isChainAudible()) {
      cancelSample();
    }
    // iOS lets audio continue in the background, but not start there.
    // A loop that failed turns off there, so the next foreground tries it again.
    const canPlay = isForeground || isPlaying();
    const shouldPlay =
      canPlay && (isChainAudible() || cancelSampleTimer !== null);
    setNoise(shouldPlay ? selectSettings(getState()).noise : 'off');
  }

  return {
    isPlaying,
    updatePlayback,
    playSample({ isReselected }) {
      if (isReselected) {
        // The player pauses by itself when headphones disconnect; a tap restarts it.
        setNoise('off');
      }
      cancelSample();
      cancelSampleTimer = clock.startTimer(NOISE_SAMPLE_MS, () => {
        cancelSample();
        updatePlayback();
      });
      updatePlayback();
    },
  };
}
