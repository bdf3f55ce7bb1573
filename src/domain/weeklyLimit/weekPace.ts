import { DAY_MS, WEEK_MS } from '../time/durations';
import { getWallTime } from '../time/wallClock';

export type WeekPace = {
  /** The percent that an even pace would have used by now. */
  elapsedPct: number;
  /** The percent that each remaining day can use. Null on the last day, which can use all that is left. */
  dailyPct: number | null;
};

export type PaceOptions = { isPaceOnWorkdays: boolean; timeZone: string };

const FIRST_MONDAY = Date.UTC(1970, 0, 5);
const WORKWEEK_MS = 5 * DAY_MS;

/** Returns the time on local Mondays to Fridays from the epoch to `instant`. */
function getWorkdayTime(instant: number, timeZone: string): number {
  const elapsedMs = getWallTime(instant, timeZone) - FIRST_MONDAY;
  return (
    Math.floor(elapsedMs / WEEK_MS) * WORKWEEK_MS +
    Math.min(elapsedMs % WEEK_MS, WORKWEEK_MS)
  );
}

/** Returns the pace of a week that has used `pct` and ends at `resetsAt`. */
export function getWeekPace(
  { pct, resetsAt }: { pct: number; resetsAt: number },
  now: number,
  { isPaceOnWorkdays, timeZone }: PaceOptions,
): WeekPace {
  const totalMs = isPaceOnWorkdays ? WORKWEEK_MS : WEEK_MS;
  const remainingMs = Math.min(
    totalMs,
    isPaceOnWorkdays
      ? getWorkdayTime(resetsAt, timeZone) - getWorkdayTime(now, timeZone)
      : resetsAt - now,
  );
  return {
    elapsedPct: (100 * (totalMs - remainingMs)) / totalMs,
    dailyPct:
      remainingMs > DAY_MS ? ((100 - pct) * DAY_MS) / remainingMs : null,
  };
}
