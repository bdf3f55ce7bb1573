export const LINK_PREFIX = 'batnap://';

export const FOCUS_LINK = `${LINK_PREFIX}focus`;

/** Returns the link that shows the account `accountId` on Home. */
export function buildHomeLink(accountId: string): string {
  return `${LINK_PREFIX}home?account=${encodeURIComponent(accountId)}`;
}

/** Returns the link that starts a window for the account `accountId`. */
export function buildStartLink(accountId: string): string {
  return `${LINK_PREFIX}start?account=${encodeURIComponent(accountId)}`;
}
