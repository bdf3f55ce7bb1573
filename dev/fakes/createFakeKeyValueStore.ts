import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { FakeHost } from './FakeHost';

export type FakeKeyValueStore = KeyValueStore & {
  faults: { isReadFailing: boolean; isWriteFailing: boolean };
};

export function createFakeKeyValueStore({
  deviceStorage,
}: FakeHost): FakeKeyValueStore {
  const faults = { isReadFailing: false, isWriteFailing: false };
  return {
    faults,
    async getItem(key) {
      if (faults.isReadFailing) {
        throw new Error(`Injected read failure for key "${key}"`);
      }
      return deviceStorage.getItem(key);
    },
    async setItem(key, value) {
      if (faults.isWriteFailing) {
        throw new Error(`Injected write failure for key "${key}"`);
      }
      deviceStorage.setItem(key, value);
    },
  };
}
