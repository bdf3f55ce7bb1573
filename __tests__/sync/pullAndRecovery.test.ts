import { buildAccount } from '../../dev/scenarios/rowBuilders';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { encodeChange } from '../../src/domain/sync/changeCodec';
import { getSyncState } from '../../src/domain/sync/syncState';
import { insertRow } from '../../src/domain/tables/edits';
import { selectDeviceSettings } from '../../src/store/settings/settingsSelectors';
import {
  cloudDeletionRequested,
  syncRestartRequested,
} from '../../src/store/sync/syncSlice';
import { setSyncOn } from '../../src/store/sync/syncThunks';
import { startCurrentWindow } from '../../src/store/usageWindow/windowThunks';
import {
  createMemoryCloud,
  createMemoryHost,
} from '../../test/createMemoryHost';
import { launchStore, restartStore } from '../../test/launchStore';
import {
  addSyncControls,
  buildQueueRow,
  launchDevicePair,
  launchSyncDevice,
} from '../../test/syncDevices';

const addItem = (id = 'item') => insertRow('queueItems', id, buildQueueRow(id));
const launchPhone = options =>
  launchSyncDevice('phone', createMemoryCloud(), options);

afterEach(() => jest.restoreAllMocks());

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
