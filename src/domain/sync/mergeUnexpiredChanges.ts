import { getCostArchiveId } from '../cost/costArchiveSchema';
import { getModelUsageId, type ModelUsage } from '../cost/modelUsageSchema';
import { getArchivedUsage } from '../cost/usageRecords';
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

/** Returns true if `row` is a live `modelUsage` row whose reading the cost archives have already. */
function isUsageArchived(
  tables: Tables,
  table: TableName,
  row: AnyRow,
): boolean {
  if (table !== 'modelUsage' || row.deletedAt !== null) {
    return false;
  }
  const { id, accountId, weekStart, readAt } = row as ModelUsage;
  return getArchivedUsage(tables, getCostArchiveId(accountId, weekStart)).some(
    record =>
      record.weekStart === weekStart &&
      record.readAt >= readAt &&
      getModelUsageId(record) === id,
  );
}

/** Merges `changes`, except those that would bring back a pruned or archived row. */
export function mergeUnexpiredChanges<PulledChange extends Change>(
  localTables: Tables,
  changes: readonly PulledChange[],
  now: number,
): { tables: Tables; expiredChanges: PulledChange[] } {
  // Expiry can depend on a row in the same pull, such as the totals that replace a session.
  const merged = mergeChanges(localTables, changes);
  // A second draft, so that a table keeps its identity if all of its changes are dropped.
  const draft = createTablesDraft(localTables);
  const expiredChanges: PulledChange[] = [];
  for (const change of changes) {
    const { table } = change;
    const row: AnyRow | undefined = merged[table][change.row.id];
    if (row === undefined) {
      // The queue's archive has this change already.
      continue;
    }
    const isNew = localTables[table][row.id] === undefined;
    if (isNew && isRowExpired(merged, table, row, now)) {
      expiredChanges.push(change);
    } else if (!isNew || !isUsageArchived(merged, table, row)) {
      draft.setRow(table, row.id, row);
    }
  }
  return { tables: draft.getTables(), expiredChanges };
}
