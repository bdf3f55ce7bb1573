import { compareStrings } from '../collections/compare';
import type { ModelUsage } from '../cost/modelUsageSchema';
import { getLiveRows, type Table } from '../tables/tables';
import { WEEK_MS } from '../time/durations';
import type { WeeklyLimit } from './weeklyLimitSchema';
import { getWeekStatus } from './weekStatus';

export type ModelPercent = ModelUsage & { pct: number };

/** Returns the earliest instant whose readings belong to the limit week that runs at `now`. */
export function getLimitWeekStart(
  weeklyLimit: WeeklyLimit | null,
  now: number,
): number {
  const resetsAt = weeklyLimit && getWeekStatus(weeklyLimit, now).resetsAt;
  if (weeklyLimit === null || resetsAt === null) {
    return now - WEEK_MS;
  }
  // A rounded reset can be more than a week after the reading that gave it.
  return resetsAt === weeklyLimit.resetsAt && weeklyLimit.pct !== null
    ? Math.min(resetsAt - WEEK_MS, weeklyLimit.readAt)
    : resetsAt - WEEK_MS;
}

/** Returns the newest percent of each of the account's models, by model name. */
export function getLatestModelPercents(
  modelUsage: Table<ModelUsage>,
  accountId: string,
): ModelPercent[] {
  const rows = getLiveRows(modelUsage)
    .filter(
      (row): row is ModelPercent =>
        row.accountId === accountId && row.pct !== null,
    )
    .sort((a, b) => a.readAt - b.readAt);
  const latestByModel = new Map(rows.map(row => [row.model, row]));
  return [...latestByModel.values()].sort((a, b) =>
    compareStrings(a.model, b.model),
  );
}
