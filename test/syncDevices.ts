import { grantPro } from '../dev/scenarios/grantPro';
import { buildQueueItems } from '../dev/scenarios/queueRowBuilders';
import { buildDeviceSettings } from '../dev/scenarios/rowBuilders';
import { getLiveRows } from '../src/domain/tables/tables';
import { syncRequested } from '../src/store/sync/syncSlice';
import { commitEdits } from '../src/store/tables/tableThunks';
import { createMemoryCloud, createMemoryHost } from './createMemoryHost';
import { launchStore } from './launchStore';

export function buildQueueRow(id, fields = {}) {
  return buildQueueItems([{ id, text: 'Fix login', ...fields }])[0];
}

/** Adds the controls of sync to an `app` from `launchStore` or `restartStore`. */
export function addSyncControls(app) {
  const { database } = app.services.syncStore;
  return {
    ...app,
    database,
    getTables: () => app.store.getState().tables,
    getRows: table => getLiveRows(app.store.getState().tables[table]),
    getProblem: () => app.store.getState().sync.problem,
    commit: (...edits) => app.dispatch(commitEdits(edits)),
    sync: () => app.dispatch(syncRequested()),
    setOffline: isOffline => app.services.network.update({ isOffline }),
  };
}

/** Launches a Pro device with sync on. Without `rows.accounts` it is a new installation. */
export async function launchSyncDevice(
  name,
  cloud,
  { rows = {}, time = '12:00', isPro = true, syncOn = true } = {},
) {
  const app = await launchStore(
    async (_now, services) => {
      if (isPro) {
        await grantPro(services);
      }
      const deviceSettings = [buildDeviceSettings({ deviceId: name, syncOn })];
      return { accounts: [], deviceSettings, ...rows };
    },
    { time, host: createMemoryHost(name, cloud) },
  );
  return addSyncControls(app);
}

/** Launches a phone with `rows`, and an iPad that has pulled them. */
export async function launchDevicePair(rows = {}, { ipadTime = '12:00' } = {}) {
  const cloud = createMemoryCloud();
  const phone = await launchSyncDevice('phone', cloud, { rows });
  const ipad = await launchSyncDevice('ipad', cloud, { time: ipadTime });

  /** Runs `makeEdits` while neither device can reach iCloud, then syncs both. */
  async function editOffline(makeEdits) {
    [phone, ipad].forEach(device => device.setOffline(true));
    await makeEdits();
    [phone, ipad].forEach(device => device.setOffline(false));
    await phone.sync();
    await ipad.sync();
  }

  return { cloud, phone, ipad, editOffline };
}

export function expectRows(devices, table, expectedRows) {
  for (const device of devices) {
    expect(device.getRows(table)).toMatchObject(expectedRows);
  }
}
