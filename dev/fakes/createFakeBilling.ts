import type { Billing } from '../../src/services/Billing';
import type { FakeClock } from './createFakeClock';
import type { FakeHost } from './FakeHost';

export function createFakeBilling(_host: FakeHost, _clock: FakeClock): Billing {
  return {};
}
