import {
  ACCOUNT_ID,
  buildAccount,
  buildUsageWindow,
} from '../../dev/scenarios/rowBuilders';
import { updateDeviceSettings } from '../../src/domain/settings/settings';
import { encodeChange } from '../../src/domain/sync/changeCodec';
import { deleteRow, insertRow, updateRow } from '../../src/domain/tables/edits';
import { startCurrentWindow } from '../../src/store/usageWindow/windowThunks';
import { createMemoryCloud } from '../../test/createMemoryHost';
import { restartStore } from '../../test/launchStore';
import {
  expectRows,
  launchDevicePair,
  launchSyncDevice,
} from '../../test/syncDevices';
import { parseTime } from '../../test/time';

const ONE_ACCOUNT = { accounts: [buildAccount()] };
const TWO_ACCOUNTS = {
  accounts: [
    buildAccount(),
    buildAccount({ id: 'work', name: 'Work', isDefault: false, createdAt: 1 }),
  ],
};

describe('accounts', () => {
  test('the untouched default account of a new device is dropped', async () => {
    const { phone, ipad } = await launchDevicePair(ONE_ACCOUNT);

    for (const device of [phone, ipad]) {
      expect(Object.keys(device.getTables().accounts)).toEqual([ACCOUNT_ID]);
    }
  });

  test('a used default account stays, and the older one is the only default', async () => {
    const cloud = createMemoryCloud();
    const phone = await launchSyncDevice('phone', cloud, { rows: ONE_ACCOUNT });
    const ipad = await launchSyncDevice('ipad', cloud, { syncOn: false });
    await ipad.dispatch(startCurrentWindow(null));

    await ipad.commit(updateDeviceSettings({ syncOn: true }));

    for (const device of [phone, ipad]) {
      expect(device.getRows('accounts')).toHaveLength(2);
      expect(
        device.getRows('accounts').filter(account => account.isDefault),
      ).toMatchObject([{ id: ACCOUNT_ID }]);
    }
  });

  test('two devices that delete the last two accounts end with one new default', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(TWO_ACCOUNTS);

    await editOffline(async () => {
      await phone.commit(deleteRow('accounts', 'work'));
      await ipad.commit(deleteRow('accounts', ACCOUNT_ID));
    });

    expectRows([phone, ipad], 'accounts', [
      { id: 'work+', name: 'Personal', isDefault: true },
    ]);
  });

  test('a window started on an account that was deleted elsewhere is deleted', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(TWO_ACCOUNTS);
    const end = parseTime('14:00');

    await editOffline(async () => {
      await phone.commit(deleteRow('accounts', 'work'));
      await ipad.commit(
        insertRow(
          'usageWindows',
          'window',
          buildUsageWindow({ end, accountId: 'work' }),
        ),
      );
    });

    expectRows([phone, ipad], 'usageWindows', []);
  });

  test('a window that arrives before its account survives a restart', async () => {
    const { phone, ipad } = await launchDevicePair();
    const row = buildUsageWindow({
      end: parseTime('14:00'),
      accountId: 'later',
    });
    await phone.services.syncStore.push([
      { key: row.id, payload: encodeChange({ table: 'usageWindows', row }) },
    ]);
    await ipad.sync();

    const { tables } = (await restartStore(ipad.host)).store.getState();

    expect(tables.usageWindows['window-1'].deletedAt).toBeNull();
  });
});

describe('overlapping running windows', () => {
  function insertWindow(id, endTime, endBasis, setTime, fields = {}) {
    const end = parseTime(endTime);
    const endSetAt = parseTime(setTime);
    return insertRow(
      'usageWindows',
      id,
      buildUsageWindow({ end, endBasis, endSetAt, ...fields }),
    );
  }

  test.each([
    [
      'the newest exact reading',
      ['15:00', 'exact', '11:50'],
      ['14:00', 'exact', '11:00'],
    ],
    [
      'an exact reading over a manual start',
      ['15:00', 'exact', '10:30'],
      ['14:00', 'start', '11:00'],
    ],
    [
      'the earliest manual start',
      ['14:00', 'start', '11:00'],
      ['15:00', 'start', '11:30'],
    ],
    [
      'a manual start over a desktop estimate',
      ['15:00', 'start', '10:00'],
      ['14:00', 'estimate', '11:55'],
    ],
  ])('%s wins', async (_title, winner, loser) => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ACCOUNT);

    await editOffline(async () => {
      await phone.commit(insertWindow('b', ...winner));
      await ipad.commit(insertWindow('a', ...loser));
    });

    expectRows([phone, ipad], 'usageWindows', [{ end: parseTime(winner[0]) }]);
  });

  test('an offline reading of a window that was merged away still wins', async () => {
    const { phone, ipad } = await launchDevicePair(ONE_ACCOUNT);
    const end = parseTime('13:30');
    ipad.setOffline(true);
    await phone.commit(insertWindow('b', '14:00', 'start', '09:00'));
    phone.setOffline(true);
    await phone.commit(
      updateRow('usageWindows', 'b', { end, endBasis: 'exact' }),
    );
    ipad.setOffline(false);
    await ipad.commit(insertWindow('a', '15:00', 'start', '10:00'));

    phone.setOffline(false);
    await phone.sync();

    expectRows([phone, ipad], 'usageWindows', [{ id: 'a', end }]);
  });

  test('a running window replaces one that was saved from old text', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ACCOUNT);

    await editOffline(async () => {
      await phone.commit(
        insertWindow('a', '23:00', 'exact', '11:00', { source: 'paste' }),
      );
      await ipad.commit(insertWindow('b', '16:30', 'start', '11:30'));
    });

    expectRows([phone, ipad], 'usageWindows', [{ id: 'b' }]);
  });

  test('a paste from a device whose clock is ahead is not taken for old text', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ACCOUNT);

    await editOffline(async () => {
      await phone.commit(
        insertWindow('a', '17:01', 'exact', '12:01', { source: 'paste' }),
      );
      await ipad.commit(insertWindow('b', '16:30', 'start', '11:30'));
    });

    expect(ipad.getRows('usageWindows').map(row => row.end)).toContain(
      parseTime('17:01'),
    );
  });

  test('the remaining window has the percent and samples of the other', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ACCOUNT);
    const at = parseTime('11:30');

    await editOffline(async () => {
      await phone.commit(insertWindow('a', '14:00', 'start', '09:00'));
      await ipad.commit(
        insertWindow('b', '15:00', 'start', '10:00', {
          sessionPct: 40,
          pctSource: 'manual',
          pctReadAt: at,
        }),
        insertRow('burnSamples', 'sample', { windowId: 'b', at, pct: 40 }),
      );
    });

    expectRows([phone, ipad], 'usageWindows', [{ id: 'a', sessionPct: 40 }]);
    expectRows([phone, ipad], 'burnSamples', [{ windowId: 'a' }]);
  });
});
