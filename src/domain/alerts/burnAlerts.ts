import type { Account } from '../accounts/accountSchema';
import { getBurnForecast } from '../burn/burnForecast';
import { getDeviceSettings } from '../settings/settings';
import { formatClockTime, formatDuration } from '../time/formatTime';
import { getLatestWindow } from '../usageWindow/windowState';
import { addAccountName } from './alertText';
import type { AlertState, ScheduledAlert } from './alertTypes';

/** Returns the alert before a predicted exhaustion, at the time that `updateBurnAlertTimes` stored. */
export function buildBurnAlerts(
  state: AlertState,
  account: Account,
): ScheduledAlert[] {
  const { tables, timeFormat, t } = state;
  const usageWindow = getLatestWindow(tables.usageWindows, account.id);
  const alertTime = getDeviceSettings(tables).burnAlertTimes.find(
    ({ windowId }) => windowId === usageWindow?.id,
  );
  if (usageWindow === null || alertTime === undefined) {
    return [];
  }
  const forecast = getBurnForecast(tables, usageWindow);
  if (forecast.kind !== 'runs_out') {
    return [];
  }
  return [
    {
      id: `${account.id}:burn`,
      fireAt: alertTime.fireAt,
      title: addAccountName(t('analytics.alert.title'), account, state),
      body: t('analytics.alert.body', {
        time: formatClockTime(forecast.exhaustsAt, timeFormat),
        duration: formatDuration(usageWindow.end - forecast.exhaustsAt, t),
      }),
      isTimeSensitive: false,
    },
  ];
}
