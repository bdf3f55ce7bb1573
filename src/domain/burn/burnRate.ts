import { groupBy } from '../collections/groupBy';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { getLiveRows, type Table } from '../tables/tables';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { BurnSample } from './burnSampleSchema';

export type BurnPoint = Pick<BurnSample, 'at' | 'pct'>;

/** A sample replaces one that is at most this much older. */
export const SAMPLE_MERGE_INTERVAL_MS = MINUTE_MS;
const LIVE_RATE_SPAN_MS = HOUR_MS;

/** Returns the newest run of `samples` with no fall in percent, oldest first. */
export function extractSeries(samples: readonly BurnPoint[]): BurnPoint[] {
  const newestFirst = [...samples].sort((a, b) => b.at - a.at || b.pct - a.pct);
  const series = newestFirst.slice(0, 1);
  for (const sample of newestFirst.slice(1)) {
    const nextSample = series[series.length - 1];
    // Two devices can each store a sample within one interval.
    if (nextSample.at - sample.at <= SAMPLE_MERGE_INTERVAL_MS) {
      continue;
    }
    if (sample.pct > nextSample.pct) {
      break;
    }
    series.push(sample);
  }
  return series.reverse();
}

const getSeriesByWindow = memoizeByIdentity(
  (burnSamples: Table<BurnSample>): Map<string, BurnPoint[]> =>
    new Map(
      groupBy(getLiveRows(burnSamples), sample => sample.windowId).map(
        ([windowId, samples]) => [windowId, extractSeries(samples)],
      ),
    ),
);

/** Returns the current series of the window `windowId`, oldest first. */
export function getWindowSeries(
  burnSamples: Table<BurnSample>,
  windowId: string,
): readonly BurnPoint[] {
  return getSeriesByWindow(burnSamples).get(windowId) ?? [];
}

function getRateBetween(older: BurnPoint, newer: BurnPoint): number {
  return ((newer.pct - older.pct) * HOUR_MS) / (newer.at - older.at);
}

/**
 * Returns percent per hour over the 60 minutes up to the newest sample, or else over
 * the last two samples. It is null if `series` has fewer than two.
 */
export function getLiveRate(series: readonly BurnPoint[]): number | null {
  if (series.length < 2) {
    return null;
  }
  const newest = series[series.length - 1];
  const oldestIndex = series.findIndex(
    sample => newest.at - sample.at <= LIVE_RATE_SPAN_MS,
  );
  return getRateBetween(
    series[Math.min(oldestIndex, series.length - 2)],
    newest,
  );
}

/** Returns percent per hour over all of `series` up to the limit, or null if that is under two samples. */
export function getFinalRate(series: readonly BurnPoint[]): number | null {
  const limitIndex = series.findIndex(sample => sample.pct === 100);
  const lastIndex = limitIndex === -1 ? series.length - 1 : limitIndex;
  return lastIndex < 1 ? null : getRateBetween(series[0], series[lastIndex]);
}
