import { TABLE_NAMES, type Tables } from '../domain/tables/tables';
import { createSerialRunner } from '../services/createSerialRunner';
import type { Repo } from '../services/Repo';

/**
 * Returns a function that writes, one at a time, each table of `getTables()` that
 * differs from its stored state. It rejects at the first failed write, so a child
 * row is never stored without its parent; the next call resumes there.
 */
export function createTableWriter(
  repo: Repo,
  storedTables: Partial<Tables>,
  getTables: () => Tables,
): () => Promise<void> {
  const writtenTables: Record<string, unknown> = { ...storedTables };

  return createSerialRunner(async () => {
    const tables = getTables();
    for (const name of TABLE_NAMES) {
      if (tables[name] !== writtenTables[name]) {
        // A failed write leaves the stored state unknown.
        delete writtenTables[name];
        await repo.saveTable(name, Object.values(tables[name]));
        writtenTables[name] = tables[name];
      }
    }
  });
}
