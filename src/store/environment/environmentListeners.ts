import type { ListenerContext } from '../storeTypes';
import {
  backgroundEntered,
  clockChanged,
  foregroundEntered,
} from './environmentSlice';

/** Mirrors the app's life cycle and the device's time settings into the store. */
export function startEnvironmentListeners({
  dispatch,
  services,
}: ListenerContext): void {
  const { appLifecycle, clock } = services;

  function readClock(): void {
    dispatch(clockChanged(clock.getTimeFormat()));
  }

  function handleLifecycleChange(isForeground: boolean): void {
    readClock();
    dispatch(isForeground ? foregroundEntered() : backgroundEntered());
  }

  clock.subscribe(readClock);
  appLifecycle.subscribe(handleLifecycleChange);
  handleLifecycleChange(appLifecycle.isForeground());
}
