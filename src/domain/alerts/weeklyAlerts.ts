import type { Account } from '../accounts/accountSchema';
import { canStartWindow } from '../resetPlan/resetPlans';
import { getDeviceSettings } from '../settings/settings';
import { getLiveRow } from '../tables/tables';
import { getWeekStatus } from '../weeklyLimit/weekStatus';
import { addAccountName, addQueuedCount } from './alertText';
import type { AlertState, ScheduledAlert } from './alertTypes';

/** Returns the alert for the account's next weekly reset. */
export function buildWeeklyAlerts(
  state: AlertState,
  account: Account,
  now: number,
): ScheduledAlert[] {
  const { tables, t } = state;
  const weeklyLimit = getLiveRow(tables.weeklyLimits, account.id);
  if (weeklyLimit === null || !getDeviceSettings(tables).weeklyAlert) {
    return [];
  }
  const { pct, resetsAt, isResetEstimated } = getWeekStatus(weeklyLimit, now);
  if (resetsAt === null) {
    return [];
  }
  const isUnblocking = pct === 100;
  const body =
    isResetEstimated || weeklyLimit.isResetApproximate
      ? t('alerts.weekly.estimatedBody')
      : t('alerts.weekly.body');
  return [
    {
      // Each week has its own id, so that the next alert never replaces one that is due.
      id: `${account.id}:weekly:${resetsAt}`,
      fireAt: resetsAt,
      title: addAccountName(t('alerts.weekly.title'), account, state),
      body: isUnblocking ? addQueuedCount(body, state) : body,
      isTimeSensitive: isUnblocking,
      hasStartAction:
        isUnblocking && canStartWindow(tables, account.id, resetsAt),
    },
  ];
}
