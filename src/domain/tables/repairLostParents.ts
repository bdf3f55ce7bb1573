import type { Account } from '../accounts/accountSchema';
import { getReferencedAccountIds } from './orphanRows';
import { createTable, type TableName, type Tables } from './tables';

/** With `updatedAt` 0, a recreated account loses to any copy in iCloud. */
function recreateAccounts(tables: Tables, baseName: string): Tables {
  const accounts = Object.values(tables.accounts);
  const lostAccounts = [...getReferencedAccountIds(tables)]
    .filter(id => tables.accounts[id] === undefined)
    .map((id, index): Account => ({
      id,
      updatedAt: 0,
      deletedAt: null,
      name: `${baseName} ${accounts.length + index + 1}`,
      createdAt: index,
      isDefault: accounts.length + index === 0,
    }));
  return { ...tables, accounts: createTable([...accounts, ...lostAccounts]) };
}

/** It leaves no tombstone, so iCloud can restore the samples with their window. */
function dropSamplesOfLostWindows(tables: Tables): Tables {
  const samples = Object.values(tables.burnSamples);
  const keptSamples = samples.filter(
    ({ deletedAt, windowId }) =>
      deletedAt !== null || tables.usageWindows[windowId] !== undefined,
  );
  return keptSamples.length === samples.length
    ? tables
    : { ...tables, burnSamples: createTable(keptSamples) };
}

/**
 * Handles the rows whose parent was lost with one of the corrupt `recoveredTableNames`.
 * An account is recreated as `accountBaseName` and a number, which keeps its history.
 */
export function repairLostParents(
  tables: Tables,
  recoveredTableNames: readonly TableName[],
  accountBaseName: string,
): Tables {
  const tablesWithAccounts = recoveredTableNames.includes('accounts')
    ? recreateAccounts(tables, accountBaseName)
    : tables;
  return recoveredTableNames.includes('usageWindows')
    ? dropSamplesOfLostWindows(tablesWithAccounts)
    : tablesWithAccounts;
}
