import type { LiveActivities } from '../../src/services/LiveActivities';
import type { FakeClock } from './createFakeClock';
import type { FakeHost } from './FakeHost';

export function createFakeLiveActivities(
  _host: FakeHost,
  _clock: FakeClock,
): LiveActivities {
  return {};
}
