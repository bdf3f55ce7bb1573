import { createIdSequence } from './tables';
import { TIME_ZONE } from './time';

export function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
  };
}

/** Returns an iCloud for several hosts to share. */
export function createMemoryCloud() {
  const storage = createMemoryStorage();
  // One listener per device, so that a restarted app replaces the one before it.
  const listeners = new Map();
  return {
    storage,
    listeners,
    connectDevice: deviceName => ({
      storage,
      notifyOtherDevices: () =>
        listeners.forEach(
          (listener, name) => name !== deviceName && listener(),
        ),
      subscribe(listener) {
        listeners.set(deviceName, listener);
        return () => listeners.delete(deviceName);
      },
    }),
  };
}

/** Returns one simulated device. Fakes created on the same host share its stored state. */
export function createMemoryHost(
  deviceName = 'id',
  memoryCloud = createMemoryCloud(),
) {
  const errors = [];
  return {
    deviceName,
    deviceStorage: createMemoryStorage(),
    cloud: memoryCloud.connectDevice(deviceName),
    timeZone: TIME_ZONE,
    createId: createIdSequence(deviceName),
    errors,
    onError: (message, error) => errors.push({ message, error }),
  };
}
