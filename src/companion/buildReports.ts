import { getWindowSeries } from '../domain/burn/burnRate';
import { isJsonEqual } from '../domain/collections/compare';
import { addWeeks } from '../domain/cost/weekCost';
import type {
  DirectoryReport,
  MacReport,
  ReportedWindow,
  ReportKind,
} from '../domain/pairing/desktopReportSchema';
import { getResetStep } from '../domain/pairing/windowReports';
import { getLiveRow, type Tables } from '../domain/tables/tables';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time/durations';
import { getAccountWindows } from '../domain/usageWindow/windowState';
import type { DirectoryScan } from './createDirectoryMonitor';

/** A phone that was offline for this long still gets every window and sample. */
const WINDOW_HISTORY_MS = DAY_MS;
const HISTORY_WEEK_COUNT = 52;
const MIN_REPORT_INTERVAL_MS = 2 * MINUTE_MS;
const HEARTBEAT_INTERVAL_MS = HOUR_MS;

export type ReportInput = {
  usage: Tables;
  scans: readonly DirectoryScan[];
  /** The Monday of the running week. */
  weekStart: string;
  now: number;
};

function listRecentWindows(
  { usage, now }: ReportInput,
  directoryId: string,
): ReportedWindow[] {
  return getAccountWindows(usage.usageWindows, directoryId)
    .filter(({ end }) => now - end < WINDOW_HISTORY_MS)
    .sort((a, b) => a.end - b.end)
    .map(
      ({
        id,
        end,
        endBasis,
        endSetAt,
        sessionPct,
        pctReadAt,
        isPctEstimated = false,
      }) => ({
        end,
        isEstimate: endBasis === 'estimate',
        readAt: endSetAt,
        usage:
          sessionPct === null || pctReadAt === null
            ? null
            : {
                pct: sessionPct,
                isEstimated: isPctEstimated,
                readAt: pctReadAt,
              },
        samples: getWindowSeries(usage.burnSamples, id).map(({ at, pct }) => ({
          at,
          pct,
        })),
      }),
    );
}

function getWeek(
  { usage }: ReportInput,
  directoryId: string,
): DirectoryReport['week'] {
  const week = getLiveRow(usage.weeklyLimits, directoryId);
  return week?.resetsAt
    ? { pct: week.pct, resetsAt: week.resetsAt, readAt: week.readAt }
    : null;
}

/** Returns the content of the report `kind` for each directory that is mapped to one of `accounts`. */
export function buildDirectoryReports(
  kind: ReportKind,
  input: ReportInput,
  accounts: Tables['accounts'],
): DirectoryReport[] {
  const isCurrent = kind === 'current';
  const previousWeek = addWeeks(input.weekStart, -1);
  const oldestWeek = addWeeks(input.weekStart, -HISTORY_WEEK_COUNT);
  const isInReport = (weekStart: string): boolean =>
    isCurrent
      ? weekStart >= previousWeek
      : weekStart >= oldestWeek && weekStart < previousWeek;

  return input.scans.flatMap(({ directory: { id, accountId }, totals }) => {
    if (!accountId || getLiveRow(accounts, accountId) === null) {
      return [];
    }
    return {
      directoryId: id,
      accountId,
      windows: isCurrent ? listRecentWindows(input, id) : [],
      week: isCurrent ? getWeek(input, id) : null,
      totals: (totals ?? [])
        .filter(({ weekStart }) => isInReport(weekStart))
        .map(({ weekStart, model, tokens }) => ({ weekStart, model, tokens })),
    };
  });
}

/** Returns the facts that change the phone's countdown, alerts or first view of a directory. */
function getUrgentFacts({ directories }: MacReport): string {
  return JSON.stringify(
    directories.map(({ directoryId, accountId, windows, week, totals }) => [
      directoryId,
      accountId,
      windows.map(({ end, isEstimate, usage }) => [
        getResetStep(end),
        isEstimate,
        usage && usage.pct === 100,
      ]),
      week && [getResetStep(week.resetsAt), week.pct === 100],
      totals.length > 0,
    ]),
  );
}

/** Returns true if `next` should replace `previous` now. Percents and totals wait, to spare iCloud and the phone's battery. */
export function isReportDue(
  kind: ReportKind,
  previous: MacReport,
  next: MacReport,
): boolean {
  const elapsedMs = Math.abs(next.sentAt - previous.sentAt);
  const hasChanged = !isJsonEqual(previous.directories, next.directories);
  return (
    getUrgentFacts(previous) !== getUrgentFacts(next) ||
    (hasChanged && elapsedMs >= MIN_REPORT_INTERVAL_MS) ||
    (kind === 'current' && elapsedMs >= HEARTBEAT_INTERVAL_MS)
  );
}
