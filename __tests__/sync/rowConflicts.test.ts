import {
  ACCOUNT_ID,
  buildAccount,
  buildSettings,
} from '../../dev/scenarios/rowBuilders';
import { getQueuedItems } from '../../src/domain/queue/queuedItems';
import {
  getSettings,
  updateSettings,
} from '../../src/domain/settings/settings';
import {
  deleteRow,
  insertRow,
  restoreRow,
  updateRow,
} from '../../src/domain/tables/edits';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { restartStore } from '../../test/launchStore';
import {
  buildQueueRow,
  expectRows,
  launchDevicePair,
} from '../../test/syncDevices';
import { parseTime } from '../../test/time';

const ONE_ITEM = { queueItems: [buildQueueRow('item')] };
const ONE_ACCOUNT = { accounts: [buildAccount()] };

const rewordItem = text => updateRow('queueItems', 'item', { text });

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

  test('items with the same order sort by creation, then id, on both devices', async () => {
    const { phone, ipad, editOffline } = await launchDevicePair();
    const addItem = (id, createdAt) =>
      insertRow('queueItems', id, buildQueueRow(id, { createdAt }));

    await editOffline(async () => {
      await phone.commit(addItem('b', 2));
      await ipad.commit(addItem('a', 2), addItem('c', 1));
    });

    for (const device of [phone, ipad]) {
      const items = getQueuedItems(device.getTables().queueItems);
      expect(items.map(item => item.id)).toEqual(['c', 'a', 'b']);
    }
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
