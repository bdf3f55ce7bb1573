import type { FakeHost } from './fakes/FakeHost';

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
    deviceStorage: {
      getItem: key => localStorage.getItem(prefix + key),
      setItem: (key, value) => localStorage.setItem(prefix + key, value),
    },
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createId: () => crypto.randomUUID(),
    onError: (message, error) => console.warn(message, error),
  };
}
