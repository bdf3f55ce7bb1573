import { getAccounts } from '../domain/accounts/accounts';
import type { ScheduledAlert } from '../domain/alerts/alertTypes';
import { buildAlertSchedule } from '../domain/alerts/buildAlertSchedule';
import { t } from '../i18n/i18n';
import { createAlertReconciler } from '../notifications/createAlertReconciler';
import { createSerialRunner } from '../services/createSerialRunner';
import type { CompanionContext } from './CompanionServices';
import type { TableStore } from './openStorage';

export type AlertUpdater = { update(): void; isDenied(): boolean };

/** Keeps the Mac's notifications equal to the schedule of `usage`, and asks for permission at the first alert. */
export function createAlertUpdater(
  { clock, logger, notifier, requestUpdate }: CompanionContext,
  usage: TableStore,
  isPro: () => boolean,
): AlertUpdater {
  const reconcileAlerts = createAlertReconciler(notifier, logger);
  let isDenied = false;

  function buildSchedule(): ScheduledAlert[] {
    const tables = usage.getTables();
    const accounts = isPro() ? getAccounts(tables.accounts) : [];
    return buildAlertSchedule(
      { tables, accounts, timeFormat: clock.getTimeFormat(), t },
      clock.getNow(),
    );
  }

  const updateAlerts = createSerialRunner(async () => {
    const permission = await (buildSchedule().length > 0
      ? notifier.requestPermission()
      : notifier.getPermission());
    if (isDenied !== (permission === 'denied')) {
      isDenied = !isDenied;
      requestUpdate();
    }
    await reconcileAlerts(
      permission === 'granted' ? buildSchedule() : [],
      clock.getNow(),
    );
  });

  return {
    update: () => {
      updateAlerts().catch(error =>
        logger.logError('Updating the alerts failed', error),
      );
    },
    isDenied: () => isDenied,
  };
}
