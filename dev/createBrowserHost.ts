import type { FakeCloud, FakeHost, TextStorage } from './fakes/FakeHost';

/** iCloud is stored with the default device, so applying a scenario there empties it too. */
const CLOUD_PREFIX = 'phone/cloud.';

function createPrefixedStorage(prefix: string): TextStorage {
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
  };
}

function createBrowserCloud(): FakeCloud {
  return {
    storage: createPrefixedStorage(CLOUD_PREFIX),
    // The browser sends the other tabs a "storage" event for each write.
    notifyOtherDevices: () => {},
    subscribe(onChange) {
      const handleStorage = ({ key }: StorageEvent) =>
        key?.startsWith(CLOUD_PREFIX) && onChange();
      addEventListener('storage', handleStorage);
      return () => removeEventListener('storage', handleStorage);
    },
  };
}

/** Returns a host that keeps the state of the device `deviceName` in localStorage. */
export function createBrowserHost(
  deviceName: string,
  { isReset }: { isReset: boolean },
): FakeHost {
  const prefix = `${deviceName}/`;
  if (isReset) {
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .forEach(key => localStorage.removeItem(key));
  }
  return {
    deviceName,
    deviceStorage: createPrefixedStorage(prefix),
    cloud: createBrowserCloud(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createId: () => crypto.randomUUID(),
    onError: (message, error) => console.warn(message, error),
  };
}
