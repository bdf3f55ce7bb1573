import { upsertRow, type Edit } from '../tables/edits';
import { getLiveRow, type Tables } from '../tables/tables';
import { DAY_MS } from '../time/durations';
import {
  findAdjacentOccurrences,
  getOccurrences,
  type TimeOfDay,
} from '../time/timeOfDay';
import { getWallDate, getWeekday } from '../time/wallClock';
import {
  getRunningWindow,
  WINDOW_DURATION_MS,
} from '../usageWindow/windowState';
import { isWeekExhausted } from '../weeklyLimit/weekStatus';
import type { ResetPlan } from './resetPlanSchema';

export type PlanChoice = TimeOfDay & Pick<ResetPlan, 'weekdays'>;
export type PlanSchedule = PlanChoice & Pick<ResetPlan, 'onceAt'>;
export type PlanReminder = { remindAt: number; resetsAt: number };

/** How far ahead reminders are scheduled. Each launch extends them. */
const HORIZON_DAY_COUNT = 15;

/** Fixes a choice without weekdays to the next reset whose reminder is still ahead. */
export function createPlanSchedule(
  choice: PlanChoice,
  now: number,
  timeZone: string,
): PlanSchedule {
  const onceAt =
    choice.weekdays.length === 0
      ? findAdjacentOccurrences(choice, now + WINDOW_DURATION_MS, timeZone).next
      : null;
  return { ...choice, onceAt };
}

function getPlannedResets(
  schedule: PlanSchedule,
  now: number,
  timeZone: string,
): number[] {
  if (schedule.onceAt !== null) {
    return [schedule.onceAt];
  }
  const today = getWallDate(now, timeZone);
  return Array.from(
    { length: HORIZON_DAY_COUNT },
    (_item, dayOffset) => today + dayOffset * DAY_MS,
  )
    .filter(wallDate => schedule.weekdays.includes(getWeekday(wallDate)))
    .map(wallDate => getOccurrences(schedule, wallDate, timeZone)[0]);
}

/** Returns the reminders of `schedule` after `now`, in order. */
export function getPlanReminders(
  schedule: PlanSchedule,
  now: number,
  timeZone: string,
): PlanReminder[] {
  return getPlannedResets(schedule, now, timeZone)
    .map(resetsAt => ({ remindAt: resetsAt - WINDOW_DURATION_MS, resetsAt }))
    .filter(({ remindAt }) => remindAt > now);
}

/** Returns true if a message at `instant` would start a window: none runs, and the week is not used up. */
export function canStartWindow(
  tables: Tables,
  accountId: string,
  instant: number,
): boolean {
  return (
    getRunningWindow(tables.usageWindows, accountId, instant) === null &&
    !isWeekExhausted(getLiveRow(tables.weeklyLimits, accountId), instant)
  );
}

/** Returns the account's reminders that will fire, in order. */
export function getAccountReminders(
  tables: Tables,
  accountId: string,
  now: number,
  timeZone: string,
): PlanReminder[] {
  const plan = getLiveRow(tables.resetPlans, accountId);
  return (plan === null ? [] : getPlanReminders(plan, now, timeZone)).filter(
    ({ remindAt }) => canStartWindow(tables, accountId, remindAt),
  );
}

export function setResetPlan(
  tables: Tables,
  accountId: string,
  schedule: PlanSchedule,
): Edit[] {
  return upsertRow(tables, 'resetPlans', accountId, { accountId, ...schedule });
}
