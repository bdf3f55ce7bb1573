import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import {
  getArchivedItems,
  getUnsentArchivedItems,
} from '../queue/queueArchive';
import { createTablesDraft } from '../tables/createTablesDraft';
import type { AnyRow, Row } from '../tables/rowSchema';
import type { Table, TableName, Tables } from '../tables/tables';
import { getRowClocks, toSyncMetadata } from './rowClocks';
import { SYNCED_TABLE_NAMES } from './syncedTables';

/** The state of one row, as it is pushed or pulled. */
export type Change = { table: TableName; row: AnyRow };

export function setSentFlag(
  table: TableName,
  row: AnyRow,
  isSent: boolean,
): AnyRow {
  const sync = toSyncMetadata(getRowClocks(table, row));
  if (row.sync?.isErased) {
    sync.isErased = true;
  }
  if (isSent) {
    sync.isSent = true;
  }
  return { ...row, sync };
}

const filterUnsentRows = memoizeByIdentity(
  (table: Table<Row>): readonly Row[] =>
    Object.values(table).filter(row => !row.sync?.isSent),
);

function getUnsentRows(tables: Tables, name: TableName): readonly Row[] {
  const rows = filterUnsentRows(tables[name]);
  return name === 'queueItems'
    ? [...rows, ...getUnsentArchivedItems(tables)]
    : rows;
}

/** Returns the rows that iCloud lacks, parents first. */
export function getUnsentChanges(tables: Tables): Change[] {
  return SYNCED_TABLE_NAMES.flatMap(table =>
    getUnsentRows(tables, table).map(row => ({ table, row })),
  );
}

export function countUnsentRows(tables: Tables): number {
  return SYNCED_TABLE_NAMES.reduce(
    (count, name) => count + getUnsentRows(tables, name).length,
    0,
  );
}

/** Flags the rows of `changes` as sent. A row that was edited during the push stays unsent. */
export function markChangesSent(
  tables: Tables,
  changes: readonly Change[],
): Tables {
  const draft = createTablesDraft(tables);
  for (const { table, row } of changes) {
    if (draft.getRow(table, row.id) === row) {
      draft.setRow(table, row.id, setSentFlag(table, row, true));
    }
  }
  return draft.getTables();
}

export function markAllRowsUnsent(tables: Tables): Tables {
  const draft = createTablesDraft(tables);
  for (const table of SYNCED_TABLE_NAMES) {
    const archivedRows = table === 'queueItems' ? getArchivedItems(tables) : [];
    for (const row of [...Object.values<Row>(tables[table]), ...archivedRows]) {
      if (row.sync?.isSent) {
        draft.setRow(table, row.id, setSentFlag(table, row, false));
      }
    }
  }
  return draft.getTables();
}
