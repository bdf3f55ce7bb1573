import { getAlertLinks } from '../domain/links/getAlertLinks';
import type { NotificationPermission, Notifier } from '../services/Notifier';

/** The calls of `ios/Shared/Notifier/Notifier.swift`. */
export interface NotificationCenter {
  schedule(
    identifier: string,
    fireAt: number,
    title: string,
    body: string,
    isTimeSensitive: boolean,
    tapLink: string | null,
    startLink: string | null,
  ): Promise<void>;
  cancel(identifiers: string[]): Promise<void>;
  getPendingIds(): Promise<string[]>;
  getAuthorizationStatus(): Promise<number>;
  requestAuthorization(): Promise<void>;
}

/** Raw values of `UNAuthorizationStatus`. Every other value allows notifications. */
const STATUS_NOT_DETERMINED = 0;
const STATUS_DENIED = 1;

export function createSystemNotifier(center: NotificationCenter): Notifier {
  async function getPermission(): Promise<NotificationPermission> {
    const status = await center.getAuthorizationStatus();
    if (status === STATUS_NOT_DETERMINED) {
      return 'undetermined';
    }
    return status === STATUS_DENIED ? 'denied' : 'granted';
  }

  return {
    async schedule(id, fireAt, title, body, options) {
      if ((await getPermission()) === 'granted') {
        const { tapLink, startLink } = getAlertLinks({ id, ...options });
        await center.schedule(
          id,
          fireAt,
          title,
          body,
          options.isTimeSensitive,
          tapLink,
          startLink,
        );
      }
    },
    cancel: id => center.cancel([id]),
    async cancelAll(accountId) {
      const pendingIds = await center.getPendingIds();
      await center.cancel(pendingIds.filter(id => id.startsWith(accountId)));
    },
    getPendingIds: () => center.getPendingIds(),
    getPermission,
    async requestPermission() {
      await center.requestAuthorization();
      return getPermission();
    },
  };
}
