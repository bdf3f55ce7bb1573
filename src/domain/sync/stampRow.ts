import type { AnyRow } from '../tables/rowSchema';
import type { TableName } from '../tables/tables';
import { getNextClock, ZERO_CLOCK } from './hybridClock';
import {
  getLatestClock,
  getRowClocks,
  toSyncMetadata,
  type RowClocks,
} from './rowClocks';
import { MERGE_POLICIES } from './syncedTables';

export type RowChange = {
  /** `create` replaces the whole row; `deletion` writes only `deletedAt`. */
  kind: 'create' | 'content' | 'deletion';
  fields: Record<string, unknown>;
};

/** Returns `previousRow` after `change`, unsent and with a clock later than all of its own. */
export function stampRow(
  table: TableName,
  id: string,
  previousRow: AnyRow | undefined,
  change: RowChange,
  now: number,
  deviceId: string,
): AnyRow {
  const row: AnyRow = {
    deletedAt: null,
    ...(change.kind === 'create' ? undefined : previousRow),
    ...change.fields,
    id,
    updatedAt: Math.max(now, previousRow?.updatedAt ?? now),
  };
  // Creating the settings row is not a write of its defaults; see `getRowClocks`.
  const isNewSettingsRow = table === 'settings' && previousRow === undefined;
  if (MERGE_POLICIES[table] === 'local' || isNewSettingsRow) {
    return row;
  }
  const clocks = previousRow && getRowClocks(table, previousRow);
  const clock = getNextClock(
    clocks ? getLatestClock(clocks) : ZERO_CLOCK,
    now,
    deviceId,
  );
  row.sync =
    clocks === undefined || change.kind === 'create'
      ? { clock }
      : toSyncMetadata(updateClocks(table, clocks, change, clock));
  return row;
}

function updateClocks(
  table: TableName,
  clocks: RowClocks,
  change: RowChange,
  clock: string,
): RowClocks {
  if (change.kind === 'deletion') {
    return { ...clocks, deleteClock: clock };
  }
  // Pruning computes `finalRate` from rows that may be outdated, so it must not beat an edit.
  if (Object.keys(change.fields).every(name => name === 'finalRate')) {
    return clocks;
  }
  if (MERGE_POLICIES[table] === 'row') {
    return { ...clocks, clock };
  }
  const fieldClocks = { ...clocks.fieldClocks };
  Object.keys(change.fields).forEach(name => (fieldClocks[name] = clock));
  return { ...clocks, fieldClocks };
}
