import { buildAccount } from '../../dev/scenarios/rowBuilders';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { encodeChange } from '../../src/domain/sync/changeCodec';
import { getSyncState } from '../../src/domain/sync/syncState';
import { countUnsentRows } from '../../src/domain/sync/unsentRows';
import { insertRow, updateRow } from '../../src/domain/tables/edits';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';
import { entitlementRead } from '../../src/store/pro/proSlice';
import { selectDeviceSettings } from '../../src/store/settings/settingsSelectors';
import {
  cloudDeletionRequested,
  syncRestartRequested,
} from '../../src/store/sync/syncSlice';
import { setSyncOn } from '../../src/store/sync/syncThunks';
import { startCurrentWindow } from '../../src/store/usageWindow/windowThunks';
import { CLOUD_ERROR } from '../../src/sync/CloudDatabase';
import { MAX_RETRY_DELAY_MS } from '../../src/sync/createSyncEngine';
import {
  createMemoryCloud,
  createMemoryHost,
} from '../../test/createMemoryHost';
import { launchStore, restartStore } from '../../test/launchStore';
import {
  addSyncControls,
  buildQueueFields,
  buildQueueRow,
  launchDevicePair,
  launchSyncDevice,
} from '../../test/syncDevices';

const addItem = (id = 'item') =>
  insertRow('queueItems', id, buildQueueFields());
const launchPhone = options =>
  launchSyncDevice('phone', createMemoryCloud(), options);
const countRuns = ({ database }) =>
  database.calls.filter(name => name === 'getAccountStatus').length;

afterEach(() => jest.restoreAllMocks());

describe('the gate', () => {
  test.each([
    ['with sync off', { syncOn: false }],
    ['without Pro', { isPro: false }],
  ])('%s, iCloud is never called', async (_title, options) => {
    const phone = await launchPhone(options);

    await phone.commit(addItem());
    await phone.setForeground(true);
    await phone.sync();

    expect(phone.database.calls).toEqual([]);
  });

  test('sync is off on a new installation', async () => {
    const { store } = await launchStore('sync-new-device');

    expect(selectDeviceSettings(store.getState()).syncOn).toBe(false);
  });

  test('turning sync on without Pro opens the paywall', async () => {
    const phone = await launchPhone({ isPro: false, syncOn: false });

    await phone.dispatch(setSyncOn(true));

    expect(phone.store.getState().ui.sheet.request.name).toBe('paywall');
  });

  test('a change made without Pro is sent once Pro is restored', async () => {
    const { phone, ipad } = await launchDevicePair();
    await phone.dispatch(entitlementRead(false));
    await phone.commit(addItem());
    expect(ipad.getRows('queueItems')).toEqual([]);

    await phone.dispatch(entitlementRead(true));

    expect(ipad.getRows('queueItems')).toHaveLength(1);
  });

  test('turning sync off deletes nothing', async () => {
    const phone = await launchPhone();
    await phone.commit(addItem());
    const payloads = phone.database.getPayloads();

    await phone.dispatch(setSyncOn(false));

    expect(phone.getRows('queueItems')).toHaveLength(1);
    expect(phone.database.getPayloads()).toEqual(payloads);
  });

  test('turning sync off during a run stops it before the push', async () => {
    const phone = await launchPhone();
    phone.database.conditions.update({ delayMs: SECOND_MS });
    await phone.commit(addItem());

    await phone.dispatch(setSyncOn(false));
    phone.database.conditions.update({ delayMs: 0 });
    await phone.advanceClock(SECOND_MS);

    expect(phone.database.pushedKeys).not.toContain('queueItems/item');
  });
});

