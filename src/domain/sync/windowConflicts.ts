import { compareStrings } from '../collections/compare';
import { deleteRow, updateRow, type Edit } from '../tables/edits';
import { getLiveRows, type Tables } from '../tables/tables';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';
import { isStaleWindow } from '../usageWindow/windowState';

const END_BASIS_RANKS: Record<UsageWindow['endBasis'], number> = {
  exact: 0,
  start: 1,
  approximate: 2,
  estimate: 3,
};

/** Sorts the most reliable end first: among manual starts the earliest, otherwise the newest. */
function compareReliability(a: UsageWindow, b: UsageWindow): number {
  return (
    END_BASIS_RANKS[a.endBasis] - END_BASIS_RANKS[b.endBasis] ||
    (a.endBasis === 'start' ? a.start - b.start : b.endSetAt - a.endSetAt) ||
    compareStrings(a.id, b.id)
  );
}

/**
 * Leaves one running window per account where several devices each recorded one.
 * `localTables` are the tables from before the pull.
 */
export function mergeOverlappingWindows(
  tables: Tables,
  localTables: Tables,
  now: number,
): Edit[] {
  // Another device may have merged a window away without seeing this device's edit of it.
  const editedTombstones = getLiveRows(localTables.usageWindows)
    .filter(row => !row.sync?.isSent)
    .map(row => ({ ...row, deletedAt: tables.usageWindows[row.id].deletedAt }))
    .filter(row => row.deletedAt !== null);
  const recordedWindows = [
    ...getLiveRows(tables.usageWindows),
    ...editedTombstones,
  ].filter(row => row.end > now && !isStaleWindow(row, now));

  return getLiveRows(tables.accounts).flatMap(account => {
    const candidates = recordedWindows
      .filter(row => row.accountId === account.id)
      .sort(compareReliability);
    const winner = candidates[0];
    const windows = candidates.filter(
      row => row.start < winner.end && winner.start < row.end,
    );
    return windows.length > 1 ? mergeWindows(tables, winner, windows) : [];
  });
}

/**
 * Gives the times of `winner` and the newest percent to the live window with the lowest id,
 * and deletes the others. An id never changes, so two devices that rank `windows`
 * differently still keep the same row instead of deleting each other's winner.
 */
function mergeWindows(
  tables: Tables,
  { start, end, source, endBasis, endSetAt }: UsageWindow,
  windows: readonly UsageWindow[],
): Edit[] {
  const liveWindows = windows.filter(row => row.deletedAt === null);
  if (liveWindows.length === 0) {
    return [];
  }
  const [keptId] = liveWindows.map(row => row.id).sort();
  const deletedIds = windows.map(row => row.id).filter(id => id !== keptId);
  const { sessionPct, pctSource, pctReadAt, isPctEstimated } = windows.reduce(
    (newest, row) =>
      (row.pctReadAt ?? 0) > (newest.pctReadAt ?? 0) ? row : newest,
  );
  return [
    updateRow('usageWindows', keptId, {
      start,
      end,
      source,
      endBasis,
      endSetAt,
      sessionPct,
      pctSource,
      pctReadAt,
      isPctEstimated,
    }),
    ...deletedIds.map(id => deleteRow('usageWindows', id)),
    ...getLiveRows(tables.burnSamples)
      .filter(sample => deletedIds.includes(sample.windowId))
      .map(({ id }) => updateRow('burnSamples', id, { windowId: keptId })),
  ];
}

/** Deletes each window saved from old text whose account has a running window, which it would hide. */
export function deleteStaleWindows(tables: Tables, now: number): Edit[] {
  const unendedWindows = getLiveRows(tables.usageWindows).filter(
    row => row.end > now,
  );
  const runningAccountIds = unendedWindows
    .filter(row => !isStaleWindow(row, now))
    .map(row => row.accountId);
  // A fresh paste from a device whose clock is ahead also starts after `now`, but not after its `endSetAt`.
  return unendedWindows
    .filter(
      row =>
        isStaleWindow(row, Math.max(now, row.endSetAt)) &&
        runningAccountIds.includes(row.accountId),
    )
    .map(row => deleteRow('usageWindows', row.id));
}
