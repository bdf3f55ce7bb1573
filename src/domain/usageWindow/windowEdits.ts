import { recordBurnSample } from '../burn/recordBurnSample';
import {
  deleteRow,
  insertRow,
  updateRow,
  type Edit,
  type EditContext,
} from '../tables/edits';
import type { Tables } from '../tables/tables';
import { findAdjacentOccurrences, type TimeOfDay } from '../time/timeOfDay';
import type { UsageWindow } from './usageWindowSchema';
import {
  getAccountWindows,
  getRunningWindow,
  isStaleWindow,
  WINDOW_DURATION_MS,
} from './windowState';

export type StartTimeError = 'start_in_future' | 'start_too_early';

export type StartWindowResult =
  | { ok: true; edits: Edit[]; end: number }
  | { ok: false; error: StartTimeError }
  | { ok: false; error: 'already_running'; runningWindow: UsageWindow };

/**
 * Returns the start that a picked `time` means: its last occurrence, so 22:00 picked
 * at 01:00 is yesterday. A time shortly after `now` gives that future, invalid instant.
 */
export function resolveStartTime(
  time: TimeOfDay,
  now: number,
  timeZone: string,
): number {
  const { previous, next } = findAdjacentOccurrences(time, now, timeZone);
  return now - previous <= WINDOW_DURATION_MS || next - now > WINDOW_DURATION_MS
    ? previous
    : next;
}

export function validateStartTime(
  start: number,
  now: number,
): StartTimeError | null {
  if (start > now) {
    return 'start_in_future';
  }
  return now - start > WINDOW_DURATION_MS ? 'start_too_early' : null;
}

export function startWindow(
  tables: Tables,
  accountId: string,
  start: number,
  { now, createId }: EditContext,
): StartWindowResult {
  const runningWindow = getRunningWindow(tables.usageWindows, accountId, now);
  if (runningWindow !== null) {
    return { ok: false, error: 'already_running', runningWindow };
  }
  const error = validateStartTime(start, now);
  if (error !== null) {
    return { ok: false, error };
  }
  const id = createId();
  const end = start + WINDOW_DURATION_MS;
  const edits = [
    ...trimOverlappingWindows(tables, { id, accountId, start }),
    insertRow('usageWindows', id, {
      accountId,
      start,
      end,
      source: 'manual',
      endBasis: 'start',
      endSetAt: now,
      sessionPct: null,
      pctSource: null,
      pctReadAt: null,
    }),
  ];
  return { ok: true, edits, end };
}

export type EndTimeError = 'end_in_past' | 'end_too_late';

export function validateEndTime(end: number, now: number): EndTimeError | null {
  if (end <= now) {
    return 'end_in_past';
  }
  return end - now > WINDOW_DURATION_MS ? 'end_too_late' : null;
}

/** Moves `usageWindow` so that it ends at `end`. It keeps its id. */
export function setWindowEnd(
  tables: Tables,
  usageWindow: UsageWindow,
  end: number,
  now: number,
): Edit[] {
  const start = end - WINDOW_DURATION_MS;
  return [
    ...trimOverlappingWindows(tables, { ...usageWindow, start }),
    updateRow('usageWindows', usageWindow.id, {
      start,
      end,
      source: 'manual',
      endBasis: 'exact',
      endSetAt: now,
    }),
  ];
}

/** Sets the percent of `usageWindow` to a typed value, which is also a sample; null makes it unknown. */
export function setWindowPct(
  tables: Tables,
  usageWindow: UsageWindow,
  pct: number | null,
  context: EditContext,
): Edit[] {
  const { id } = usageWindow;
  const update = updateRow('usageWindows', id, {
    sessionPct: pct,
    pctSource: pct === null ? null : 'manual',
    pctReadAt: pct === null ? null : context.now,
    isPctEstimated: false,
  });
  return pct === null || isStaleWindow(usageWindow, context.now)
    ? [update]
    : [update, ...recordBurnSample(tables, id, pct, context)];
}

/** Ends the account's other windows at `start`, and deletes those that begin at or after it. */
export function trimOverlappingWindows(
  tables: Tables,
  { id, accountId, start }: Pick<UsageWindow, 'id' | 'accountId' | 'start'>,
): Edit[] {
  return getAccountWindows(tables.usageWindows, accountId)
    .filter(other => other.id !== id && other.end > start)
    .map(other =>
      other.start < start
        ? updateRow('usageWindows', other.id, { end: start })
        : deleteRow('usageWindows', other.id),
    );
}
