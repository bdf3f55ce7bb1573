import { z } from 'zod';
import {
  ensureDeviceId,
  ensureSettingsRows,
} from '../domain/settings/settings';
import { applyEdits } from '../domain/tables/applyEdits';
import type { Edit } from '../domain/tables/edits';
import { parseJson } from '../domain/tables/parseRow';
import type { Tables } from '../domain/tables/tables';
import type { KeyValueStore } from '../services/KeyValueStore';
import { createRepo } from '../storage/createRepo';
import { createTableWriter } from '../storage/createTableWriter';
import { loadTables } from '../storage/loadTables';
import type { CompanionContext } from './CompanionServices';

const DIRECTORIES_KEY = 'directories';

const directorySchema = z.object({
  id: z.string(),
  path: z.string(),
  bookmark: z.string(),
  /** The synced account that receives the readings. Null shares nothing, and undefined is not chosen yet. */
  accountId: z.string().nullable().optional(),
});

export type Directory = z.infer<typeof directorySchema>;

export type TableStore = {
  getTables(): Tables;
  setTables(tables: Tables): void;
  commit(edits: readonly Edit[]): void;
};

export type CompanionStorage = {
  /** This Mac's own readings, with one account per directory. They are never synced. */
  usage: TableStore;
  /** The replica of iCloud: the user's accounts, face and prices, and the signed reports. */
  replica: TableStore;
  getDirectories(): readonly Directory[];
  setDirectories(directories: readonly Directory[]): void;
  /** Writes what has changed. After a rejection the next call writes it again. */
  save(): Promise<void>;
};

export class NewerVersionError extends Error {}

async function openTableStore(
  prefix: string,
  { clock, keyValueStore, requestUpdate }: CompanionContext,
): Promise<TableStore & Pick<CompanionStorage, 'save'>> {
  const prefixedStore: KeyValueStore = {
    getItem: key => keyValueStore.getItem(prefix + key),
    setItem: (key, value) => keyValueStore.setItem(prefix + key, value),
  };
  const repo = createRepo(prefixedStore, clock.getNow);
  const result = await loadTables(repo);
  if (result.status !== 'loaded') {
    throw result.status === 'unreadable'
      ? result.error
      : new NewerVersionError(`A table in "${prefix}" has a newer version`);
  }
  let { tables } = result;
  const storedTables = result.recoveredTableNames.length > 0 ? {} : tables;

  function setTables(nextTables: Tables): void {
    if (nextTables !== tables) {
      tables = nextTables;
      requestUpdate();
    }
  }

  const commit = (edits: readonly Edit[]): void =>
    setTables(applyEdits(tables, edits, clock.getNow()));
  // The synced settings row is the phone's to create.
  commit(
    ensureSettingsRows(tables).filter(edit => edit.table === 'deviceSettings'),
  );
  return {
    getTables: () => tables,
    setTables,
    commit,
    save: createTableWriter(repo, storedTables, () => tables),
  };
}

/** Loads everything that the companion stores, apart from the scanners' state. Rejects if it cannot be read. */
export async function openStorage(
  context: CompanionContext,
): Promise<CompanionStorage> {
  const { createId, keyValueStore, requestUpdate } = context;
  const usage = await openTableStore('usage.', context);
  const replica = await openTableStore('replica.', context);
  replica.commit(ensureDeviceId(replica.getTables(), createId));
  const text = await keyValueStore.getItem(DIRECTORIES_KEY);
  let directories: readonly Directory[] =
    z.array(directorySchema).safeParse(parseJson(text ?? '')).data ?? [];
  let savedDirectories = directories;

  return {
    usage,
    replica,
    getDirectories: () => directories,
    setDirectories(nextDirectories) {
      directories = nextDirectories;
      requestUpdate();
    },
    async save() {
      await replica.save();
      await usage.save();
      const currentDirectories = directories;
      if (currentDirectories !== savedDirectories) {
        await keyValueStore.setItem(
          DIRECTORIES_KEY,
          JSON.stringify(currentDirectories),
        );
        savedDirectories = currentDirectories;
      }
    },
  };
}