describe('retrying', () => {
  test('the delay doubles after each failure', async () => {
    const phone = await launchPhone();
    jest.spyOn(Math, 'random').mockReturnValue(0);
    phone.setOffline(true);
    await phone.commit(addItem());
    const retrySeconds = [];

    for (let second = 1; second <= 15; second++) {
      const runCount = countRuns(phone);
      await phone.advanceClock(SECOND_MS);
      if (countRuns(phone) > runCount) {
        retrySeconds.push(second);
      }
    }

    expect(retrySeconds).toEqual([1, 3, 7, 15]);
  });

  test('jitter lengthens the delay', async () => {
    const phone = await launchPhone();
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    phone.setOffline(true);
    const startTimer = jest.spyOn(phone.services.clock, 'startTimer');

    await phone.sync();

    expect(startTimer.mock.calls.map(([delayMs]) => delayMs)).toEqual([1500]);
  });

  test('an offline change is sent by a retry', async () => {
    const { phone, ipad } = await launchDevicePair();
    phone.setOffline(true);
    await phone.commit(addItem());
    phone.setOffline(false);

    await phone.advanceClock(MAX_RETRY_DELAY_MS);

    expect(ipad.getRows('queueItems')).toHaveLength(1);
  });

  test('no retry runs in the background', async () => {
    const phone = await launchPhone();
    phone.setOffline(true);
    await phone.commit(addItem());
    await phone.setForeground(false);
    const runCount = countRuns(phone);

    await phone.advanceClock(MAX_RETRY_DELAY_MS);

    expect(countRuns(phone)).toBe(runCount);
  });

  test('nothing is requested before the delay that iCloud asks for', async () => {
    const phone = await launchPhone();
    phone.database.conditions.update({
      errorCode: CLOUD_ERROR.requestRateLimited,
      retryAfterSeconds: 60,
    });
    await phone.sync();
    const runCount = countRuns(phone);

    await phone.commit(addItem());
    await phone.advanceClock(MINUTE_MS - 1);
    expect(countRuns(phone)).toBe(runCount);
    await phone.advanceClock(1);
    expect(countRuns(phone)).toBe(runCount + 1);
  });

  test('an unsent change survives a restart', async () => {
    const { phone, ipad } = await launchDevicePair();
    phone.setOffline(true);
    await phone.commit(addItem());
    phone.setOffline(false);

    await restartStore(phone.host);

    expect(ipad.getRows('queueItems')).toHaveLength(1);
  });

  test('pushing twice after a lost reply is harmless', async () => {
    const { phone, ipad } = await launchDevicePair();
    phone.database.conditions.update({ isReplyLost: true });
    await phone.commit(addItem());
    phone.database.conditions.update({ isReplyLost: false });

    await phone.sync();

    expect(ipad.getRows('queueItems')).toHaveLength(1);
    expect(countUnsentRows(phone.getTables())).toBe(0);
  });

  test('an edit made during a push is sent too', async () => {
    const { phone, ipad } = await launchDevicePair();
    const { push } = phone.services.syncStore;
    jest
      .spyOn(phone.services.syncStore, 'push')
      .mockImplementationOnce(records => {
        phone.commit(updateRow('queueItems', 'item', { text: 'Later' }));
        return push(records);
      });

    await phone.commit(addItem());

    expect(ipad.getRows('queueItems')).toMatchObject([{ text: 'Later' }]);
  });
});

describe('pulling', () => {
  const buildRecord = (key, row) => ({
    key,
    payload: encodeChange({ table: 'queueItems', row }),
  });

  test('bad and newer records are skipped and counted, and the rest merge', async () => {
    const { phone, ipad } = await launchDevicePair();
    const { payload } = buildRecord('', buildQueueRow('newer'));

    await phone.services.syncStore.push([
      { key: 'truncated', payload: payload.slice(0, 40) },
      { key: 'newer', payload: payload.replace('"version":1', '"version":2') },
      {
        key: 'local',
        payload: payload.replace('queueItems', 'deviceSettings'),
      },
      buildRecord('invalid', buildQueueRow('invalid', { status: 'lost' })),
      buildRecord('reserved', buildQueueRow('constructor')),
      buildRecord('valid', buildQueueRow('valid')),
    ]);
    await ipad.sync();

    expect(ipad.getRows('queueItems')).toMatchObject([{ id: 'valid' }]);
    expect(getSyncState(ipad.getTables()).skippedCount).toBe(5);
  });

  test('a new app version pulls every record again', async () => {
    const phone = await launchPhone();
    const services = { ...createFakeServices(phone.host), appVersion: '99' };
    const pull = jest.spyOn(services.syncStore, 'pull');

    await restartStore(phone.host, services);

    expect(pull).toHaveBeenCalledWith(null);
  });

  test('the cursor is not stored if the pulled rows cannot be', async () => {
    const { phone, ipad } = await launchDevicePair();
    const { saveTable } = ipad.services.repo;
    jest
      .spyOn(ipad.services.repo, 'saveTable')
      .mockImplementation((name, rows) =>
        name === 'queueItems'
          ? Promise.reject(new Error('Injected write failure'))
          : saveTable(name, rows),
      );
    await phone.commit(addItem());

    const restartedIpad = addSyncControls(await restartStore(ipad.host));

    expect(restartedIpad.getRows('queueItems')).toHaveLength(1);
  });

  test('rows lost with a damaged table are pulled again', async () => {
    const phone = await launchPhone();
    await phone.commit(addItem());
    await phone.sync();
    phone.host.deviceStorage.setItem('batnap.queueItems', '{');
    phone.host.deviceStorage.setItem('batnap.queueItems.backup', '{');

    const restartedPhone = addSyncControls(await restartStore(phone.host));

    expect(restartedPhone.getRows('queueItems')).toHaveLength(1);
  });

  test('a silent notification ends after the pulled window is stored and its alerts are pending', async () => {
    const rows = { accounts: [buildAccount()] };
    const { cloud, phone, ipad } = await launchDevicePair(rows);
    await phone.services.notifier.requestPermission();
    await phone.setForeground(false);
    const deliverNotification = cloud.listeners.get('phone');
    cloud.listeners.delete('phone');
    await ipad.dispatch(startCurrentWindow(null));
    const [{ id }] = ipad.getRows('usageWindows');

    await deliverNotification();

    expect(phone.getPendingAlerts()).toHaveLength(2);
    expect(phone.host.deviceStorage.getItem('batnap.usageWindows')).toContain(
      id,
    );
  });
});

