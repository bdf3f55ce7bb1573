import type { CancelTimer } from '../../src/services/Clock';
import type {
  NotificationOptions,
  NotificationPermission,
  Notifier,
} from '../../src/services/Notifier';
import type { Unsubscribe } from '../../src/services/Subscription';
import { createEmitter } from './createEmitter';
import type { FakeClock } from './createFakeClock';
import { createStoredState, type FakeHost, type StoredState } from './FakeHost';

export type FakeNotification = NotificationOptions & {
  id: string;
  fireAt: number;
  title: string;
  body: string;
};

type NotifierState = {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Ordered by `fireAt`. */
  pending: FakeNotification[];
  delivered: FakeNotification[];
};

export type FakeNotifier = Notifier & {
  state: StoredState<NotifierState>;
  subscribeToDelivery(
    onDelivery: (notification: FakeNotification) => void,
  ): Unsubscribe;
};

export function createFakeNotifier(
  { deviceStorage }: FakeHost,
  clock: FakeClock,
): FakeNotifier {
  const state = createStoredState<NotifierState>(deviceStorage, 'notifier', {
    permission: 'undetermined',
    promptAnswer: 'granted',
    pending: [],
    delivered: [],
  });
  const deliveries = createEmitter<FakeNotification>();
  let cancelTimer: CancelTimer | undefined;

  function setPending(notifications: FakeNotification[]): void {
    const pending = [...notifications].sort((a, b) => a.fireAt - b.fireAt);
    state.update({ pending });
    cancelTimer?.();
    if (pending.length > 0) {
      cancelTimer = clock.startSystemTimer(
        pending[0].fireAt - clock.getNow(),
        deliverDueNotifications,
      );
    }
  }

  function deliverDueNotifications(): void {
    const { pending, delivered } = state.get();
    const due = pending.filter(
      notification => notification.fireAt <= clock.getNow(),
    );
    state.update({ delivered: [...delivered, ...due] });
    setPending(pending.slice(due.length));
    due.forEach(deliveries.emit);
  }

  deliverDueNotifications();

  return {
    state,
    subscribeToDelivery: deliveries.subscribe,
    async schedule(id, fireAt, title, body, options) {
      const { permission, pending } = state.get();
      if (permission === 'granted') {
        setPending([
          ...pending.filter(other => other.id !== id),
          { id, fireAt, title, body, ...options },
        ]);
      }
    },
    cancel: async id =>
      setPending(state.get().pending.filter(other => other.id !== id)),
    cancelAll: async accountId =>
      setPending(
        state.get().pending.filter(other => !other.id.startsWith(accountId)),
      ),
    getPendingIds: async () =>
      state.get().pending.map(notification => notification.id),
    getPermission: async () => state.get().permission,
    async requestPermission() {
      if (state.get().permission === 'undetermined') {
        state.update({ permission: state.get().promptAnswer });
      }
      return state.get().permission;
    },
  };
}
