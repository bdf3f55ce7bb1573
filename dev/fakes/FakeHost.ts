export type TextStorage = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
};

/** One device's access to the iCloud that all simulated devices share. */
export type FakeCloud = {
  storage: TextStorage;
  notifyOtherDevices(): void;
  subscribe(onChange: () => Promise<void>): () => void;
};

/** What the fakes run on: the browser in the preview, and memory in Jest. */
export type FakeHost = {
  deviceName: string;
  /** Outlives the app, as the phone's own state does. */
  deviceStorage: TextStorage;
  cloud: FakeCloud;
  timeZone: string;
  createId: () => string;
  onError: (message: string, error: unknown) => void;
};

export type StoredState<State> = {
  get(): State;
  update(fields: Partial<State>): void;
};

/** Returns JSON state that is kept in `storage` under `key`, so it survives a restart of the app. */
export function createStoredState<State extends object>(
  storage: TextStorage,
  key: string,
  initialState: State,
): StoredState<State> {
  const storageKey = `fake.${key}`;
  const get = (): State => ({
    ...initialState,
    ...JSON.parse(storage.getItem(storageKey) ?? '{}'),
  });
  return {
    get,
    update: fields =>
      storage.setItem(storageKey, JSON.stringify({ ...get(), ...fields })),
  };
}
