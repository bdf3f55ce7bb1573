import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { WINDOW_DURATION_MS } from '../usageWindow/windowState';
import { compareByPct, isInPeriod } from './limitReadings';
import type {
  LimitKind,
  ReadingSource,
  TranscriptReading,
} from './transcriptTypes';
import type { UsageHistory } from './usageHistory';
import type { UsageTimeline } from './usageTimeline';

const ESTIMATE_STEP_MS = 10 * MINUTE_MS;

/** Some limit messages give only the hour of the reset. */
const SAME_PERIOD_TOLERANCE_MS = HOUR_MS;

const TRUST_BY_SOURCE: Record<ReadingSource, number> = {
  statusLine: 2,
  codex: 2,
  limitRow: 1,
};

export type ReportedPct = { pct: number; readAt: number };

export type DetectedLimit = {
  resetsAt: number;
  /** The source of `resetsAt`. */
  source: ReadingSource;
  readAt: number;
  /** The highest percent that any source reported for this period. */
  reported: ReportedPct | null;
};

export type DetectedWindow = {
  start: number;
  end: number;
  /** The source of `end`. */
  source: ReadingSource | 'estimate';
  /** The time of the reading or, for an estimate, of the window's first response. */
  readAt: number;
  reported: ReportedPct | null;
};

function getReadings(
  history: UsageHistory,
  kind: LimitKind,
): TranscriptReading[] {
  return [...history.readings.values()].filter(
    reading => reading.kind === kind,
  );
}

function compareByTrust(a: TranscriptReading, b: TranscriptReading): number {
  return (
    TRUST_BY_SOURCE[b.source] - TRUST_BY_SOURCE[a.source] || b.readAt - a.readAt
  );
}

/** Returns the period of `kind` that runs at `now` according to the most trusted reading, or null. */
export function detectLimit(
  history: UsageHistory,
  kind: LimitKind,
  now: number,
): DetectedLimit | null {
  const readings = getReadings(history, kind).sort(compareByTrust);
  const getPeriodReadings = ({ resetsAt }: TranscriptReading) =>
    readings.filter(
      other => Math.abs(other.resetsAt - resetsAt) <= SAME_PERIOD_TOLERANCE_MS,
    );
  // A reading is overruled by a better one of its period, even by one whose reset has passed.
  const bestReading = readings.find(
    reading =>
      isInPeriod(reading, now) && getPeriodReadings(reading)[0] === reading,
  );
  if (bestReading === undefined) {
    return null;
  }
  const [highest] = getPeriodReadings(bestReading).sort(compareByPct);
  return {
    resetsAt: bestReading.resetsAt,
    source: bestReading.source,
    readAt: bestReading.readAt,
    reported:
      highest.pct === null
        ? null
        : { pct: highest.pct, readAt: highest.readAt },
  };
}

/** Returns the window that runs at `now`, from the most trusted source, or null. */
export function detectWindow(
  history: UsageHistory,
  now: number,
): DetectedWindow | null {
  const limit = detectLimit(history, 'session', now);
  if (limit !== null) {
    const { resetsAt: end, ...details } = limit;
    return { start: end - WINDOW_DURATION_MS, end, ...details };
  }
  return hasOnlyWeeklyLimit(history) ? null : estimateWindow(history, now);
}

/** Codex reports all of a plan's limits at once, so its newest report shows whether there is a window. */
function hasOnlyWeeklyLimit(history: UsageHistory): boolean {
  const [newestReading] = [...history.readings.values()]
    .filter(({ source }) => source === 'codex')
    .sort(compareByTrust);
  return newestReading?.kind === 'weekly' && newestReading.isOnlyLimit;
}

/** Lays windows over the responses since the last known reset, and returns the one that contains `now`. */
function estimateWindow(
  history: UsageHistory,
  now: number,
): DetectedWindow | null {
  let end = getReadings(history, 'session')
    .filter(({ resetsAt }) => resetsAt <= now)
    .reduce((latest, { resetsAt }) => Math.max(latest, resetsAt), 0);
  while (true) {
    const readAt = history.ledger.timeline.findFirstTime(end);
    if (readAt === null || readAt > now) {
      return null;
    }
    const start = Math.floor(readAt / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
    end = start + WINDOW_DURATION_MS;
    if (end > now) {
      return { start, end, source: 'estimate', readAt, reported: null };
    }
  }
}

/**
 * Returns true if no row at or before `unreadUntil` can change the window at `now`.
 * That holds once a reset or five idle hours separate those rows from the present.
 */
export function isWindowSettled(
  history: UsageHistory,
  unreadUntil: number,
  now: number,
): boolean {
  const hasLaterWindow = getReadings(history, 'session').some(
    reading =>
      reading.resetsAt - WINDOW_DURATION_MS > unreadUntil &&
      (reading.resetsAt <= now || isInPeriod(reading, now)),
  );
  return (
    hasLaterWindow || hasIdleGap(history.ledger.timeline, unreadUntil, now)
  );
}

/** Returns true if five hours between `from` and `to` pass without a response. */
function hasIdleGap(
  timeline: UsageTimeline,
  from: number,
  to: number,
): boolean {
  let gapStart = from;
  while (gapStart + WINDOW_DURATION_MS <= to) {
    const responses = timeline.getResponses(
      gapStart + 1,
      gapStart + WINDOW_DURATION_MS - 1,
    );
    if (responses.length === 0) {
      return true;
    }
    gapStart = responses.reduce((last, { time }) => Math.max(last, time), 0);
  }
  return false;
}
