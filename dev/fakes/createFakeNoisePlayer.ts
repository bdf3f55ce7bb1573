import type { NoisePlayer } from '../../src/services/NoisePlayer';
import type { FakeClock } from './createFakeClock';
import type { FakeHost } from './FakeHost';

export function createFakeNoisePlayer(
  _host: FakeHost,
  _clock: FakeClock,
): NoisePlayer {
  return {};
}
