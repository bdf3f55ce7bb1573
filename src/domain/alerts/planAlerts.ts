import type { Account } from '../accounts/accountSchema';
import { getAccountReminders } from '../resetPlan/resetPlans';
import { formatClockTime } from '../time/formatTime';
import { addAccountName } from './alertText';
import type { AlertState, ScheduledAlert } from './alertTypes';

/** Returns the reminders to send a first message, from the account's reset plan. */
export function buildPlanAlerts(
  state: AlertState,
  account: Account,
  now: number,
): ScheduledAlert[] {
  const { tables, timeFormat, t } = state;
  return getAccountReminders(tables, account.id, now, timeFormat.timeZone).map(
    ({ remindAt, resetsAt }) => ({
      id: `${account.id}:plan:${remindAt}`,
      fireAt: remindAt,
      title: addAccountName(t('alerts.plan.title'), account, state),
      body: t('alerts.plan.body', {
        time: formatClockTime(resetsAt, timeFormat),
      }),
      isTimeSensitive: true,
      hasStartAction: true,
    }),
  );
}
