import type { CommandName } from '../createCommands';
import { startCompanion } from '../startCompanion';
import {
  createNativeServices,
  type SubscribeToEvent,
} from './createNativeServices';
import type {
  NativeEventHandler,
  NativeEventName,
  NativeHost,
} from './NativeHost';

/** Starts the companion in the Mac app. The app sends its events to the returned function. */
export function startOnNativeHost(host: NativeHost): NativeEventHandler {
  // Each event has one consumer.
  const listeners = new Map<NativeEventName, (values: string[]) => void>();
  const subscribe: SubscribeToEvent = (name, listener) => {
    listeners.set(name, listener);
    return () => listeners.delete(name);
  };
  startCompanion(createNativeServices(host, subscribe)).then(companion =>
    subscribe('command', ([name, target, value]) =>
      companion.runCommand(name as CommandName, target, value),
    ),
  );
  return (name, values) => listeners.get(name)?.(values);
}
