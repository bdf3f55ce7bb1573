import { WEEK_MS } from '../time/durations';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';
import type { WeeklyLimit } from './weeklyLimitSchema';

export type WeekStatus = {
  pct: number | null;
  resetsAt: number | null;
  /** True once the stored reset has passed and `resetsAt` is extrapolated from it. */
  isResetEstimated: boolean;
};

/** Returns the week at `now`. At the reset the percent becomes unknown and the reset advances by whole weeks. */
export function getWeekStatus(
  { pct, resetsAt, readAt }: WeeklyLimit,
  now: number,
): WeekStatus {
  if (resetsAt === null) {
    // The reset is unknown, but it has passed a week after the reading.
    return {
      pct: now - readAt < WEEK_MS ? pct : null,
      resetsAt,
      isResetEstimated: false,
    };
  }
  if (now < resetsAt) {
    return { pct, resetsAt, isResetEstimated: false };
  }
  const weekCount = Math.floor((now - resetsAt) / WEEK_MS) + 1;
  return {
    pct: null,
    resetsAt: resetsAt + weekCount * WEEK_MS,
    isResetEstimated: true,
  };
}

/** Returns true if the weekly limit is used up at `now`. */
export function isWeekExhausted(
  weeklyLimit: WeeklyLimit | null,
  now: number,
): boolean {
  return weeklyLimit !== null && getWeekStatus(weeklyLimit, now).pct === 100;
}

/** Returns true if the last paste had no session row, and no window ran in the week before it or since. */
export function isWeeklyOnlyPlan(
  weeklyLimit: WeeklyLimit | null,
  latestWindow: UsageWindow | null,
): boolean {
  return (
    weeklyLimit?.isWeeklyOnly === true &&
    (latestWindow === null || latestWindow.end < weeklyLimit.readAt - WEEK_MS)
  );
}
