import type { Edit } from './edits';
import type { Row } from './rowSchema';
import type { TableName, Tables } from './tables';

type StoredRow = Row & Record<string, unknown>;

/**
 * Returns `tables` with `edits` applied and stamped with `now`. A table that no
 * edit changes keeps its identity, so it is neither written nor rendered again.
 */
export function applyEdits(
  tables: Tables,
  edits: readonly Edit[],
  now: number,
): Tables {
  const changedTables: Partial<Record<TableName, Record<string, StoredRow>>> =
    {};
  for (const edit of edits) {
    const row: StoredRow | undefined = (changedTables[edit.table] ??
      tables[edit.table])[edit.id];
    const nextRow = applyEdit(row, edit, now);
    if (nextRow === row) {
      continue;
    }
    const table = (changedTables[edit.table] ??= { ...tables[edit.table] });
    if (nextRow === undefined) {
      delete table[edit.id];
    } else {
      table[edit.id] = nextRow;
    }
  }
  return Object.keys(changedTables).length === 0
    ? tables
    : ({ ...tables, ...changedTables } as Tables);
}

function applyEdit(
  row: StoredRow | undefined,
  edit: Edit,
  now: number,
): StoredRow | undefined {
  switch (edit.kind) {
    case 'insert':
      return { ...edit.fields, id: edit.id, updatedAt: now, deletedAt: null };
    case 'update':
      return row && stampRow(row, edit.fields, now);
    case 'delete':
      return row && stampRow(row, { deletedAt: row.deletedAt ?? now }, now);
    case 'restore':
      return row && stampRow(row, { deletedAt: null }, now);
    case 'purge':
      return undefined;
  }
}

/** Returns `row` with `fields` and a new `updatedAt`, or `row` itself if no field differs. */
function stampRow(
  row: StoredRow,
  fields: Record<string, unknown>,
  now: number,
): StoredRow {
  const isChanged = Object.keys(fields).some(
    name => row[name] !== fields[name],
  );
  return isChanged ? { ...row, ...fields, updatedAt: now } : row;
}
