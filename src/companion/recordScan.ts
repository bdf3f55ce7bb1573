import { getWindowSeries, type BurnPoint } from '../domain/burn/burnRate';
import { applyDirectoryReport } from '../domain/pairing/applyReports';
import type { ReportedWindow } from '../domain/pairing/desktopReportSchema';
import type { Edit } from '../domain/tables/edits';
import type { Tables } from '../domain/tables/tables';
import { MINUTE_MS } from '../domain/time/durations';
import { getLatestWindow } from '../domain/usageWindow/windowState';
import type { DirectoryScan } from './createDirectoryMonitor';
import type { ScanReport } from './scanner/openScanner';

const SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;

type ScannedWindow = NonNullable<ScanReport['usageWindow']>;

function toReportedWindow(
  { start, end, source, readAt, pct, pctReadAt, isPctEstimated }: ScannedWindow,
  lastSample: BurnPoint | undefined,
): ReportedWindow {
  const reported = { end, isEstimate: source === 'estimate', readAt };
  if (pct === null || pctReadAt === null) {
    return { ...reported, usage: null, samples: [] };
  }
  const isSampleDue =
    lastSample === undefined ||
    lastSample.at < start ||
    pctReadAt - lastSample.at >= SAMPLE_INTERVAL_MS ||
    (pct === 100 && lastSample.pct < 100);
  return {
    ...reported,
    usage: { pct, isEstimated: isPctEstimated, readAt: pctReadAt },
    samples: isSampleDue ? [{ at: pctReadAt, pct }] : [],
  };
}

/** Returns the edits that store `scan` in the Mac's own tables, by the same rules as on the phone. */
export function recordScan(
  usage: Tables,
  { directory: { id }, report, totals }: DirectoryScan,
  weekStart: string,
  now: number,
): Edit[] {
  if (report === null) {
    return [];
  }
  const { usageWindow, weeklyLimit } = report;
  const latestId = getLatestWindow(usage.usageWindows, id)?.id ?? '';
  const lastSample = getWindowSeries(usage.burnSamples, latestId).at(-1);
  const week = weeklyLimit && {
    pct: weeklyLimit.reported?.pct ?? null,
    resetsAt: weeklyLimit.resetsAt,
    readAt: Math.max(weeklyLimit.readAt, weeklyLimit.reported?.readAt ?? 0),
  };
  return applyDirectoryReport(
    usage,
    {
      directoryId: id,
      accountId: id,
      windows: usageWindow ? [toReportedWindow(usageWindow, lastSample)] : [],
      week,
      totals: totals?.filter(total => total.weekStart === weekStart) ?? [],
    },
    now,
    now,
  );
}
