import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain, KeychainKey } from '../services/Keychain';

function getService(key: KeychainKey): string {
  return `app.batnap.${key}`;
}

export const systemKeychain: Keychain = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials === false ? null : credentials.password;
  },
  async setSecret(key, value) {
    // A background launch must be able to read the item while the phone is locked.
    await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
  },
  async deleteSecret(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
