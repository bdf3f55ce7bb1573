import { deleteRow, type Edit } from './edits';
import type { Row } from './rowSchema';
import { getLiveRows, type Tables } from './tables';

const ACCOUNT_TABLE_NAMES = [
  'usageWindows',
  'weeklyLimits',
  'modelUsage',
  'costArchives',
  'resetPlans',
] as const;

type AccountRow = Row & { accountId: string };

/** Returns the `accountId` of each live row that belongs to an account. */
export function getReferencedAccountIds(tables: Tables): Set<string> {
  return new Set(
    ACCOUNT_TABLE_NAMES.flatMap(name =>
      getLiveRows<AccountRow>(tables[name]).map(row => row.accountId),
    ),
  );
}

/** A row that came from iCloud may arrive before its parent, so only a tombstone orphans it. */
function isOrphan(row: Row, parent: Row | undefined): boolean {
  return parent === undefined ? !row.sync?.isSent : parent.deletedAt !== null;
}

/**
 * Deletes the rows whose account is gone. It completes the deletion of an
 * account, also after a kill between two tables' writes or after a pull.
 */
export function deleteOrphanRows(tables: Tables): Edit[] {
  const { accounts, burnSamples, usageWindows } = tables;
  const accountRowEdits = ACCOUNT_TABLE_NAMES.flatMap(name =>
    getLiveRows<AccountRow>(tables[name])
      .filter(row => isOrphan(row, accounts[row.accountId]))
      .map(row => deleteRow(name, row.id)),
  );
  // A sample follows its window's account, so Undo of a discarded window keeps its samples.
  const sampleEdits = getLiveRows(burnSamples)
    .filter(sample =>
      isOrphan(sample, accounts[usageWindows[sample.windowId]?.accountId]),
    )
    .map(sample => deleteRow('burnSamples', sample.id));
  return [...accountRowEdits, ...sampleEdits];
}
