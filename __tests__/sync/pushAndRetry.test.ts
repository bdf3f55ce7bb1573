import { countUnsentRows } from '../../src/domain/sync/unsentRows';
import { insertRow, updateRow } from '../../src/domain/tables/edits';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';
import { entitlementRead } from '../../src/store/pro/proSlice';
import { selectDeviceSettings } from '../../src/store/settings/settingsSelectors';
import { setSyncOn } from '../../src/store/sync/syncThunks';
import { CLOUD_ERROR } from '../../src/sync/CloudDatabase';
import { MAX_RETRY_DELAY_MS } from '../../src/sync/createSyncEngine';
import { createMemoryCloud } from '../../test/createMemoryHost';
import { launchStore, restartStore } from '../../test/launchStore';
import {
  buildQueueRow,
  launchDevicePair,
  launchSyncDevice,
} from '../../test/syncDevices';

const addItem = (id = 'item') => insertRow('queueItems', id, buildQueueRow(id));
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
