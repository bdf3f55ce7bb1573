// Row ids here derive from the report, so two devices that apply it write the same rows.
import { recordBurnSample } from '../burn/recordBurnSample';
import type { Edit } from '../tables/edits';
import type { Tables } from '../tables/tables';
import { MINUTE_MS } from '../time/durations';
import {
  applySessionReading,
  findWindowByEnd,
  isSameWindowEnd,
} from '../usageWindow/applySessionReading';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';
import { getLatestWindow } from '../usageWindow/windowState';
import type { ReportedWindow } from './desktopReportSchema';

/** Resets fall on these steps, and readings of one reset differ by seconds. */
const RESET_STEP_MS = 10 * MINUTE_MS;

export function getResetStep(end: number): number {
  return Math.round(end / RESET_STEP_MS);
}

/** A discarded window returns only with an exact reading that is newer, and better than what was discarded. */
function isDiscarded(
  tables: Tables,
  accountId: string,
  reported: ReportedWindow,
): boolean {
  // A window that another reading replaced, as after a change of login, was not discarded.
  const latest = getLatestWindow(tables.usageWindows, accountId);
  const replacedUntil = latest?.source === 'desktop' ? latest.end : 0;
  return (
    findWindowByEnd(tables, accountId, reported.end) === undefined &&
    Object.values(tables.usageWindows).some(
      row =>
        row.deletedAt !== null &&
        row.accountId === accountId &&
        isSameWindowEnd(row.end, reported.end) &&
        (reported.isEstimate ||
          reported.readAt <= row.deletedAt ||
          (row.source === 'desktop' &&
            row.endBasis === 'exact' &&
            row.deletedAt >= replacedUntil)),
    )
  );
}

/** Returns true if the account's `latest` window is newer or more reliable than `reported`. */
function isOutranked(
  reported: ReportedWindow,
  latest: UsageWindow,
  now: number,
): boolean {
  if (reported.end <= now && latest.start > reported.readAt) {
    return true;
  }
  if (!reported.isEstimate) {
    return latest.endBasis === 'exact' && latest.endSetAt >= reported.readAt;
  }
  // Of two Macs' estimates, the earlier one saw the window's first message.
  const isLaterEstimate =
    latest.endBasis === 'estimate' && latest.end > reported.end;
  return latest.end > reported.readAt && !isLaterEstimate;
}

/** Creates the account's window from `reported`, or moves its end. */
export function applyReportedEnd(
  tables: Tables,
  accountId: string,
  reported: ReportedWindow,
  now: number,
): Edit[] {
  const latest = getLatestWindow(tables.usageWindows, accountId);
  if (
    isDiscarded(tables, accountId, reported) ||
    (latest !== null && isOutranked(reported, latest, now))
  ) {
    return [];
  }
  // A window that still runs also replaces a less reliable one that started after the reading.
  const readAt = Math.max(reported.readAt, Math.min(latest?.start ?? 0, now));
  const id = `${accountId}/desktop/${getResetStep(reported.end)}`;
  return applySessionReading(
    tables,
    {
      pct: null,
      resetsAt: reported.end,
      isResetEstimated: reported.isEstimate,
    },
    { accountId, source: 'desktop', readAt },
    { now, createId: () => id },
  );
}

/** Stores the percent and the samples of `reported` on the account's matching window. */
export function applyReportedUsage(
  tables: Tables,
  accountId: string,
  reported: ReportedWindow,
  now: number,
): Edit[] {
  const { usage, samples } = reported;
  const usageWindow = findWindowByEnd(tables, accountId, reported.end);
  if (usageWindow === undefined || usage === null) {
    return [];
  }
  // A paste also counts the web and phone usage that a Mac's estimate cannot see.
  const isUnderestimate =
    usage.isEstimated &&
    !usageWindow.isPctEstimated &&
    usage.pct <= (usageWindow.sessionPct ?? -1);
  if (isUnderestimate) {
    return [];
  }
  const getSampleId = (at: number): string => `${accountId}/desktop/${at}`;
  const sampleEdits = samples
    .filter(({ at }) => tables.burnSamples[getSampleId(at)] === undefined)
    .flatMap(({ at, pct }) =>
      recordBurnSample(tables, usageWindow.id, pct, {
        now: at,
        createId: () => getSampleId(at),
      }),
    )
    .filter(edit => edit.kind === 'insert');
  if (usageWindow !== getLatestWindow(tables.usageWindows, accountId)) {
    return sampleEdits;
  }
  // Only the report's own samples are kept, so their number does not depend on how often a device syncs.
  const pctEdits = applySessionReading(
    tables,
    { pct: usage.pct, resetsAt: null, isPctEstimated: usage.isEstimated },
    { accountId, source: 'desktop', readAt: usage.readAt },
    { now, createId: () => getSampleId(usage.readAt) },
  ).filter(edit => edit.table === 'usageWindows');
  return [...pctEdits, ...sampleEdits];
}