describe('problems', () => {
  test.each([
    ['sync-offline', 'offline'],
    ['sync-signed-out', 'signed_out'],
    ['sync-icloud-full', 'quota_exceeded'],
    ['sync-different-user', 'different_user'],
    ['sync-icloud-deleted', 'cloud_deleted'],
  ])('%s reports %s and uploads nothing', async (scenario, problem) => {
    const phone = addSyncControls(await launchStore(scenario));

    expect(phone.getProblem()).toBe(problem);
    expect(phone.database.pushedKeys).toEqual([]);
  });

  test('everything is uploaded to a different iCloud user once the user agrees', async () => {
    const phone = await launchPhone();
    await phone.commit(addItem());
    phone.database.conditions.update({ userId: 'user-2' });
    await phone.sync();

    await phone.dispatch(syncRestartRequested());

    expect(phone.getProblem()).toBeNull();
    expect(phone.database.getPayloads().join()).toContain('Fix login');
  });
});

describe('deleting the iCloud data', () => {
  const rows = { queueItems: [buildQueueRow('item')] };

  test('it empties iCloud, turns sync off and keeps the local rows', async () => {
    const { phone } = await launchDevicePair(rows);

    await phone.dispatch(cloudDeletionRequested());

    expect(phone.database.getPayloads()).toEqual([]);
    expect(selectDeviceSettings(phone.store.getState()).syncOn).toBe(false);
    expect(phone.getRows('queueItems')).toHaveLength(1);
  });

  test('another device pauses instead of uploading again', async () => {
    const { phone, ipad } = await launchDevicePair(rows);
    await phone.dispatch(cloudDeletionRequested());

    await ipad.commit(addItem('second'));

    expect(ipad.getProblem()).toBe('cloud_deleted');
    expect(ipad.database.getPayloads()).toEqual([]);
  });

  test('when sync starts again, the other device uploads what only it has', async () => {
    const { phone, ipad } = await launchDevicePair(rows);
    phone.setOffline(true);
    await ipad.commit(addItem('second'));
    phone.setOffline(false);
    await phone.dispatch(cloudDeletionRequested());

    await phone.dispatch(setSyncOn(true));

    expect(phone.getRows('queueItems')).toHaveLength(2);
  });

  test('a failure is reported and leaves sync on', async () => {
    const phone = await launchPhone();
    phone.setOffline(true);

    await phone.dispatch(cloudDeletionRequested());

    expect(phone.store.getState().sync.deleteProblem).toBe('offline');
    expect(selectDeviceSettings(phone.store.getState()).syncOn).toBe(true);
  });
});

test('rows stored without sync metadata open unchanged', async () => {
  const host = createMemoryHost();
  const row = buildQueueRow('item', { updatedAt: 1000 });
  const text = JSON.stringify({ version: 1, rows: [row] });
  host.deviceStorage.setItem('batnap.queueItems', text);

  const { store } = await restartStore(host);

  expect(store.getState().tables.queueItems).toStrictEqual({ item: row });
  expect(host.deviceStorage.getItem('batnap.queueItems')).toBe(text);
});
