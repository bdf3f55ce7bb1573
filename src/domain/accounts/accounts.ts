import { compareStrings } from '../collections/compare';
import { insertRow, type Edit, type EditContext } from '../tables/edits';
import { getLiveRows, type Table } from '../tables/tables';
import type { Account } from './accountSchema';

/** Returns the accounts, oldest first. */
export function getAccounts(accounts: Table<Account>): Account[] {
  return [...getLiveRows(accounts)].sort(
    (a, b) => a.createdAt - b.createdAt || compareStrings(a.id, b.id),
  );
}

/** Returns the default account. `ensureDefaultAccount` guarantees one after loading. */
export function getDefaultAccount(accounts: Table<Account>): Account {
  const sortedAccounts = getAccounts(accounts);
  return sortedAccounts.find(account => account.isDefault) ?? sortedAccounts[0];
}

/** Creates the default account if `accounts` has no live row. */
export function ensureDefaultAccount(
  accounts: Table<Account>,
  name: string,
  { now, createId }: EditContext,
): Edit[] {
  return getLiveRows(accounts).length > 0
    ? []
    : [
        insertRow('accounts', createId(), {
          name,
          createdAt: now,
          isDefault: true,
        }),
      ];
}
