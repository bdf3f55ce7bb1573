import { createFakeSyncStore } from '../../dev/fakes/createFakeSyncStore';
import { CLOUD_ERROR } from '../../src/sync/CloudDatabase';
import { createCloudSyncStore } from '../../src/sync/createCloudSyncStore';
import { createMemoryHost } from '../../test/createMemoryHost';

const buildRecords = count =>
  Array.from({ length: count }, (_, index) => ({
    key: `key-${index}`,
    payload: `payload-${index}`,
  }));

async function createStore(conditions = {}) {
  const store = createFakeSyncStore(createMemoryHost(), {});
  await store.createStorage();
  store.database.conditions.update(conditions);
  return store;
}

test('a pull returns the records of every page', async () => {
  const store = await createStore({ pageSize: 3 });
  await store.push(buildRecords(10));

  expect((await store.pull(null)).records).toHaveLength(10);
});

test('a pull with a cursor returns only later records', async () => {
  const store = await createStore();
  await store.push(buildRecords(2));
  const { cursor } = await store.pull(null);
  await store.push([{ key: 'key-0', payload: 'changed' }]);

  expect((await store.pull(cursor)).records).toMatchObject([
    { payload: 'changed' },
  ]);
});

test('450 records are pushed in 3 requests', async () => {
  const store = await createStore();

  await store.push(buildRecords(450));

  expect(
    store.database.calls.filter(name => name === 'saveRecords'),
  ).toHaveLength(3);
});

test('a batch that is too large is split and keeps its order', async () => {
  const store = await createStore({ maxBatchSize: 7 });
  const records = buildRecords(50);

  await store.push(records);

  expect(store.database.pushedKeys).toEqual(records.map(({ key }) => key));
});

test('a single record that is too large fails the push', async () => {
  const store = await createStore({ maxBatchSize: 0 });

  await expect(store.push(buildRecords(2))).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test.each([
  ['networkUnavailable', 'offline'],
  ['networkFailure', 'offline'],
  ['notAuthenticated', 'signed_out'],
  ['managedAccountRestricted', 'restricted'],
  ['quotaExceeded', 'quota_exceeded'],
  ['changeTokenExpired', 'cursor_expired'],
  ['zoneNotFound', 'cloud_deleted'],
  ['userDeletedZone', 'cloud_deleted'],
  ['requestRateLimited', 'unavailable'],
])('CKError %s becomes %s', async (name, code) => {
  const store = await createStore({ errorCode: CLOUD_ERROR[name] });

  await expect(store.pull(null)).rejects.toMatchObject({ code });
});

test('a failed batch reports the error of the record that caused it', async () => {
  const batchRequestFailed = 22;
  const store = createCloudSyncStore({
    saveRecords: async () => ({
      errorCodes: [batchRequestFailed, CLOUD_ERROR.quotaExceeded],
      retryAfterSeconds: 30,
    }),
  });

  await expect(store.push(buildRecords(2))).rejects.toMatchObject({
    code: 'quota_exceeded',
    retryAfterMs: 30_000,
  });
});

test('deleting storage that is already gone succeeds', async () => {
  const store = await createStore();
  await store.deleteStorage();

  await expect(store.deleteStorage()).resolves.toBeUndefined();
});
