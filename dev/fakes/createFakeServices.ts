import { version } from '../../package.json';
import type { Services } from '../../src/services/Services';
import { createRepo } from '../../src/storage/createRepo';
import { createEmitter } from './createEmitter';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeClock } from './createFakeClock';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeNotifier } from './createFakeNotifier';
import type { FakeHost } from './FakeHost';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the app's services as fakes, each with its controls. The Repo is the real one. */
export function createFakeServices(host: FakeHost) {
  const clock = createFakeClock(host);
  const keyValueStore = createFakeKeyValueStore(host);
  const services = {
    appLifecycle: createFakeAppLifecycle(),
    appVersion: version,
    clock,
    createId: host.createId,
    haptics: { play: (_effect: string): void => {} },
    logger: { logError: host.onError },
    notifier: createFakeNotifier(host, clock),
    openSystemSettings: async (): Promise<void> => {},
    repo: createRepo(keyValueStore, clock.getNow),
    setSystemTheme: (): void => {},
    tiltSensor: createEmitter<number>(),
  } satisfies Services;
  return { ...services, keyValueStore };
}
