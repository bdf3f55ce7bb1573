import type { SyncStore } from '../../src/services/SyncStore';
import type { FakeClock } from './createFakeClock';
import type { FakeHost } from './FakeHost';

export function createFakeSyncStore(
  _host: FakeHost,
  _clock: FakeClock,
): SyncStore {
  return {};
}
