import {
  buildFocusChain,
  buildFocusHistory,
} from '../../dev/scenarios/focusRowBuilders';
import { buildQueueItems } from '../../dev/scenarios/queueRowBuilders';
import {
  buildAccount,
  buildRow,
  buildUsageWindow,
} from '../../dev/scenarios/rowBuilders';
import { moveQueueItem } from '../../src/domain/queue/moveQueueItem';
import {
  getDeviceSettings,
  updateDeviceSettings,
} from '../../src/domain/settings/settings';
import { encodeChange } from '../../src/domain/sync/changeCodec';
import { insertRow, updateRow } from '../../src/domain/tables/edits';
import { DAY_MS } from '../../src/domain/time/durations';
import { createMemoryCloud } from '../../test/createMemoryHost';
import {
  buildQueueRow,
  expectRows,
  launchDevicePair,
  launchSyncDevice,
} from '../../test/syncDevices';
import { parseTime } from '../../test/time';

const ONE_ACCOUNT = { accounts: [buildAccount()] };

const rewordItem = text => updateRow('queueItems', 'item', { text });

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

  test('moving a queue item pushes one record', async () => {
    const queueItems = buildQueueItems([{}, {}, {}]);
    const { phone } = await launchDevicePair({ queueItems });
    phone.database.pushedKeys.length = 0;

    await phone.commit(...moveQueueItem(queueItems, 'item-1', 1));

    expect(phone.database.pushedKeys).toEqual(['queueItems/item-1']);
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
      insertRow('queueItems', 'item', buildQueueRow('item')),
    );

    expect(ipad.getRows('queueItems')).toHaveLength(1);
    expect(getDeviceSettings(ipad.getTables())).toEqual(settings);
  });

  test('a running chain stays on its device', async () => {
    const chain = buildFocusChain({
      start: parseTime('11:50'),
      end: parseTime('14:00'),
    });

    const { phone, ipad } = await launchDevicePair({
      ...ONE_ACCOUNT,
      focusChains: [chain],
    });

    expect(phone.getRows('focusChains')).toHaveLength(1);
    expect(ipad.getRows('focusChains')).toEqual([]);
  });

  test('a folded focus counts once on a new device', async () => {
    const cloud = createMemoryCloud();
    const focusSessions = buildFocusHistory([3], parseTime('11:00'), {
      deviceId: 'phone',
    });
    const phone = await launchSyncDevice('phone', cloud, {
      rows: { focusSessions },
    });
    await phone.advanceClock(100 * DAY_MS);
    phone.setOffline(true);
    await phone.setForeground(true);
    const [row] = phone.getRows('focusTotals');
    phone.setOffline(false);
    await phone.services.syncStore.push([
      { key: row.id, payload: encodeChange({ table: 'focusTotals', row }) },
    ]);

    const ipad = await launchSyncDevice('ipad', cloud);

    expect(ipad.getRows('focusTotals')).toHaveLength(1);
    expect(ipad.getRows('focusSessions')).toEqual([]);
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
