import type { Account } from '../accounts/accountSchema';
import {
  ensureDefaultAccount,
  getAccounts,
  getDefaultAccount,
} from '../accounts/accounts';
import { purgeRow, updateRow, type Edit } from '../tables/edits';
import type { AnyRow } from '../tables/rowSchema';
import { getLiveRows, TABLE_NAMES, type Tables } from '../tables/tables';
import { getSyncState } from './syncState';

function hasChildRows(tables: Tables, account: Account): boolean {
  return TABLE_NAMES.some(name =>
    getLiveRows<AnyRow>(tables[name]).some(row => row.accountId === account.id),
  );
}

/** On a first sync that brings a default account, drops the unused one that this device created. */
export function dropUntouchedAccount(
  tables: Tables,
  defaultAccountName: string,
): Edit[] {
  const defaults = getAccounts(tables.accounts).filter(row => row.isDefault);
  const isFirstSync = getSyncState(tables).lastSyncedAt === null;
  if (!isFirstSync || !defaults.some(account => account.sync?.isSent)) {
    return [];
  }
  return defaults
    .filter(
      account =>
        !account.sync?.isSent &&
        account.name === defaultAccountName &&
        !hasChildRows(tables, account),
    )
    .map(account => purgeRow('accounts', account.id));
}

/** Leaves exactly one default account: the oldest default, else the oldest account, else a new one. */
export function ensureSingleDefaultAccount(
  tables: Tables,
  defaultAccountName: string,
  now: number,
): Edit[] {
  const accounts = getAccounts(tables.accounts);
  if (accounts.length === 0) {
    // Two devices deleted each other's last account. Both derive the same unused id.
    const createId = (): string =>
      `${Object.keys(tables.accounts).sort().pop()}+`;
    return ensureDefaultAccount(tables.accounts, defaultAccountName, {
      now,
      createId,
    });
  }
  const defaultId = getDefaultAccount(tables.accounts).id;
  return accounts.map(({ id }) =>
    updateRow('accounts', id, { isDefault: id === defaultId }),
  );
}
