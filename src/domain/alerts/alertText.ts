import type { Account } from '../accounts/accountSchema';
import { getQueuedItems } from '../queue/queuedItems';
import type { AlertState } from './alertTypes';

/** Returns `title`, with the name of `account` if there are several accounts. */
export function addAccountName(
  title: string,
  account: Account,
  { accounts, t }: AlertState,
): string {
  return accounts.length > 1
    ? t('alerts.titleWithAccount', { title, account: account.name })
    : title;
}

/** Returns `body`, followed by the number of queued ideas if there are any. */
export function addQueuedCount(
  body: string,
  { tables, t }: AlertState,
): string {
  const count = getQueuedItems(tables.queueItems).length;
  return count === 0 ? body : `${body} ${t('alerts.queued', { count })}`;
}
