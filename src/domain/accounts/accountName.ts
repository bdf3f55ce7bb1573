import type { Account } from './accountSchema';

export const MAX_ACCOUNT_NAME_LENGTH = 30;

export type AccountNameError = 'empty' | 'tooLong' | 'duplicate';

/** Invisible characters that pasted text carries. The zero-width joiner stays, because emoji need it. */
const INVISIBLE_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Returns `text` as it is stored: composed, trimmed, and with single spaces. */
export function normalizeAccountName(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/** Returns why `text` cannot name the account `accountId` (null for a new one), or null if it can. */
export function getAccountNameError(
  text: string,
  accounts: readonly Account[],
  accountId: string | null,
): AccountNameError | null {
  const name = normalizeAccountName(text);
  if (name === '') {
    return 'empty';
  }
  if ([...name].length > MAX_ACCOUNT_NAME_LENGTH) {
    return 'tooLong';
  }
  const isTaken = accounts.some(
    account =>
      account.id !== accountId &&
      account.name.toLowerCase() === name.toLowerCase(),
  );
  return isTaken ? 'duplicate' : null;
}
