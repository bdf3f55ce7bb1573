import { getLiveRow, getLiveRows } from '../../src/domain/tables/tables';
import { TEST_ALERT_ID } from '../../src/notifications/createAlertReconciler';
import { launchSnapshot, takeSnapshot } from './createDevice';

/** Returns what the system shows or plays for the app. */
export function getSystemState({ services, getPendingAlerts }) {
  const now = services.clock.getNow();
  return {
    alerts: getPendingAlerts()
      .filter(alert => alert.id !== TEST_ALERT_ID)
      .sort((a, b) => a.id.localeCompare(b.id)),
    alarmTimes: services.alarmScheduler.state
      .get()
      .alarms.map(alarm => alarm.fireAt)
      .filter(fireAt => fireAt > now),
    activities: services.liveActivities.state
      .get()
      .activities.sort((a, b) =>
        a.attributes.key.localeCompare(b.attributes.key),
      ),
    widgetSnapshot: services.widgetPublisher.state.get().snapshot,
    noise: services.noisePlayer.getPlayingLoop(),
  };
}

export function getOrphanRows(tables) {
  const accountRows = Object.entries(tables)
    // An ended chain is only the summary on the Focus tab.
    .flatMap(([name, table]) =>
      getLiveRows(table).filter(
        row => name !== 'focusChains' || row.currentPhase !== null,
      ),
    )
    .filter(row => row.accountId !== undefined);
  return [
    ...accountRows.filter(row => !getLiveRow(tables.accounts, row.accountId)),
    ...getLiveRows(tables.burnSamples).filter(
      ({ windowId }) =>
        !getLiveRow(tables.accounts, tables.usageWindows[windowId]?.accountId),
    ),
  ];
}

/** Launches the stored data of `app` on an offline device that has no alert, alarm, Live Activity or widget yet. */
function launchReference(app) {
  return launchSnapshot(takeSnapshot(app.host), services => {
    services.network.update({ isOffline: true });
    services.notifier.state.update({ pending: [] });
    services.alarmScheduler.state.update({ alarms: [] });
    services.liveActivities.state.update({ activities: [] });
    services.widgetPublisher.state.update({ snapshot: null });
  });
}

/** Expects that the tables are stored and have no orphan row, and that the system shows what follows from them. */
export async function expectConsistentState(app) {
  const { storage, sync, tables } = app.store.getState();
  const reference = await launchReference(app);

  expect(storage).toMatchObject({ status: 'ready', hasWriteError: false });
  expect(sync).toMatchObject({ isRunning: false, isDeleting: false });
  expect(getOrphanRows(tables)).toEqual([]);
  expect(reference.store.getState().tables).toEqual(tables);
  expect(getSystemState(app)).toEqual(getSystemState(reference));
}
