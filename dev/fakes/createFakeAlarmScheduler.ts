import type { AlarmScheduler } from '../../src/services/AlarmScheduler';
import type { FakeClock } from './createFakeClock';
import type { FakeHost } from './FakeHost';

export function createFakeAlarmScheduler(
  _host: FakeHost,
  _clock: FakeClock,
): AlarmScheduler {
  return {};
}
