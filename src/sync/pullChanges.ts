import { decodeChange } from '../domain/sync/changeCodec';
import { mergeUnexpiredChanges } from '../domain/sync/mergeUnexpiredChanges';
import { getSyncState, updateSyncState } from '../domain/sync/syncState';
import { markAllRowsUnsent, type Change } from '../domain/sync/unsentRows';
import { applyEdits } from '../domain/tables/applyEdits';
import { DAY_MS } from '../domain/time/durations';
import { SyncError } from '../services/SyncStore';
import type { SyncContext } from './Replica';

/** A full pull finds the records that are past retention, which are then deleted from iCloud. */
const FULL_PULL_INTERVAL_MS = 30 * DAY_MS;

/** A new app version makes a full pull too, since it may read records that were skipped. */
function isFullPullDue({ replica, clock, appVersion }: SyncContext): boolean {
  const state = getSyncState(replica.getTables());
  return (
    state.fullPullAppVersion !== appVersion ||
    clock.getNow() - state.fullPullAt >= FULL_PULL_INTERVAL_MS
  );
}

/** Pulls and merges the new records. Resolves to the names of those that are past retention. */
export async function pullChanges(context: SyncContext): Promise<string[]> {
  const { replica } = context;
  const { cursor } = getSyncState(replica.getTables());
  try {
    // The stored cursor goes first even if a full pull is due, since only it detects recreated storage.
    const expiredNames = await pullSince(context, cursor);
    return isFullPullDue(context) && replica.isEnabled()
      ? await pullSince(context, null)
      : expiredNames;
  } catch (error) {
    if (!(error instanceof SyncError && error.code === 'cursor_expired')) {
      throw error;
    }
    // The storage may have been deleted and created again. The pull flags the rows that it still has.
    replica.setTables(markAllRowsUnsent(replica.getTables()));
    return pullSince(context, null);
  }
}

async function pullSince(
  { replica, syncStore, clock, appVersion }: SyncContext,
  since: string | null,
): Promise<string[]> {
  const { records, cursor } = await syncStore.pull(since);
  if (!replica.isEnabled()) {
    return [];
  }
  const changes: (Change & { name: string })[] = [];
  let skippedCount = 0;
  for (const { name, payload } of records) {
    const change = decodeChange(payload);
    if (change === null) {
      skippedCount++;
    } else if (replica.pulledTableNames.includes(change.table)) {
      changes.push({ ...change, name });
    }
  }
  const now = clock.getNow();
  const merged = mergeUnexpiredChanges(replica.getTables(), changes, now);
  const tables = replica.resolveConflicts(merged.tables, now);
  const progress =
    since === null
      ? { skippedCount, fullPullAt: now, fullPullAppVersion: appVersion }
      : { skippedCount: getSyncState(tables).skippedCount + skippedCount };
  replica.setTables(
    applyEdits(tables, updateSyncState(tables, { cursor, ...progress }), now),
  );
  return merged.expiredChanges.map(change => change.name);
}
