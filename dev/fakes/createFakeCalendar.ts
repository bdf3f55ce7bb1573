import type { Calendar } from '../../src/services/Calendar';
import type { FakeClock } from './createFakeClock';
import type { FakeHost } from './FakeHost';

export function createFakeCalendar(
  _host: FakeHost,
  _clock: FakeClock,
): Calendar {
  return {};
}
