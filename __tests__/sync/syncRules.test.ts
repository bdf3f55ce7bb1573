import {
  ACCOUNT_ID,
  buildAccount,
  buildRow,
  buildSettings,
  buildUsageWindow,
} from '../../dev/scenarios/rowBuilders';
import {
  getDeviceSettings,
  getSettings,
  updateDeviceSettings,
  updateSettings,
} from '../../src/domain/settings/settings';
import { encodeChange } from '../../src/domain/sync/changeCodec';
import {
  deleteRow,
  insertRow,
  restoreRow,
  updateRow,
} from '../../src/domain/tables/edits';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { startCurrentWindow } from '../../src/store/usageWindow/windowThunks';
import { createMemoryCloud } from '../../test/createMemoryHost';
import { restartStore } from '../../test/launchStore';
import {
  buildQueueFields,
  buildQueueRow,
  launchDevicePair,
  launchSyncDevice,
} from '../../test/syncDevices';
import { parseTime } from '../../test/time';

const ONE_ITEM = { queueItems: [buildQueueRow('item')] };
const ONE_ACCOUNT = { accounts: [buildAccount()] };
const TWO_ACCOUNTS = {
  accounts: [
    buildAccount(),
    buildAccount({ id: 'work', name: 'Work', isDefault: false, createdAt: 1 }),
  ],
};

const rewordItem = text => updateRow('queueItems', 'item', { text });

function expectRows(devices, table, expectedRows) {
  for (const device of devices) {
    expect(device.getRows(table)).toMatchObject(expectedRows);
  }
}

describe('conflicts', () => {
  test('sent on the phone and reworded on the iPad keeps both changes', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ITEM);

    await editOffline(async () => {
      await phone.commit(updateRow('queueItems', 'item', { status: 'sent' }));
      await ipad.commit(rewordItem('Fix sign-in'));
    });

    expectRows([phone, ipad], 'queueItems', [
      { status: 'sent', text: 'Fix sign-in' },
    ]);
  });

  test('settings merge per field', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair();

    await editOffline(async () => {
      await phone.commit(updateSettings({ focusMin: 50 }));
      await ipad.commit(updateSettings({ faceId: 'luna' }));
    });

    expectRows([phone, ipad], 'settings', [{ focusMin: 50, faceId: 'luna' }]);
  });

  test('in other tables the later write wins the whole record', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ACCOUNT);

    await editOffline(async () => {
      await ipad.commit(updateRow('accounts', ACCOUNT_ID, { createdAt: 5 }));
      await phone.advanceClock(MINUTE_MS);
      await phone.commit(updateRow('accounts', ACCOUNT_ID, { name: 'Home' }));
    });

    expectRows([phone, ipad], 'accounts', [{ name: 'Home', createdAt: 0 }]);
  });

  test('an edit beats the one it follows, though its clock is 6 hours behind', async () => {
    const { phone, ipad } = await launchDevicePair(ONE_ITEM, {
      ipadTime: '06:00',
    });
    await phone.commit(rewordItem('First'));

    await ipad.commit(rewordItem('Second'));

    expectRows([phone, ipad], 'queueItems', [{ text: 'Second' }]);
  });

  test('a delete beats a later edit', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ITEM);

    await editOffline(async () => {
      await phone.commit(deleteRow('queueItems', 'item'));
      await ipad.advanceClock(MINUTE_MS);
      await ipad.commit(rewordItem('Fix sign-in'));
    });

    expectRows([phone, ipad], 'queueItems', []);
  });

  test('Undo beats its delete and keeps an edit made meanwhile', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ITEM);
    await editOffline(async () => {
      await phone.commit(deleteRow('queueItems', 'item'));
      await ipad.commit(rewordItem('Fix sign-in'));
    });

    await phone.commit(restoreRow('queueItems', 'item'));

    expectRows([phone, ipad], 'queueItems', [{ text: 'Fix sign-in' }]);
  });

  test('the default settings of a new device do not beat older edits', async () => {
    const { phone, ipad } = await launchDevicePair(
      { settings: [buildSettings({ focusMin: 50, updatedAt: 1000 })] },
      { ipadTime: '18:00' },
    );

    expectRows([phone, ipad], 'settings', [{ focusMin: 50 }]);
  });

  test('a setting changed back to its default is synced', async () => {
    const { phone, ipad } = await launchDevicePair();
    await phone.commit(updateSettings({ focusMin: 50 }));

    await phone.commit(updateSettings({ focusMin: 25 }));

    expect(getSettings(ipad.getTables()).focusMin).toBe(25);
  });
});

