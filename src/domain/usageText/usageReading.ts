import { MINUTE_MS } from '../time/durations';
import type { Source } from '../usageWindow/usageWindowSchema';
import { WINDOW_DURATION_MS } from '../usageWindow/windowState';

export type LimitReading = {
  /** Percent used, or null if none was given. */
  pct: number | null;
  resetsAt: number | null;
  /** Set if the reset was given only in whole hours or days: the length of that unit. */
  resetToleranceMs?: number;
  /** True if the text says that the limit starts with the next message. */
  isIdle?: boolean;
  /** True if `pct` is scaled from token cost instead of reported. */
  isPctEstimated?: boolean;
  /** True if `resetsAt` is inferred from transcript times instead of reported. */
  isResetEstimated?: boolean;
};

export type ModelReading = { model: string; pct: number };

/** The limits of one account at one moment. A limit that was not read is null. */
export type UsageReading = {
  session: LimitReading | null;
  weekly: LimitReading | null;
  models: ModelReading[];
};

/** Whose limits were read, from where and when. */
export type ReadingOrigin = {
  accountId: string;
  source: Source;
  readAt: number;
};

/** Assistants round the printed reset, so it can be slightly more than 5 hours ahead. */
export const MAX_SESSION_LEAD_MS = WINDOW_DURATION_MS + 10 * MINUTE_MS;

/** Returns true if a window that runs at `now` cannot end at the session's reset. */
export function isSessionStale(
  session: LimitReading | null,
  now: number,
): boolean {
  const resetsAt = session?.resetsAt ?? null;
  return (
    resetsAt !== null &&
    (resetsAt <= now || resetsAt - now > MAX_SESSION_LEAD_MS)
  );
}

/** Returns true if `session` gives no sign of a running window: no reset and no usage. */
export function isSessionUnused({ pct, resetsAt }: LimitReading): boolean {
  return resetsAt === null && (pct === null || pct === 0);
}

/** Returns true if the reset of `reading` is approximate and agrees with `instant`. */
export function isWithinTolerance(
  { resetsAt, resetToleranceMs }: LimitReading,
  instant: number,
): boolean {
  return (
    resetsAt !== null &&
    resetToleranceMs !== undefined &&
    Math.abs(resetsAt - instant) <= resetToleranceMs
  );
}
