import { getModelUsageId } from '../cost/modelUsageSchema';
import { getWeekUsage } from '../cost/usageRecords';
import { applyEdits } from '../tables/applyEdits';
import { deleteRow, upsertRow, type Edit } from '../tables/edits';
import { getLiveRow, getLiveRows, type Tables } from '../tables/tables';
import { DAY_MS } from '../time/durations';
import { countTokens } from '../transcripts/tokenTotals';
import { applyWeeklyReading } from '../weeklyLimit/weekEdits';
import {
  getReportId,
  REPORT_KINDS,
  type DirectoryReport,
} from './desktopReportSchema';
import type { PairedMac } from './pairedMacs';
import { verifyReport } from './signedReports';
import { applyReportedEnd, applyReportedUsage } from './windowReports';

/** An older window's samples are about to be pruned, and must not return. */
const MAX_WINDOW_AGE_MS = 6 * DAY_MS;

type Step = (tables: Tables) => Edit[];

/** Runs each of `steps` on the result of those before it, and returns the edits that changed something. */
function chainSteps(tables: Tables, steps: Step[], now: number): Edit[] {
  let currentTables = tables;
  return steps.flatMap(step => {
    const previousTables = currentTables;
    const edits = step(previousTables);
    currentTables = applyEdits(previousTables, edits, now);
    return currentTables === previousTables ? [] : edits;
  });
}

function applyWeek(
  tables: Tables,
  { accountId, week, windows }: DirectoryReport,
  now: number,
): Edit[] {
  const stored = tables.weeklyLimits[accountId];
  const storedAt = stored?.deletedAt ?? stored?.readAt ?? 0;
  if (week === null || week.resetsAt <= now || week.readAt <= storedAt) {
    return [];
  }
  return applyWeeklyReading(
    tables,
    week,
    { accountId, source: 'desktop', readAt: week.readAt },
    Boolean(stored?.isWeeklyOnly) && windows.length === 0,
  );
}

/** A directory's totals only grow, so a stored total that is as high stays. */
function applyTotals(
  tables: Tables,
  { accountId, directoryId, totals }: DirectoryReport,
  readAt: number,
): Edit[] {
  const weekStarts = [...new Set(totals.map(total => total.weekStart))];
  const storedTokensById = new Map(
    weekStarts
      .flatMap(weekStart => getWeekUsage(tables, accountId, weekStart))
      .map(record => [getModelUsageId(record), record.tokens]),
  );
  return totals.flatMap(({ weekStart, model, tokens }) => {
    const key = {
      accountId,
      model,
      weekStart,
      source: 'desktop',
      deviceId: directoryId,
    } as const;
    const id = getModelUsageId(key);
    const storedTokens = storedTokensById.get(id);
    return storedTokens && countTokens(storedTokens) >= countTokens(tokens)
      ? []
      : upsertRow(tables, 'modelUsage', id, {
          ...key,
          pct: null,
          tokens,
          readAt,
        });
  });
}

/** Deletes the totals that the directory reported while it was mapped to another account. */
function deleteMovedTotals(
  tables: Tables,
  { accountId, directoryId }: DirectoryReport,
): Edit[] {
  return getLiveRows(tables.modelUsage)
    .filter(row => row.deviceId === directoryId && row.accountId !== accountId)
    .map(row => deleteRow('modelUsage', row.id));
}

/** Returns the edits that store `report`, which was sent at `sentAt`. Applying it again returns none. */
export function applyDirectoryReport(
  tables: Tables,
  report: DirectoryReport,
  sentAt: number,
  now: number,
): Edit[] {
  const { accountId } = report;
  if (getLiveRow(tables.accounts, accountId) === null) {
    return [];
  }
  const windowSteps = report.windows
    .filter(({ end }) => now - end < MAX_WINDOW_AGE_MS)
    .flatMap((reported): Step[] => [
      current => applyReportedEnd(current, accountId, reported, now),
      current => applyReportedUsage(current, accountId, reported, now),
    ]);
  return chainSteps(
    tables,
    [
      ...windowSteps,
      current => applyWeek(current, report, now),
      current => applyTotals(current, report, sentAt),
    ],
    now,
  );
}

function getMacSteps(
  { desktopReports }: Tables,
  { macId, code }: PairedMac,
  now: number,
): Step[] {
  const [history, current] = REPORT_KINDS.map(kind => {
    const row = getLiveRow(desktopReports, getReportId(macId, kind));
    return row && verifyReport(row, code);
  });
  if (current === null) {
    return [];
  }
  return current.directories.flatMap((directory): Step[] => {
    // The current report decides the account, since the history can lag behind a change of it.
    const olderTotals =
      history?.directories.find(
        ({ directoryId }) => directoryId === directory.directoryId,
      )?.totals ?? [];
    const totals = [...olderTotals, ...directory.totals];
    return [
      tables => deleteMovedTotals(tables, directory),
      tables =>
        applyDirectoryReport(
          tables,
          { ...directory, totals },
          current.sentAt,
          now,
        ),
    ];
  });
}

/** Returns the edits that store the reports of `pairedMacs`. Every other report is ignored. */
export function applyPairedReports(
  tables: Tables,
  pairedMacs: readonly PairedMac[],
  now: number,
): Edit[] {
  const steps = pairedMacs.flatMap(mac => getMacSteps(tables, mac, now));
  return chainSteps(tables, steps, now);
}
