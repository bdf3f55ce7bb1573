import type { Keychain, KeychainKey } from '../../src/services/Keychain';
import { createStoredState, type FakeHost } from './FakeHost';

export function createFakeKeychain({ deviceStorage }: FakeHost): Keychain {
  const secrets = createStoredState<Partial<Record<KeychainKey, string>>>(
    deviceStorage,
    'keychain',
    {},
  );
  return {
    getSecret: async key => secrets.get()[key] ?? null,
    setSecret: async (key, value) => secrets.update({ [key]: value }),
    deleteSecret: async key => secrets.update({ [key]: undefined }),
  };
}
