import type { AlertState, ScheduledAlert } from './alertTypes';
import { buildWindowAlerts } from './windowAlerts';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING_ALERT_COUNT = 60;

/** Returns every alert that should be pending at `now`. */
export function buildAlertSchedule(
  state: AlertState,
  now: number,
): ScheduledAlert[] {
  return state.accounts
    .flatMap(account => buildWindowAlerts(state, account))
    .filter(alert => alert.fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MAX_PENDING_ALERT_COUNT);
}
