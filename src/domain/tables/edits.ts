import { getStoredRow } from './getStoredRow';
import type { RowFields } from './rowSchema';
import type { RowOf, TableName, Tables } from './tables';

type Target = { table: TableName; id: string };

/** One change to one row. Domain functions return edits; `applyEdits` applies them. */
export type Edit = Target &
  (
    | { kind: 'insert' | 'update'; fields: Record<string, unknown> }
    | { kind: 'delete' | 'restore' | 'erase' | 'purge' }
  );

/** What a domain function needs to create rows. */
export type EditContext = { now: number; createId: () => string };

export function insertRow<Name extends TableName>(
  table: Name,
  id: string,
  fields: RowFields<RowOf<Name>>,
): Edit {
  return { kind: 'insert', table, id, fields };
}

export function updateRow<Name extends TableName>(
  table: Name,
  id: string,
  fields: Partial<RowFields<RowOf<Name>>>,
): Edit {
  return { kind: 'update', table, id, fields };
}

/** Marks the row as deleted and leaves a tombstone. */
export function deleteRow(table: TableName, id: string): Edit {
  return { kind: 'delete', table, id };
}

export function restoreRow(table: TableName, id: string): Edit {
  return { kind: 'restore', table, id };
}

/** Removes the row from this device without a tombstone. It cannot be undone. */
export function purgeRow(table: TableName, id: string): Edit {
  return { kind: 'purge', table, id };
}

/** Returns the edits that give the row `id` these `fields`, whether it is absent, deleted or live. */
export function upsertRow<Name extends TableName>(
  tables: Tables,
  table: Name,
  id: string,
  fields: RowFields<RowOf<Name>>,
): Edit[] {
  const row = tables[table][id];
  if (row === undefined || row.sync?.isErased) {
    return [insertRow(table, id, fields)];
  }
  const update = updateRow(table, id, fields);
  return row.deletedAt === null ? [update] : [restoreRow(table, id), update];
}

/** Returns the edits that undo `edits`, given the `tables` from before they were applied. */
export function invertEdits(tables: Tables, edits: readonly Edit[]): Edit[] {
  return edits.flatMap(edit => invertEdit(tables, edit)).reverse();
}

function invertEdit(tables: Tables, edit: Edit): Edit[] {
  const { table, id } = edit;
  const row = getStoredRow(tables, table, id);
  switch (edit.kind) {
    case 'insert':
    case 'restore':
      return [deleteRow(table, id)];
    case 'delete':
      return row?.deletedAt === null ? [restoreRow(table, id)] : [];
    case 'erase':
    case 'purge':
      return [];
    case 'update': {
      if (row === undefined) {
        return [];
      }
      const previousFields = Object.keys(edit.fields)
        .filter(name => row[name] !== edit.fields[name])
        .map(name => [name, row[name]]);
      return [{ ...edit, fields: Object.fromEntries(previousFields) }];
    }
  }
}
