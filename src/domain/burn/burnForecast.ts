import type { Tables } from '../tables/tables';
import { HOUR_MS } from '../time/durations';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';
import { getAccountWindows } from '../usageWindow/windowState';
import {
  getFinalRate,
  getLiveRate,
  getWindowSeries,
  type BurnPoint,
} from './burnRate';

const RECENT_RATE_WEIGHT = 0.7;

export type BurnTables = Pick<Tables, 'usageWindows' | 'burnSamples'>;

export type BurnPrediction = {
  kind: 'runs_out' | 'lasts';
  /** The measured percent per hour, which is the one to display. */
  liveRate: number;
  calibratedRate: number;
  pastWindowCount: number;
  exhaustsAt: number;
  /** Where the projection ends: at 100%, or at the reset if that comes first. */
  projectionEnd: BurnPoint;
};

export type BurnForecast =
  | { kind: 'not_enough_data' }
  | { kind: 'not_burning' }
  | { kind: 'limit_reached'; finalRate: number | null }
  | BurnPrediction;

/** Returns the weighted average of `rates`, which are oldest first and not empty. */
export function calibrateRate(rates: readonly number[]): number {
  return rates.reduce(
    (average, rate) =>
      RECENT_RATE_WEIGHT * rate + (1 - RECENT_RATE_WEIGHT) * average,
  );
}

/** Returns the final rates of the account's windows before `usageWindow`, oldest first, without zeros. */
function getPastRates(
  { usageWindows, burnSamples }: BurnTables,
  usageWindow: UsageWindow,
): number[] {
  return getAccountWindows(usageWindows, usageWindow.accountId)
    .filter(other => other.end < usageWindow.end)
    .sort((a, b) => a.end - b.end)
    .map(
      other =>
        other.finalRate ??
        getFinalRate(getWindowSeries(burnSamples, other.id)) ??
        0,
    )
    .filter(rate => rate > 0);
}

/** Predicts from the time of the newest sample in `series`, so the result does not depend on the clock. */
export function forecastBurn(
  series: readonly BurnPoint[],
  pastRates: readonly number[],
  { end, sessionPct }: Pick<UsageWindow, 'end' | 'sessionPct'>,
): BurnForecast {
  if (sessionPct === 100 || series.at(-1)?.pct === 100) {
    return { kind: 'limit_reached', finalRate: getFinalRate(series) };
  }
  const liveRate = getLiveRate(series);
  if (liveRate === null) {
    return { kind: 'not_enough_data' };
  }
  if (liveRate === 0) {
    return { kind: 'not_burning' };
  }
  const { at, pct } = series[series.length - 1];
  const calibratedRate = calibrateRate([...pastRates, liveRate]);
  const exhaustsAt = at + Math.round(((100 - pct) / calibratedRate) * HOUR_MS);
  const isBeforeReset = exhaustsAt < end;
  return {
    kind: isBeforeReset ? 'runs_out' : 'lasts',
    liveRate,
    calibratedRate,
    pastWindowCount: pastRates.length,
    exhaustsAt,
    projectionEnd: isBeforeReset
      ? { at: exhaustsAt, pct: 100 }
      : { at: end, pct: pct + (calibratedRate * (end - at)) / HOUR_MS },
  };
}

export function getBurnForecast(
  tables: BurnTables,
  usageWindow: UsageWindow,
): BurnForecast {
  return forecastBurn(
    getWindowSeries(tables.burnSamples, usageWindow.id),
    getPastRates(tables, usageWindow),
    usageWindow,
  );
}
