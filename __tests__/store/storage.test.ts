import {
  buildAccount,
  buildUsageWindow,
} from '../../dev/scenarios/rowBuilders';
import { getLiveRows } from '../../src/domain/tables/tables';
import { STORAGE_RETRY_DELAY_MS } from '../../src/store/storage/storageListeners';
import { selectLatestWindow } from '../../src/store/usageWindow/windowSelectors';
import { startCurrentWindow } from '../../src/store/usageWindow/windowThunks';
import { launchStore, restartStore } from '../../test/launchStore';

const getTableKeys = app =>
  [...app.host.deviceStorage.items.keys()].filter(key =>
    key.startsWith('batnap.'),
  );

test('the first launch creates one default account, and the second keeps it', async () => {
  const app = await launchStore();

  const restartedApp = await restartStore(app.host);

  expect(
    getLiveRows(restartedApp.store.getState().tables.accounts),
  ).toMatchObject([{ isDefault: true }]);
});

test('starting a window writes only the windows table', async () => {
  const app = await launchStore();
  const saveTable = jest.spyOn(app.services.repo, 'saveTable');

  await app.dispatch(startCurrentWindow(null));

  expect(saveTable.mock.calls.map(([name]) => name)).toEqual(['usageWindows']);
});

test('a failed write is retried until it succeeds', async () => {
  const app = await launchStore('storage-write-failing');
  await app.dispatch(startCurrentWindow(null));
  app.services.keyValueStore.faults.isWriteFailing = false;

  await app.advanceClock(STORAGE_RETRY_DELAY_MS);

  expect(app.store.getState().storage.hasWriteError).toBe(false);
  expect(
    selectLatestWindow((await restartStore(app.host)).store.getState()),
  ).not.toBeNull();
});

test.each([
  ['storage-unreadable', []],
  ['storage-newer-version', ['batnap.usageWindows']],
])('nothing is written in the scenario %s', async (scenario, expectedKeys) => {
  expect(getTableKeys(await launchStore(scenario))).toEqual(expectedKeys);
});

test('unreadable storage is retried', async () => {
  const app = await launchStore('storage-unreadable');
  app.services.keyValueStore.faults.isReadFailing = false;

  await app.advanceClock(STORAGE_RETRY_DELAY_MS);

  expect(app.store.getState().storage.status).toBe('ready');
});

test('corrupt data is reported at one launch only', async () => {
  const app = await launchStore('storage-corrupt');

  const restartedApp = await restartStore(app.host);

  expect(
    [app, restartedApp].map(
      ({ store }) => store.getState().storage.hasRecoveredData,
    ),
  ).toEqual([true, false]);
});

test('a window of a deleted account is deleted at launch', async () => {
  const app = await launchStore(now => ({
    accounts: [
      buildAccount(),
      buildAccount({ id: 'deleted', isDefault: false, deletedAt: now }),
    ],
    usageWindows: [buildUsageWindow({ accountId: 'deleted', end: now })],
  }));

  expect(getLiveRows(app.store.getState().tables.usageWindows)).toEqual([]);
});
