import { createStoredState, type FakeHost, type StoredState } from './FakeHost';

/** The connectivity of the simulated device. Every call on one `host` shares the same state. */
export function createFakeNetwork({
  deviceStorage,
}: FakeHost): StoredState<{ isOffline: boolean }> {
  return createStoredState<{ isOffline: boolean }>(deviceStorage, 'network', {
    isOffline: false,
  });
}
