import { getSyncState } from '../../src/domain/sync/syncState';
import { EMPTY_TABLES } from '../../src/domain/tables/tables';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import type { CloudConditions } from '../../test/createFakeCloudDatabase';
import type { Scenario } from './applyScenario';
import { grantPro } from './grantPro';
import { buildDeviceSettings, buildPastedWindow } from './rowBuilders';

/** Returns a Pro device that synced 3 hours ago and has a new window, under `conditions`. */
function createSyncedScenario(conditions: Partial<CloudConditions>): Scenario {
  return async (now, services) => {
    const { syncStore } = services;
    await grantPro(services);
    await syncStore.createStorage();
    const { userId } = await syncStore.getStatus();
    syncStore.database.conditions.update(conditions);
    const lastSyncedAt = now - 3 * HOUR_MS;
    return {
      usageWindows: [
        buildPastedWindow(now + 2 * HOUR_MS, 42, now - 5 * MINUTE_MS),
      ],
      deviceSettings: [buildDeviceSettings({ syncOn: true })],
      syncState: [{ ...getSyncState(EMPTY_TABLES), userId, lastSyncedAt }],
    };
  };
}

/** Returns the scenario `sync-on`, with `setUp` run on its fakes afterwards. */
function extendSyncedScenario(
  setUp: (services: Parameters<Scenario>[1]) => unknown,
): Scenario {
  return async (now, services) => {
    const rows = await createSyncedScenario({})(now, services);
    await setUp(services);
    return rows;
  };
}

export const SYNC_SCENARIOS: Record<string, Scenario> = {
  'sync-on': createSyncedScenario({}),
  'sync-new-device': async (_now, services) => {
    await grantPro(services);
    return { accounts: [] };
  },
  'sync-slow': createSyncedScenario({ delayMs: MINUTE_MS }),
  'sync-signed-out': createSyncedScenario({ userId: null }),
  'sync-icloud-full': createSyncedScenario({ isFull: true }),
  'sync-different-user': createSyncedScenario({ userId: 'user-2' }),
  'sync-offline': extendSyncedScenario(({ network }) =>
    network.update({ isOffline: true }),
  ),
  'sync-icloud-deleted': extendSyncedScenario(({ syncStore }) =>
    syncStore.deleteStorage(),
  ),
  'sync-newer-record': extendSyncedScenario(({ syncStore }) =>
    syncStore.push([{ key: 'newer', payload: '{"version":999}' }]),
  ),
  'sync-without-pro': () => ({
    deviceSettings: [buildDeviceSettings({ syncOn: true })],
  }),
};
