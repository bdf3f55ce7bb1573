import { recordBurnSample } from '../burn/recordBurnSample';
import {
  deleteRow,
  insertRow,
  updateRow,
  type Edit,
  type EditContext,
} from '../tables/edits';
import type { Tables } from '../tables/tables';
import { HOUR_MS } from '../time/durations';
import {
  isSessionStale,
  isSessionUnused,
  isWithinTolerance,
  type LimitReading,
  type ReadingOrigin,
} from '../usageText/usageReading';
import type { UsageWindow } from './usageWindowSchema';
import { trimOverlappingWindows } from './windowEdits';
import {
  getAccountWindows,
  getRunningWindow,
  getUnendedWindow,
  WINDOW_DURATION_MS,
} from './windowState';

const SAME_WINDOW_TOLERANCE_MS = HOUR_MS;

/** Returns true if the two ends are close enough to belong to one window. */
export function isSameWindowEnd(a: number, b: number): boolean {
  return Math.abs(a - b) <= SAME_WINDOW_TOLERANCE_MS;
}

/** Returns the account's window that a reported `end` belongs to. */
export function findWindowByEnd(
  tables: Tables,
  accountId: string,
  end: number,
): UsageWindow | undefined {
  return getAccountWindows(tables.usageWindows, accountId).find(usageWindow =>
    isSameWindowEnd(usageWindow.end, end),
  );
}

type EndFields = Pick<
  UsageWindow,
  'start' | 'end' | 'source' | 'endBasis' | 'endSetAt'
>;

function getEndBasis(session: LimitReading): UsageWindow['endBasis'] {
  if (session.isResetEstimated) {
    return 'estimate';
  }
  return session.resetToleranceMs === undefined ? 'exact' : 'approximate';
}

function getEndFields(
  session: LimitReading,
  end: number,
  { source, readAt }: ReadingOrigin,
): EndFields {
  const start = end - WINDOW_DURATION_MS;
  return {
    // A rounded reset can put the start a few minutes after the reading.
    start: isSessionStale(session, readAt) ? start : Math.min(start, readAt),
    end,
    source,
    endBasis: getEndBasis(session),
    endSetAt: readAt,
  };
}

/** Returns true if the end of `usageWindow` is newer or more exact than the reset of `session`. */
function isEndPreferred(
  usageWindow: UsageWindow,
  session: LimitReading,
  readAt: number,
): boolean {
  const { end, endBasis, endSetAt } = usageWindow;
  if (session.isResetEstimated) {
    return endBasis !== 'estimate';
  }
  return (
    (endBasis === 'exact' && endSetAt > readAt) ||
    (endBasis !== 'approximate' && isWithinTolerance(session, end))
  );
}

/** Stores the percent of `session` on `usageWindow`, and as a sample if the window runs at `readAt`. */
function applyPct(
  tables: Tables,
  usageWindow: Pick<UsageWindow, 'id' | 'pctReadAt'>,
  session: LimitReading,
  { source, readAt }: ReadingOrigin,
  { createId }: EditContext,
): Edit[] {
  const { pct, isPctEstimated = false } = session;
  if (pct === null || (usageWindow.pctReadAt ?? 0) > readAt) {
    return [];
  }
  return [
    updateRow('usageWindows', usageWindow.id, {
      sessionPct: pct,
      pctSource: source,
      pctReadAt: readAt,
      isPctEstimated,
    }),
    ...(isSessionStale(session, readAt)
      ? []
      : recordBurnSample(tables, usageWindow.id, pct, {
          now: readAt,
          createId,
        })),
  ];
}

/** Deletes the account's unended window, and trims the ended ones that the window `id` overlaps. */
function removeConflicts(
  tables: Tables,
  id: string,
  { start, end }: EndFields,
  { accountId, readAt }: ReadingOrigin,
): Edit[] {
  const unended = getUnendedWindow(tables.usageWindows, accountId, readAt);
  // Old text can describe a window that precedes the stored ones.
  const trimEdits = trimOverlappingWindows(tables, {
    id,
    accountId,
    start,
  }).filter(
    edit => edit.id !== unended?.id && tables.usageWindows[edit.id].start < end,
  );
  return unended === null || unended.id === id
    ? trimEdits
    : [deleteRow('usageWindows', unended.id), ...trimEdits];
}

/** Updates, replaces or creates the account's window from `session`. */
export function applySessionReading(
  tables: Tables,
  session: LimitReading,
  origin: ReadingOrigin,
  context: EditContext,
): Edit[] {
  const { accountId, readAt } = origin;
  const { resetsAt } = session;
  if (resetsAt === null) {
    const running = getRunningWindow(tables.usageWindows, accountId, readAt);
    if (running === null) {
      return [];
    }
    return session.isIdle && isSessionUnused(session)
      ? [
          updateRow('usageWindows', running.id, {
            end: readAt,
            endBasis: 'exact',
            endSetAt: readAt,
          }),
        ]
      : applyPct(tables, running, session, origin, context);
  }

  const endFields = getEndFields(session, resetsAt, origin);
  const sameWindow = findWindowByEnd(tables, accountId, resetsAt);
  if (sameWindow !== undefined) {
    // A reported reset shows that an ended window's end was wrong.
    const isContradicted =
      sameWindow.end <= readAt && !session.isResetEstimated;
    const isEndKept =
      !isContradicted && isEndPreferred(sameWindow, session, readAt);
    const endEdits = isEndKept
      ? []
      : [
          ...removeConflicts(tables, sameWindow.id, endFields, origin),
          updateRow('usageWindows', sameWindow.id, endFields),
        ];
    return [
      ...endEdits,
      ...applyPct(tables, sameWindow, session, origin, context),
    ];
  }

  const unended = getUnendedWindow(tables.usageWindows, accountId, readAt);
  // A reading from another device can arrive after the next window has started.
  const isOutdated =
    unended !== null && origin.source === 'desktop' && unended.start > readAt;
  if (isOutdated || (unended && isEndPreferred(unended, session, readAt))) {
    return [];
  }
  const id = context.createId();
  return [
    ...removeConflicts(tables, id, endFields, origin),
    insertRow('usageWindows', id, {
      accountId,
      ...endFields,
      sessionPct: null,
      pctSource: null,
      pctReadAt: null,
    }),
    ...applyPct(tables, { id, pctReadAt: null }, session, origin, context),
  ];
}
