import { getLiveRows, TABLE_NAMES } from '../../src/domain/tables/tables';
import { getTableKey } from '../../src/storage/createRepo';
import { selectAccounts } from '../../src/store/accounts/accountSelectors';
import { STORAGE_RETRY_DELAY_MS } from '../../src/store/storage/storageListeners';
import { setSyncOn } from '../../src/store/sync/syncThunks';
import { CORRUPTIONS, corruptTable } from '../../test/faults/corruptTable';
import {
  launchSnapshot,
  runUserScript,
  takeSnapshot,
} from '../../test/faults/createDevice';
import { expectConsistentState } from '../../test/faults/expectConsistentState';
import { getIdeaTexts } from '../../test/faults/userScript';

const IDEA_TEXTS = ['Add tests', 'Fix login', 'Read docs'];

let syncedSnapshot;
let localSnapshot;
let localTables;

beforeAll(async () => {
  const app = await runUserScript();
  syncedSnapshot = takeSnapshot(app.host);
  await app.dispatch(setSyncOn(false));
  localSnapshot = takeSnapshot(app.host);
  localTables = app.store.getState().tables;
});

function launchWithoutTable(snapshot, name) {
  return launchSnapshot(
    corruptTable(snapshot, name, CORRUPTIONS.truncated, {
      includesBackup: true,
    }),
  );
}

describe.each(Object.entries(CORRUPTIONS))(
  'a table that is %s',
  (_, corrupt) => {
    test.each(TABLE_NAMES)('%s is restored from its backup', async name => {
      const app = await launchSnapshot(
        corruptTable(localSnapshot, name, corrupt, { includesBackup: false }),
      );

      const { storage, tables } = app.store.getState();
      expect(storage.hasRecoveredData).toBe(true);
      // Recovery changes `syncState`, to request a full pull.
      expect({ ...tables, syncState: {} }).toEqual({
        ...localTables,
        syncState: {},
      });
    });

    test.each(TABLE_NAMES)(
      '%s leaves a consistent app if its backup is too',
      async name => {
        await expectConsistentState(
          await launchSnapshot(
            corruptTable(localSnapshot, name, corrupt, {
              includesBackup: true,
            }),
          ),
        );
      },
    );
  },
);

test.each(TABLE_NAMES.filter(name => name !== 'queueItems'))(
  'the queue survives the loss of %s',
  async name => {
    expect(getIdeaTexts(await launchWithoutTable(localSnapshot, name))).toEqual(
      IDEA_TEXTS,
    );
  },
);

test('iCloud restores a lost queue', async () => {
  const app = await launchWithoutTable(syncedSnapshot, 'queueItems');

  expect(getIdeaTexts(app)).toEqual(IDEA_TEXTS);
});

test('a table whose key has vanished is restored from its backup', async () => {
  const device = new Map(localSnapshot.device);
  device.delete(getTableKey('queueItems'));

  const app = await launchSnapshot({ ...localSnapshot, device });

  expect(getIdeaTexts(app)).toEqual(IDEA_TEXTS);
});

test.each(['usageWindows', 'weeklyLimits', 'costArchives', 'resetPlans'])(
  '%s survive the loss of the accounts',
  async name => {
    const app = await launchWithoutTable(localSnapshot, 'accounts');

    expect(getLiveRows(app.store.getState().tables[name])).toEqual(
      getLiveRows(localTables[name]),
    );
  },
);

test('iCloud restores the names of lost accounts', async () => {
  const getNames = app =>
    selectAccounts(app.store.getState()).map(account => account.name);

  const app = await launchWithoutTable(syncedSnapshot, 'accounts');

  expect(getNames(app)).toEqual(getNames(await launchSnapshot(syncedSnapshot)));
});

test('a corrupt table is quarantined once while another is unreadable', async () => {
  const snapshot = corruptTable(
    localSnapshot,
    'queueItems',
    CORRUPTIONS.truncated,
    { includesBackup: false },
  );
  const app = await launchSnapshot(snapshot, ({ keyValueStore }) => {
    const { getItem } = keyValueStore;
    keyValueStore.getItem = key =>
      key === getTableKey('settings')
        ? Promise.reject(new Error(`Injected read failure for key "${key}"`))
        : getItem(key);
  });

  await app.advanceClock(STORAGE_RETRY_DELAY_MS);

  const keys = [...app.host.deviceStorage.items.keys()];
  expect(keys.filter(key => key.includes('.quarantine.'))).toHaveLength(1);
});
