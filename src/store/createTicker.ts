import { SECOND_MS } from '../domain/time/durations';
import type { CancelTimer, Clock } from '../services/Clock';
import type { Unsubscribe } from '../services/Subscription';
import type { AppStore } from './createAppStore';
import { selectIsForeground } from './environment/environmentSlice';
import type { RootState } from './storeTypes';

export type TimedState = { state: RootState; now: number };

export type Ticker = {
  getSnapshot: () => TimedState;
  subscribe: (listener: () => void) => Unsubscribe;
};

/**
 * Pairs the store's state with the time. Subscribers are called on each store change,
 * and each second while the app is in the foreground. All share one timer.
 */
export function createTicker(store: AppStore, clock: Clock): Ticker {
  const listeners = new Set<() => void>();
  let snapshot: TimedState = { state: store.getState(), now: clock.getNow() };
  let cancelTimer: CancelTimer | null = null;

  function restartTimer(): void {
    cancelTimer?.();
    const isNeeded = listeners.size > 0 && selectIsForeground(snapshot.state);
    cancelTimer = isNeeded
      ? clock.startTimer(
          SECOND_MS - (clock.getNow() % SECOND_MS),
          publishSnapshot,
        )
      : null;
  }

  function publishSnapshot(): void {
    snapshot = { state: store.getState(), now: clock.getNow() };
    restartTimer();
    listeners.forEach(listener => listener());
  }

  store.subscribe(publishSnapshot);

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        publishSnapshot();
      }
      return () => {
        listeners.delete(listener);
        restartTimer();
      };
    },
  };
}
