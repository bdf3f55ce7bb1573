import type { FocusSession } from '../focus/focusSessionSchema';
import { isFocusSessionFolded } from '../focus/focusTotals';
import { isPastRetention } from '../retention/isPastRetention';
import { createTablesDraft } from '../tables/createTablesDraft';
import type { AnyRow } from '../tables/rowSchema';
import type { TableName, Tables } from '../tables/tables';
import { mergeChanges } from './mergeChanges';
import type { Change } from './unsentRows';

/** Returns true if pruning removes `row`. */
function isRowExpired(
  tables: Tables,
  table: TableName,
  row: AnyRow,
  now: number,
): boolean {
  return table === 'focusSessions' && row.deletedAt === null
    ? isFocusSessionFolded(tables.focusTotals, row as FocusSession)
    : isPastRetention(table, row, now);
}

/** Merges `changes`, except those that would bring back a pruned row. */
export function mergeUnexpiredChanges<PulledChange extends Change>(
  localTables: Tables,
  changes: readonly PulledChange[],
  now: number,
): { tables: Tables; expiredChanges: PulledChange[] } {
  // Expiry can depend on a row in the same pull, such as the totals that replace a session.
  const tables = mergeChanges(localTables, changes);
  const expiredChanges = changes.filter(
    ({ table, row: { id } }) =>
      localTables[table][id] === undefined &&
      isRowExpired(tables, table, tables[table][id], now),
  );
  const draft = createTablesDraft(tables);
  expiredChanges.forEach(({ table, row }) =>
    draft.setRow(table, row.id, undefined),
  );
  return { tables: draft.getTables(), expiredChanges };
}
