import { createFakeKeyValueStore } from '../dev/fakes/createFakeKeyValueStore';
import { createFakeNetwork } from '../dev/fakes/createFakeNetwork';
import { createFakeSyncStore } from '../dev/fakes/createFakeSyncStore';
import { ensureDefaultAccount } from '../src/domain/accounts/accounts';
import {
  ensureSettingsRows,
  updateDeviceSettings,
} from '../src/domain/settings/settings';
import { resolveConflicts } from '../src/domain/sync/resolveConflicts';
import { SYNCED_TABLE_NAMES } from '../src/domain/sync/syncedTables';
import { applyEdits } from '../src/domain/tables/applyEdits';
import { createRepo } from '../src/storage/createRepo';
import { createTableWriter } from '../src/storage/createTableWriter';
import { loadTables } from '../src/storage/loadTables';
import { createSyncEngine } from '../src/sync/createSyncEngine';

const ACCOUNT_NAME = 'Personal';

/**
 * Returns the real engine and storage on `host`, without Redux. Nothing runs by
 * itself, so a test decides when the device syncs, writes its tables and is killed.
 */
export async function createSimulatedDevice(host, deviceId, getNow) {
  const syncStore = createFakeSyncStore(host, {});
  const repo = createRepo(createFakeKeyValueStore(host), getNow);
  let remainingWriteCount = Infinity;
  let process;

  const killableRepo = {
    saveTable: (name, rows) =>
      remainingWriteCount-- > 0
        ? repo.saveTable(name, rows)
        : Promise.reject(new Error('The process was killed')),
  };

  async function launchProcess() {
    const { tables, recoveredTableNames } = await loadTables(repo);
    recoveredTableNames.forEach(name => host.onError(`${name} is corrupt`));
    const current = { tables, isAlive: true };
    current.save = createTableWriter(
      killableRepo,
      tables,
      () => current.tables,
    );
    current.engine = createSyncEngine({
      replica: {
        getTables: () => current.tables,
        setTables: nextTables => (current.tables = nextTables),
        isEnabled: () => current.isAlive,
        pulledTableNames: SYNCED_TABLE_NAMES,
        resolveConflicts: (merged, now) =>
          resolveConflicts(merged, current.tables, ACCOUNT_NAME, now),
      },
      syncStore,
      clock: { getNow },
      appVersion: '1',
      logger: { logError: host.onError },
      canStartTimer: () => false,
      onStatusChange: () => {},
    });
    process = current;
    commit([
      ...ensureSettingsRows(tables),
      updateDeviceSettings({ deviceId }),
      ...ensureDefaultAccount(tables.accounts, ACCOUNT_NAME, getContext()),
    ]);
  }

  function getContext() {
    return { now: getNow(), createId: host.createId };
  }

  function commit(edits) {
    process.tables = applyEdits(process.tables, edits, getNow());
  }

  await launchProcess();
  return {
    host,
    commit,
    getContext,
    conditions: syncStore.database.conditions,
    network: createFakeNetwork(host),
    getTables: () => process.tables,
    save: () => process.save(),
    sync: () => process.engine.requestSync(),
    /** Kills the process after `writeCount` of its pending table writes, and launches it again. */
    async kill(writeCount) {
      process.isAlive = false;
      remainingWriteCount = writeCount;
      await process.save().catch(() => {});
      remainingWriteCount = Infinity;
      await launchProcess();
    },
  };
}
