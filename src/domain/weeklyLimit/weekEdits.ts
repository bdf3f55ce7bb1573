import { deleteRow, upsertRow, type Edit } from '../tables/edits';
import type { RowFields } from '../tables/rowSchema';
import { getLiveRow, getLiveRows, type Tables } from '../tables/tables';
import { DAY_MS, HOUR_MS, WEEK_MS } from '../time/durations';
import {
  isWithinTolerance,
  type LimitReading,
  type ReadingOrigin,
} from '../usageText/usageReading';
import { getLimitWeekStart } from './modelPercents';
import type { WeeklyLimit } from './weeklyLimitSchema';
import { getWeekStatus } from './weekStatus';

/** The week can be an hour longer when DST ends. */
const MAX_WEEK_LEAD_MS = WEEK_MS + HOUR_MS;

export type WeekResetError = 'reset_in_past' | 'reset_too_late';

export function validateWeekReset(
  resetsAt: number,
  now: number,
): WeekResetError | null {
  if (resetsAt <= now) {
    return 'reset_in_past';
  }
  return resetsAt - now > MAX_WEEK_LEAD_MS ? 'reset_too_late' : null;
}

/** Returns the account's stored week, rolled over to `readAt`, or an empty one. */
function getCurrentFields(
  tables: Tables,
  { accountId, source, readAt }: ReadingOrigin,
): RowFields<WeeklyLimit> {
  const stored = getLiveRow(tables.weeklyLimits, accountId);
  const status = stored && getWeekStatus(stored, readAt);
  return {
    accountId,
    pct: status?.pct ?? null,
    resetsAt: status?.resetsAt ?? null,
    isResetApproximate: Boolean(
      stored?.isResetApproximate || status?.isResetEstimated,
    ),
    isWeeklyOnly: stored?.isWeeklyOnly ?? false,
    source: stored?.source ?? source,
    readAt: stored?.readAt ?? readAt,
  };
}

/** Stores `weekly` as the account's week. What it lacks is kept from the same week's last reading. */
export function applyWeeklyReading(
  tables: Tables,
  weekly: LimitReading,
  origin: ReadingOrigin,
  isWeeklyOnly: boolean,
): Edit[] {
  const { accountId, source, readAt } = origin;
  const current = getCurrentFields(tables, origin);
  // A reading from another device can arrive after a newer one.
  if (source === 'desktop' && current.readAt > readAt) {
    return [];
  }
  const fields = { ...current, isWeeklyOnly };
  const isResetKept =
    current.resetsAt !== null &&
    !current.isResetApproximate &&
    isWithinTolerance(weekly, current.resetsAt);
  if (weekly.resetsAt !== null && !isResetKept) {
    const shiftMs = Math.abs(
      weekly.resetsAt - (current.resetsAt ?? weekly.resetsAt),
    );
    fields.pct = shiftMs > DAY_MS ? null : current.pct;
    fields.resetsAt = weekly.resetsAt;
    fields.isResetApproximate = weekly.resetToleranceMs !== undefined;
  }
  if (weekly.pct !== null || fields.pct === null) {
    Object.assign(fields, { pct: weekly.pct, source, readAt });
  }
  return upsertRow(tables, 'weeklyLimits', accountId, fields);
}

/** Typed values. An absent field stays as it is, and a null `pct` makes the percent unknown. */
export type WeekChanges = { pct?: number | null; resetsAt?: number };

export function editWeek(
  tables: Tables,
  accountId: string,
  { pct, resetsAt }: WeekChanges,
  now: number,
): Edit[] {
  const origin: ReadingOrigin = { accountId, source: 'manual', readAt: now };
  const hasWeek = getLiveRow(tables.weeklyLimits, accountId) !== null;
  if (
    resetsAt === undefined &&
    (pct === undefined || (pct === null && !hasWeek))
  ) {
    return [];
  }
  return upsertRow(tables, 'weeklyLimits', accountId, {
    ...getCurrentFields(tables, origin),
    ...(resetsAt !== undefined && { resetsAt, isResetApproximate: false }),
    ...(pct !== undefined && { ...origin, pct }),
  });
}

/** Deletes the account's week, and every pasted model percent that could be shown without it. */
export function deleteWeek(
  tables: Tables,
  accountId: string,
  now: number,
): Edit[] {
  const oldestReadAt = getLimitWeekStart(null, now);
  return [
    deleteRow('weeklyLimits', accountId),
    ...getLiveRows(tables.modelUsage)
      .filter(
        row =>
          row.accountId === accountId &&
          row.tokens === null &&
          row.readAt >= oldestReadAt,
      )
      .map(row => deleteRow('modelUsage', row.id)),
  ];
}
