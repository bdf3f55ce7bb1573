import { splitIntoBatches } from '../domain/collections/splitIntoBatches';
import { encodeChange } from '../domain/sync/changeCodec';
import { getSyncState, updateSyncState } from '../domain/sync/syncState';
import type { SyncState } from '../domain/sync/syncStateSchema';
import {
  getUnsentChanges,
  markChangesSent,
  type Change,
} from '../domain/sync/unsentRows';
import { applyEdits } from '../domain/tables/applyEdits';
import { BATCH_SIZE } from './createCloudSyncStore';
import { pullChanges } from './pullChanges';
import type { SyncContext } from './Replica';

/**
 * Pulls, merges and pushes once. It rejects with the SyncStore's error, and
 * stops at the next request once the replica is disabled.
 */
export async function runSync(
  context: SyncContext,
): Promise<'different_user' | null> {
  const { replica, syncStore, clock } = context;

  function saveState(fields: Partial<SyncState>): void {
    const tables = replica.getTables();
    replica.setTables(
      applyEdits(tables, updateSyncState(tables, fields), clock.getNow()),
    );
  }

  const { userId } = await syncStore.getStatus();
  const previousUserId = getSyncState(replica.getTables()).userId;
  if (previousUserId !== null && previousUserId !== userId) {
    return 'different_user';
  }
  if (previousUserId === null && replica.isEnabled()) {
    await syncStore.createStorage();
    saveState({ userId });
  }
  // Pulling first lets a new device drop its unused account before anyone sees it.
  const expiredNames = replica.isEnabled() ? await pullChanges(context) : [];
  await pushChanges(context);
  if (replica.isEnabled()) {
    saveState({ lastSyncedAt: clock.getNow() });
    await syncStore.deleteRecords(expiredNames);
  }
  return null;
}

async function pushChanges({ replica, syncStore }: SyncContext): Promise<void> {
  const sentChanges: Change[] = [];
  try {
    for (const batch of splitIntoBatches(
      getUnsentChanges(replica.getTables()),
      BATCH_SIZE,
    )) {
      if (!replica.isEnabled()) {
        return;
      }
      await syncStore.push(
        batch.map(change => ({
          key: `${change.table}/${change.row.id}`,
          payload: encodeChange(change),
        })),
      );
      sentChanges.push(...batch);
    }
  } finally {
    replica.setTables(markChangesSent(replica.getTables(), sentChanges));
  }
}
