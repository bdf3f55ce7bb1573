import { MINUTE_MS, WEEK_MS } from '../time/durations';
import { WINDOW_DURATION_MS } from '../usageWindow/windowState';
import type {
  LimitKind,
  ReadingSource,
  StatedLimit,
  TranscriptReading,
} from './transcriptTypes';

const DURATION_MS_BY_KIND: Record<LimitKind, number> = {
  session: WINDOW_DURATION_MS,
  weekly: WEEK_MS,
};

/** The limits by Claude Code's names for them. */
export const CLAUDE_LIMIT_KINDS: ReadonlyMap<string, LimitKind> = new Map([
  ['five_hour', 'session'],
  ['seven_day', 'weekly'],
]);

/** Resets jitter by seconds between readings, and messages round them. */
const RESET_TOLERANCE_MS = 10 * MINUTE_MS;

/** The highest reading of each period and source, by `getPeriodKey`. */
export type ReadingsByPeriod = Map<string, TranscriptReading>;

/** Returns true if `time` lies in the period that ends at `resetsAt`. */
export function isInPeriod(
  { kind, resetsAt }: Pick<TranscriptReading, 'kind' | 'resetsAt'>,
  time: number,
): boolean {
  return (
    time < resetsAt &&
    resetsAt - time <= DURATION_MS_BY_KIND[kind] + RESET_TOLERANCE_MS
  );
}

/** Returns a reading for each of `limits` that has a reset. Percents are capped at 100. */
export function createReadings(
  limits: StatedLimit[],
  source: ReadingSource,
  readAt: number,
): TranscriptReading[] {
  return limits.flatMap(({ kind, pct, resetsAt }) => {
    // A file's time says little about the report in it, but a row's own time
    // exposes a message whose reset was resolved to the wrong day.
    const isPlausible =
      resetsAt !== null &&
      (source === 'statusLine' || isInPeriod({ kind, resetsAt }, readAt));
    if (!isPlausible) {
      return [];
    }
    return {
      kind,
      source,
      resetsAt,
      pct: pct === null ? null : Math.min(pct, 100),
      readAt,
      isOnlyLimit: limits.length === 1,
    };
  });
}

function getPeriodKey({ kind, source, resetsAt }: TranscriptReading): string {
  return `${kind}/${source}/${Math.round(resetsAt / RESET_TOLERANCE_MS)}`;
}

/** Sorts readings of one period, best first. Usage only rises in a period, so a lower percent is an older one. */
export function compareByPct(
  a: TranscriptReading,
  b: TranscriptReading,
): number {
  return (b.pct ?? -1) - (a.pct ?? -1) || b.readAt - a.readAt;
}

/** Stores `reading` unless its period has a better one. Returns true if it was stored. */
export function recordReading(
  readings: ReadingsByPeriod,
  reading: TranscriptReading,
): boolean {
  const key = getPeriodKey(reading);
  const storedReading = readings.get(key);
  if (storedReading !== undefined) {
    // An idle terminal repeats its last value, which is then no newer than before.
    const isRepeat =
      reading.source === 'statusLine' && reading.pct === storedReading.pct;
    if (isRepeat || compareByPct(reading, storedReading) >= 0) {
      return false;
    }
  }
  readings.set(key, reading);
  return true;
}
