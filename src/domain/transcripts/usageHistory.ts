import { DAY_MS } from '../time/durations';
import { recordReading, type ReadingsByPeriod } from './limitReadings';
import { createResponseLedger, type ResponseLedger } from './responseLedger';
import {
  addToTotals,
  listWeeklyTotals,
  type TotalsByModel,
  type WeeklyModelTotals,
} from './tokenTotals';
import type { ResponseRow } from './transcriptTypes';
import { getBucketStart, type BucketTotals } from './usageTimeline';

/** Longer than the 30 days for which Claude Code keeps transcripts. */
const RESPONSE_RETENTION_MS = 35 * DAY_MS;

/** The totals of all responses before `end`, whose rows are no longer held. */
export type UsageArchive = { end: number; weeklyTotals: WeeklyModelTotals[] };

/** Everything that is known from one directory. It outlives the files. */
export type UsageHistory = {
  ledger: ResponseLedger;
  readings: ReadingsByPeriod;
  archive: UsageArchive;
};

type GetWeekStart = (time: number) => string;

export function createUsageHistory(): UsageHistory {
  return {
    ledger: createResponseLedger(),
    readings: new Map(),
    archive: { end: 0, weeklyTotals: [] },
  };
}

/** Returns the held row that has changed, or null. A row from the archived period was counted already. */
export function recordResponse(
  history: UsageHistory,
  row: ResponseRow,
): ResponseRow | null {
  return row.time >= history.archive.end ? history.ledger.addRow(row) : null;
}

function addBuckets(
  weeklyTotals: WeeklyModelTotals[],
  buckets: readonly BucketTotals[],
  getWeekStart: GetWeekStart,
): WeeklyModelTotals[] {
  const totalsByWeek = new Map<string, TotalsByModel>();
  function getWeekTotals(weekStart: string): TotalsByModel {
    const weekTotals: TotalsByModel = totalsByWeek.get(weekStart) ?? new Map();
    totalsByWeek.set(weekStart, weekTotals);
    return weekTotals;
  }
  for (const { weekStart, model, tokens, responseCount } of weeklyTotals) {
    addToTotals(getWeekTotals(weekStart), model, tokens, responseCount);
  }
  for (const { start, totalsByModel } of buckets) {
    const weekTotals = getWeekTotals(getWeekStart(start));
    totalsByModel.forEach(({ tokens, responseCount }, model) =>
      addToTotals(weekTotals, model, tokens, responseCount),
    );
  }
  return listWeeklyTotals(totalsByWeek);
}

export function getWeeklyTotals(
  { archive, ledger }: UsageHistory,
  getWeekStart: GetWeekStart,
): WeeklyModelTotals[] {
  const buckets = ledger.timeline.getBucketTotals();
  return addBuckets(archive.weeklyTotals, buckets, getWeekStart);
}

/** Folds old responses into weekly totals and drops old readings. Every file must have been read. */
export function archiveOldUsage(
  history: UsageHistory,
  now: number,
  getWeekStart: GetWeekStart,
): void {
  const buckets = history.ledger.timeline.getBucketTotals();
  // Counting from the newest response keeps a clock that is set ahead from archiving the present.
  const newestTime = Math.min(now, buckets.at(-1)?.start ?? 0);
  const end = getBucketStart(newestTime - RESPONSE_RETENTION_MS);
  const oldBuckets = buckets.filter(({ start }) => start < end);
  if (oldBuckets.length === 0) {
    return;
  }
  const { weeklyTotals } = history.archive;
  history.archive = {
    end,
    weeklyTotals: addBuckets(weeklyTotals, oldBuckets, getWeekStart),
  };
  history.ledger.removeRowsBefore(end);
  const readings = [...history.readings.values()];
  history.readings.clear();
  readings
    .filter(({ resetsAt }) => resetsAt >= end)
    .forEach(reading => recordReading(history.readings, reading));
}
