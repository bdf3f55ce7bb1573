import type { ScheduledAlert } from '../alerts/alertTypes';
import { buildHomeLink, buildStartLink } from './links';

export type AlertLinks = { tapLink: string | null; startLink: string | null };

/**
 * Returns what a tap on an alert and its Start button open. Both lead to the account
 * whose id precedes the colon in `id`, unless `link` is given.
 */
export function getAlertLinks({
  id,
  link,
  hasStartAction,
}: Pick<ScheduledAlert, 'id' | 'link' | 'hasStartAction'>): AlertLinks {
  if (!id.includes(':')) {
    return { tapLink: link ?? null, startLink: null };
  }
  const [accountId] = id.split(':');
  return {
    tapLink: link ?? buildHomeLink(accountId),
    startLink: hasStartAction ? buildStartLink(accountId) : null,
  };
}
