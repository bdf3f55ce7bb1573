import type { LinkSource } from '../../src/services/LinkSource';
import type { FakeClock } from './createFakeClock';
import type { FakeHost } from './FakeHost';

export function createFakeLinkSource(
  _host: FakeHost,
  _clock: FakeClock,
): LinkSource {
  return {};
}
