import type { NoiseLoop, NoisePlayer } from '../../src/services/NoisePlayer';

export type FakeNoisePlayer = NoisePlayer & {
  getPlayingLoop(): NoiseLoop | null;
};

export function createFakeNoisePlayer(): FakeNoisePlayer {
  let playingLoop: NoiseLoop | null = null;
  return {
    getPlayingLoop: () => playingLoop,
    async play(loop) {
      playingLoop = loop;
    },
    stop() {
      playingLoop = null;
    },
  };
}
