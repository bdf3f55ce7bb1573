import Sound from 'react-native-sound';
import type { NoisePlayer } from '../services/NoisePlayer';
import NativeAudioRoute from './specs/NativeAudioRoute';

const INFINITE_LOOP_COUNT = -1;

export function createSystemNoisePlayer(): NoisePlayer {
  let currentSound: Sound | null = null;

  // The library restarts a stopped player after an interruption, but not a released one.
  function releaseSound(): void {
    currentSound?.release();
    currentSound = null;
  }

  // The library takes every route change for the end of an interruption,
  // so it would continue on the speaker when headphones disconnect.
  NativeAudioRoute.onOutputDisconnect(releaseSound);
  NativeAudioRoute.startObserving();

  return {
    play(loop) {
      releaseSound();
      // With `mixWithOthers`, the library adds a recording-only option and the call fails.
      Sound.setCategory('Playback', false);
      return new Promise((resolve, reject) => {
        const sound = new Sound(`${loop}.wav`, Sound.MAIN_BUNDLE, error => {
          if (error) {
            reject(error);
            return;
          }
          if (sound === currentSound) {
            sound.setNumberOfLoops(INFINITE_LOOP_COUNT).play();
          } else {
            // `release` has no effect on a sound that is still loading.
            sound.release();
          }
          resolve();
        });
        currentSound = sound;
      });
    },
    stop() {
      releaseSound();
      Sound.setActive(false);
    },
  };
}
