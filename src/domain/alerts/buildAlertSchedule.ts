import type { AlertState, ScheduledAlert } from './alertTypes';
import { buildBurnAlerts } from './burnAlerts';
import { buildFocusAlerts } from './focusAlerts';
import { buildPlanAlerts } from './planAlerts';
import { buildWeeklyAlerts } from './weeklyAlerts';
import { buildWindowAlerts } from './windowAlerts';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_ALERT_COUNT = 60;

/** Returns every alert that should be pending at `now`. */
export function buildAlertSchedule(
  state: AlertState,
  now: number,
): ScheduledAlert[] {
  const limitAlerts = state.accounts.flatMap(account => [
    ...buildWindowAlerts(state, account),
    ...buildWeeklyAlerts(state, account, now),
    ...buildBurnAlerts(state, account),
  ]);
  const planAlerts = state.accounts.flatMap(account =>
    buildPlanAlerts(state, account, now),
  );
  return [limitAlerts, buildFocusAlerts(state, now), planAlerts]
    .flatMap(alerts =>
      alerts
        .filter(alert => alert.fireAt > now)
        .sort((a, b) => a.fireAt - b.fireAt),
    )
    .slice(0, MAX_PENDING_ALERT_COUNT);
}
