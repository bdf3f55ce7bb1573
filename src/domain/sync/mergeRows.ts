import { compareStrings } from '../collections/compare';
import { getContentFieldNames, type AnyRow } from '../tables/rowSchema';
import type { TableName } from '../tables/tables';
import { getNextClock } from './hybridClock';
import {
  areClocksEqual,
  getFieldClock,
  getLatestClock,
  getRowClocks,
  mergeClocks,
  toSyncMetadata,
  type RowClocks,
} from './rowClocks';
import { MERGE_POLICIES } from './syncedTables';
import { eraseRow } from './tombstones';
import { setSentFlag } from './unsentRows';

type Version = { row: AnyRow; clocks: RowClocks; isErased: boolean };

/**
 * Returns the row that a device keeps when it has `localRow` and pulls `remoteRow`.
 * It returns `localRow` itself if that already contains every change.
 */
export function mergeRows(
  table: TableName,
  localRow: AnyRow | undefined,
  remoteRow: AnyRow,
): AnyRow {
  if (localRow === undefined) {
    return setSentFlag(table, remoteRow, true);
  }
  const local = toVersion(table, localRow);
  const remote = toVersion(table, remoteRow);
  const merged = toVersion(table, mergeVersions(table, local, remote));
  const wasSent = localRow.sync?.isSent === true;
  // This device's record in iCloud may hold the content, so it pushes each erasure itself.
  const isSent = merged.isErased
    ? wasSent && local.isErased
    : (wasSent && !isRestamped(merged, local, remote)) ||
      areVersionsEqual(merged, remote);
  return isSent === wasSent && areVersionsEqual(merged, local)
    ? localRow
    : setSentFlag(table, merged.row, isSent);
}

function toVersion(table: TableName, row: AnyRow): Version {
  const isErased = row.sync?.isErased === true;
  return { row, clocks: getRowClocks(table, row), isErased };
}

function mergeVersions(table: TableName, a: Version, b: Version): AnyRow {
  const [winner, loser] = compareDeletions(a, b) >= 0 ? [a, b] : [b, a];
  const clocks = mergeClocks(a.clocks, b.clocks);
  const header = {
    id: a.row.id,
    updatedAt: Math.max(a.row.updatedAt, b.row.updatedAt),
    deletedAt: winner.row.deletedAt,
    sync: toSyncMetadata(clocks),
  };
  if (winner.isErased) {
    return eraseRow(table, header);
  }
  if (!loser.isErased) {
    return { ...mergeContent(table, a, b), ...header };
  }
  if (areClocksEqual(clocks, winner.clocks)) {
    return { ...winner.row, ...header };
  }
  // An Undo arrived after a later edit was erased. A third device may still have
  // that edit, so the surviving content gets a new clock that every device accepts.
  const clock = getNextClock(getLatestClock(clocks), 0);
  const sync = toSyncMetadata({ ...clocks, clock, fieldClocks: {} });
  return { ...winner.row, ...header, sync };
}

function isRestamped(merged: Version, a: Version, b: Version): boolean {
  const { clock } = merged.clocks;
  return clock !== a.clocks.clock && clock !== b.clocks.clock;
}

/** Returns the later content of `a` and `b`. Its header fields are those of either row. */
function mergeContent(
  table: TableName,
  a: Version,
  b: Version,
): Record<string, unknown> {
  if (MERGE_POLICIES[table] === 'row') {
    const order =
      compareValues(a.clocks.clock, b.clocks.clock) ||
      compareContent(a.row, b.row);
    return order >= 0 ? a.row : b.row;
  }
  const content: Record<string, unknown> = {};
  for (const name of getContentFieldNames({ ...a.row, ...b.row })) {
    const order =
      compareValues(
        getFieldClock(a.clocks, name),
        getFieldClock(b.clocks, name),
      ) || compareValues(a.row[name], b.row[name]);
    content[name] = (order >= 0 ? a : b).row[name];
  }
  return content;
}

function compareDeletions(a: Version, b: Version): number {
  return (
    compareValues(a.clocks.deleteClock, b.clocks.deleteClock) ||
    (a.row.deletedAt ?? -1) - (b.row.deletedAt ?? -1) ||
    Number(a.isErased) - Number(b.isErased)
  );
}

/** Breaks a tie between equal clocks, which a restored backup can cause by copying a device id. */
function compareContent(a: AnyRow, b: AnyRow): number {
  const name = getContentFieldNames({ ...a, ...b })
    .filter(fieldName => compareValues(a[fieldName], b[fieldName]) !== 0)
    .sort()[0];
  return name === undefined ? 0 : compareValues(a[name], b[name]);
}

/** Orders two JSON values in the same way on every device. Strings keep their usual order. */
function compareValues(a: unknown, b: unknown): number {
  return a === b ? 0 : compareStrings(toSortKey(a), toSortKey(b));
}

function toSortKey(value: unknown): string {
  return typeof value === 'string'
    ? `"${value}`
    : (JSON.stringify(value) ?? '');
}

function areVersionsEqual(a: Version, b: Version): boolean {
  return (
    a.row.updatedAt === b.row.updatedAt &&
    areClocksEqual(a.clocks, b.clocks) &&
    compareDeletions(a, b) === 0 &&
    compareContent(a.row, b.row) === 0
  );
}
