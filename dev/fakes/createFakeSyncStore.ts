import type { SyncStore } from '../../src/services/SyncStore';
import { createCloudSyncStore } from '../../src/sync/createCloudSyncStore';
import {
  createFakeCloudDatabase,
  type FakeCloudDatabase,
} from '../../test/createFakeCloudDatabase';
import type { FakeClock } from './createFakeClock';
import { createFakeNetwork } from './createFakeNetwork';
import type { FakeHost } from './FakeHost';

export type FakeSyncStore = SyncStore & { database: FakeCloudDatabase };

/** Returns the real SyncStore over a fake CloudKit. `writerId` tells one device's records from another's. */
export function createFakeSyncStore(
  host: FakeHost,
  clock: Pick<FakeClock, 'startSystemTimer'>,
  writerId: string = host.deviceName,
): FakeSyncStore {
  const network = createFakeNetwork(host);
  const database = createFakeCloudDatabase({
    cloud: host.cloud,
    deviceStorage: host.deviceStorage,
    writerId,
    isOffline: () => network.get().isOffline,
    startTimer: clock.startSystemTimer,
  });
  return { ...createCloudSyncStore(database), database };
}
