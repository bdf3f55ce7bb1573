import { applyEdits } from '../tables/applyEdits';
import {
  deleteRow,
  insertRow,
  updateRow,
  type Edit,
  type EditContext,
} from '../tables/edits';
import { deleteOrphanRows } from '../tables/orphanRows';
import { getLiveRow, type Table, type Tables } from '../tables/tables';
import { getAccountNameError, normalizeAccountName } from './accountName';
import { getAccounts, getDefaultAccount } from './accounts';
import type { Account } from './accountSchema';

/** Renames the account `accountId`, or adds one if it is null. An invalid `text` gives no edits. */
export function buildAccountNameEdits(
  accounts: Table<Account>,
  accountId: string | null,
  text: string,
  { now, createId }: EditContext,
): Edit[] {
  if (getAccountNameError(text, getAccounts(accounts), accountId) !== null) {
    return [];
  }
  const name = normalizeAccountName(text);
  return [
    accountId === null
      ? insertRow('accounts', createId(), {
          name,
          createdAt: now,
          isDefault: false,
        })
      : updateRow('accounts', accountId, { name }),
  ];
}

export function buildDefaultAccountEdits(
  accounts: Table<Account>,
  accountId: string,
): Edit[] {
  return getLiveRow(accounts, accountId) === null
    ? []
    : getAccounts(accounts).map(({ id }) =>
        updateRow('accounts', id, { isDefault: id === accountId }),
      );
}

/** Deletes the account and its rows, and promotes the oldest if it was the default. The last account gives no edits. */
export function buildAccountDeletionEdits(
  tables: Tables,
  accountId: string,
  now: number,
): Edit[] {
  if (getAccounts(tables.accounts).every(({ id }) => id === accountId)) {
    return [];
  }
  const deletion = deleteRow('accounts', accountId);
  const nextTables = applyEdits(tables, [deletion], now);
  return [
    deletion,
    ...buildDefaultAccountEdits(
      nextTables.accounts,
      getDefaultAccount(nextTables.accounts).id,
    ),
    ...deleteOrphanRows(nextTables),
  ];
}
