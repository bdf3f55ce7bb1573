import type { TypedStartListening } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from './storeTypes';

type StartListening = TypedStartListening<RootState, AppDispatch>;
type ListenerOptions = { effect: (...parameters: unknown[]) => unknown };

/**
 * Wraps `startListening` so that `waitForListeners` resolves when no effect is running.
 * iOS suspends a background launch once the app reports that its work is done.
 */
export function trackEffects(startListening: StartListening): {
  startListening: StartListening;
  waitForListeners: () => Promise<void>;
} {
  const runningEffects = new Set<Promise<unknown>>();

  function startTrackedListener(options: ListenerOptions): unknown {
    async function runTrackedEffect(...parameters: unknown[]): Promise<void> {
      const result = Promise.resolve(options.effect(...parameters));
      runningEffects.add(result);
      try {
        await result;
      } finally {
        runningEffects.delete(result);
      }
    }
    // The overloads of `startListening` cannot be forwarded with their types. Only `effect` changes.
    return startListening({ ...options, effect: runTrackedEffect } as never);
  }

  return {
    startListening: startTrackedListener as unknown as StartListening,
    async waitForListeners() {
      while (runningEffects.size > 0) {
        await Promise.allSettled([...runningEffects]);
      }
    },
  };
}
