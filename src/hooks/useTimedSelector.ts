import { createContext, useContext } from 'react';
import { shallowEqual } from 'react-redux';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { MINUTE_MS } from '../domain/time/durations';
import type { Unsubscribe } from '../services/Subscription';
import type { Ticker } from '../store/createTicker';
import type { RootState } from '../store/storeTypes';
import { TabFocusContext } from './useIsVisible';
import { useRequiredContext } from './useRequiredContext';

export const TickerContext = createContext<Ticker | null>(null);

function skipSubscription(): Unsubscribe {
  return () => {};
}

/**
 * Returns `select(state, now)`, and renders again only when that result changes
 * (compared shallowly). `select` runs every second while its tab is shown, so keep it cheap.
 */
export function useTimedSelector<Selected>(
  select: (state: RootState, now: number) => Selected,
): Selected {
  const ticker = useRequiredContext(TickerContext, 'TickerContext');
  const isTabFocused = useContext(TabFocusContext);
  return useSyncExternalStoreWithSelector(
    isTabFocused ? ticker.subscribe : skipSubscription,
    ticker.getSnapshot,
    null,
    ({ state, now }) => select(state, now),
    shallowEqual,
  );
}

/** Returns the current instant, and renders again at each new minute. */
export function useNow(): number {
  const ticker = useRequiredContext(TickerContext, 'TickerContext');
  useTimedSelector((_state, now) => Math.floor(now / MINUTE_MS));
  return ticker.getSnapshot().now;
}
