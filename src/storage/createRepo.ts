import {
  createTable,
  type RowOf,
  type TableName,
} from '../domain/tables/tables';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { LoadTableResult, Repo } from '../services/Repo';
import { decodeTable, TABLE_VERSION } from './decodeTable';

export function getTableKey(name: TableName): string {
  return `batnap.${name}`;
}

/**
 * Returns a Repo that keeps each table as `{ version, rows }` under one key, and
 * a copy under `<key>.backup`. Corrupt text is kept under `<key>.quarantine.<now>`.
 */
export function createRepo(
  keyValueStore: KeyValueStore,
  getNow: () => number,
): Repo {
  const writableTableNames = new Set<TableName>();
  // Loading is retried while any table is unreadable, and each retry would add a copy.
  const quarantinedTableNames = new Set<TableName>();

  async function readTable<Name extends TableName>(
    name: Name,
  ): Promise<LoadTableResult<Name>> {
    const key = getTableKey(name);
    const text = await keyValueStore.getItem(key);
    const table = decodeTable(name, text ?? '');
    if (table.status === 'newer_version') {
      return table;
    }
    if (table.status === 'valid') {
      return { status: 'loaded', rows: table.rows };
    }
    // The backup is written second, so one without its table means that the table was lost.
    const backupText = await keyValueStore.getItem(`${key}.backup`);
    if (text === null && backupText === null) {
      return { status: 'missing' };
    }
    if (text !== null && !quarantinedTableNames.has(name)) {
      await keyValueStore.setItem(`${key}.quarantine.${getNow()}`, text);
      quarantinedTableNames.add(name);
    }
    const backup = decodeTable(name, backupText ?? '');
    if (backup.status === 'newer_version') {
      return backup;
    }
    return {
      status: 'recovered',
      rows: Object.values(createTable([...backup.rows, ...table.rows])),
    };
  }

  return {
    async loadTable<Name extends TableName>(
      name: Name,
    ): Promise<LoadTableResult<Name>> {
      try {
        const result = await readTable(name);
        if (result.status !== 'newer_version') {
          writableTableNames.add(name);
        }
        return result;
      } catch (error) {
        return { status: 'unreadable', error };
      }
    },

    async saveTable<Name extends TableName>(
      name: Name,
      rows: readonly RowOf<Name>[],
    ): Promise<void> {
      if (!writableTableNames.has(name)) {
        throw new Error(
          `Table "${name}" is not writable: loadTable has not succeeded`,
        );
      }
      const key = getTableKey(name);
      const text = JSON.stringify({ version: TABLE_VERSION, rows });
      await keyValueStore.setItem(key, text);
      await keyValueStore.setItem(`${key}.backup`, text);
    },
  };
}
