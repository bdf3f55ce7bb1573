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

/** Returns one simulated device. Fakes created on the same host share its stored state. */
export function createMemoryHost(deviceName = 'id') {
  const errors = [];
  return {
    deviceStorage: createMemoryStorage(),
    timeZone: TIME_ZONE,
    createId: createIdSequence(deviceName),
    errors,
    onError: (message, error) => errors.push({ message, error }),
  };
}
