import { getAlertLinks } from '../domain/links/getAlertLinks';
import type { NotificationPermission, Notifier } from '../services/Notifier';
import NativeNotifier from './specs/NativeNotifier';

/** Raw values of `UNAuthorizationStatus`. Every other value allows notifications. */
const STATUS_NOT_DETERMINED = 0;
const STATUS_DENIED = 1;

async function getPermission(): Promise<NotificationPermission> {
  const status = await NativeNotifier.getAuthorizationStatus();
  if (status === STATUS_NOT_DETERMINED) {
    return 'undetermined';
  }
  return status === STATUS_DENIED ? 'denied' : 'granted';
}

export const systemNotifier: Notifier = {
  async schedule(id, fireAt, title, body, options) {
    if ((await getPermission()) === 'granted') {
      const { tapLink, startLink } = getAlertLinks({ id, ...options });
      await NativeNotifier.schedule(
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
  cancel: id => NativeNotifier.cancel([id]),
  async cancelAll(accountId) {
    const pendingIds = await NativeNotifier.getPendingIds();
    await NativeNotifier.cancel(
      pendingIds.filter(id => id.startsWith(accountId)),
    );
  },
  getPendingIds: () => NativeNotifier.getPendingIds(),
  getPermission,
  async requestPermission() {
    await NativeNotifier.requestAuthorization();
    return getPermission();
  },
};
