import { purgeRow, upsertRow, type Edit } from '../tables/edits';
import type { RowFields } from '../tables/rowSchema';
import type { Tables } from '../tables/tables';
import { syncStateSchema, type SyncState } from './syncStateSchema';

const SYNC_STATE_ID = 'sync';

const INITIAL_SYNC_STATE = syncStateSchema.parse({
  id: SYNC_STATE_ID,
  updatedAt: 0,
  deletedAt: null,
});

export function getSyncState(tables: Tables): SyncState {
  return tables.syncState[SYNC_STATE_ID] ?? INITIAL_SYNC_STATE;
}

export function updateSyncState(
  tables: Tables,
  fields: Partial<RowFields<SyncState>>,
): Edit[] {
  return upsertRow(tables, 'syncState', SYNC_STATE_ID, {
    ...getSyncState(tables),
    ...fields,
  });
}

export function clearSyncState(): Edit {
  return purgeRow('syncState', SYNC_STATE_ID);
}
