import type { Edit } from '../tables/edits';
import type { AnyRow, Row } from '../tables/rowSchema';
import type { TableName, Tables } from '../tables/tables';
import { DAY_MS } from '../time/durations';
import { getRowClocks, toSyncMetadata } from './rowClocks';
import { SYNCED_TABLE_NAMES } from './syncedTables';

const TOMBSTONE_CONTENT_RETENTION_MS = 7 * DAY_MS;

/** Returns the tombstone `row` without its content. It is unsent, so it overwrites the content in iCloud. */
export function eraseRow(table: TableName, row: AnyRow): AnyRow {
  const { id, updatedAt, deletedAt } = row;
  const sync = toSyncMetadata(getRowClocks(table, row));
  return { id, updatedAt, deletedAt, sync: { ...sync, isErased: true } };
}

/** Erases the content of the rows that were deleted at least 7 days before `now`. */
export function eraseOldTombstones(tables: Tables, now: number): Edit[] {
  return SYNCED_TABLE_NAMES.flatMap(table =>
    Object.values<Row>(tables[table])
      .filter(
        ({ deletedAt, sync }) =>
          deletedAt !== null &&
          now - deletedAt >= TOMBSTONE_CONTENT_RETENTION_MS &&
          !sync?.isErased,
      )
      .map(({ id }): Edit => ({ kind: 'erase', table, id })),
  );
}
