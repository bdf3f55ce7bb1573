import { getStoredRow } from './getStoredRow';
import type { AnyRow } from './rowSchema';
import type { TableName, Tables } from './tables';

export type TablesDraft = {
  getRow(name: TableName, id: string): AnyRow | undefined;
  /** An undefined `row` removes the row. */
  setRow(name: TableName, id: string, row: AnyRow | undefined): void;
  getTables(): Tables;
};

/**
 * Collects changes to `tables`, copying each table at most once. An unchanged
 * table keeps its identity, so it is neither written nor rendered again.
 */
export function createTablesDraft(tables: Tables): TablesDraft {
  let nextTables = tables;

  function getRow(name: TableName, id: string): AnyRow | undefined {
    return getStoredRow(nextTables, name, id);
  }

  return {
    getRow,
    setRow(name, id, row) {
      if (row === getRow(name, id)) {
        return;
      }
      if (nextTables[name] === tables[name]) {
        nextTables = { ...nextTables, [name]: { ...tables[name] } };
      }
      const table: Record<string, AnyRow> = nextTables[name];
      if (row === undefined) {
        delete table[id];
      } else {
        table[id] = row;
      }
    },
    getTables: () => nextTables,
  };
}