describe('tombstones', () => {
  async function deleteItemAndWait(durationMs) {
    const pair = await launchDevicePair(ONE_ITEM);
    await pair.ipad.commit(rewordItem('Fix login again'));
    await pair.phone.commit(deleteRow('queueItems', 'item'));
    await pair.phone.advanceClock(durationMs);
    await pair.phone.setForeground(true);
    return pair;
  }

  test('content stays until 7 days have passed', async () => {
    const { phone } = await deleteItemAndWait(7 * DAY_MS - 1);

    expect(phone.getTables().queueItems.item.text).toBe('Fix login again');
  });

  test('content leaves every device and iCloud after 7 days', async () => {
    const { phone, ipad } = await deleteItemAndWait(7 * DAY_MS);

    expect(
      JSON.stringify([
        phone.getTables(),
        ipad.getTables(),
        phone.database.getPayloads(),
      ]),
    ).not.toContain('Fix login');
  });

  test('an erased tombstone loads as valid data', async () => {
    const { phone } = await deleteItemAndWait(7 * DAY_MS);

    const { storage, tables } = (
      await restartStore(phone.host)
    ).store.getState();

    expect(storage.hasRecoveredData).toBe(false);
    expect(tables.queueItems.item.deletedAt).toBe(parseTime('12:00'));
  });

  test('an Undo that arrives after the erasure brings the content back', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair(ONE_ITEM);
    await phone.commit(deleteRow('queueItems', 'item'));

    await editOffline(async () => {
      await phone.commit(restoreRow('queueItems', 'item'));
      await ipad.advanceClock(8 * DAY_MS);
      await ipad.setForeground(true);
    });

    expectRows([phone, ipad], 'queueItems', [{ text: 'Fix login' }]);
  });
});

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

describe('what is sent', () => {
  test('one edit pushes one record', async () => {
    const { phone, ipad } = await launchDevicePair({
      queueItems: [buildQueueRow('item'), buildQueueRow('other')],
    });
    phone.database.pushedKeys.length = 0;
    ipad.database.pushedKeys.length = 0;

    await phone.commit(rewordItem('Fix sign-in'));

    expect([...phone.database.pushedKeys, ...ipad.database.pushedKeys]).toEqual(
      ['queueItems/item'],
    );
  });

  test('device settings stay on their device', async () => {
    const { phone, ipad } = await launchDevicePair();
    const settings = getDeviceSettings(ipad.getTables());

    await phone.commit(
      updateDeviceSettings({
        calendarOn: true,
        headsUp: false,
        theme: 'dark',
        selectedAccountId: 'work',
        resetAcknowledgedAt: 5,
      }),
      insertRow('queueItems', 'item', buildQueueFields()),
    );

    expect(ipad.getRows('queueItems')).toHaveLength(1);
    expect(getDeviceSettings(ipad.getTables())).toEqual(settings);
  });

  test('a pruned sample leaves no tombstone and does not return', async () => {
    const at = parseTime('11:00');
    const { phone } = await launchDevicePair({
      ...ONE_ACCOUNT,
      usageWindows: [buildUsageWindow({ end: parseTime('14:00') })],
      burnSamples: [
        { ...buildRow('sample'), windowId: 'window-1', at, pct: 5 },
      ],
    });

    await phone.advanceClock(31 * DAY_MS);
    await phone.setForeground(true);

    expect(phone.getTables().burnSamples).toEqual({});
    expect(phone.database.getPayloads().join()).not.toContain('burnSamples');
  });

  test('a final rate stored on an outdated device does not beat a newer percent', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair({
      ...ONE_ACCOUNT,
      usageWindows: [buildUsageWindow({ end: parseTime('14:00') })],
    });

    await editOffline(async () => {
      await phone.commit(
        updateRow('usageWindows', 'window-1', { sessionPct: 90 }),
      );
      await ipad.advanceClock(8 * DAY_MS);
      await ipad.commit(
        updateRow('usageWindows', 'window-1', { finalRate: 3 }),
      );
    });

    expectRows([phone, ipad], 'usageWindows', [{ sessionPct: 90 }]);
  });
});
