export type KeychainKey = 'isPro' | 'pairingSecret';

export interface Keychain {
  getSecret(key: KeychainKey): Promise<string | null>;
  setSecret(key: KeychainKey, value: string): Promise<void>;
  deleteSecret(key: KeychainKey): Promise<void>;
}
