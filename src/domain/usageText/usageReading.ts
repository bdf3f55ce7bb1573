import { MINUTE_MS } from '../time/durations';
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
