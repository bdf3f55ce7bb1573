import type { WidgetPublisher } from '../../src/services/WidgetPublisher';
import type { FakeClock } from './createFakeClock';
import type { FakeHost } from './FakeHost';

export function createFakeWidgetPublisher(
  _host: FakeHost,
  _clock: FakeClock,
): WidgetPublisher {
  return {};
}
