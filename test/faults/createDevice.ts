import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { STORAGE_RETRY_DELAY_MS } from '../../src/store/storage/storageListeners';
import { createMemoryCloud, createMemoryHost } from '../createMemoryHost';
import { restartStore } from '../launchStore';
import { createIdSequence } from '../tables';
import { parseTime } from '../time';
import { USER_STEPS } from './userScript';

/** Returns a host with the device and iCloud contents of `snapshot`, or a new one. */
export function createHost(snapshot) {
  const cloud = createMemoryCloud();
  const host = { ...createMemoryHost('phone', cloud), memoryCloud: cloud };
  if (snapshot === undefined) {
    createFakeServices(host).clock.freezeAt(parseTime('09:00'));
    return host;
  }
  snapshot.device.forEach((text, key) => host.deviceStorage.setItem(key, text));
  snapshot.cloud.forEach((text, key) => cloud.storage.setItem(key, text));
  return { ...host, createId: createIdSequence('restored') };
}

/** Returns what would outlive the app if it were killed now. */
export function takeSnapshot(host) {
  return {
    device: new Map(host.deviceStorage.items),
    cloud: new Map(host.cloud.storage.items),
  };
}

/**
 * Returns the controls of `restartStore`, which exist after the first `relaunch`.
 * `instrumentServices` may replace the methods of each launch's services.
 */
export function createDevice(host, instrumentServices = _services => {}) {
  const app = {
    host,
    async relaunch() {
      const services = createFakeServices(host);
      instrumentServices(services);
      Object.assign(app, await restartStore(host, services));
      if (app.store.getState().storage.status === 'unreadable') {
        await app.advanceClock(STORAGE_RETRY_DELAY_MS);
      }
    },
  };
  return app;
}

export async function launchSnapshot(snapshot, instrumentServices) {
  const app = createDevice(createHost(snapshot), instrumentServices);
  await app.relaunch();
  return app;
}

/** Runs the user script on a new device, up to and including the step `lastStepName`. */
export async function runUserScript({ lastStepName, instrumentServices } = {}) {
  const app = createDevice(createHost(), instrumentServices);
  for (const [name, runStep] of Object.entries(USER_STEPS)) {
    await runStep(app);
    if (name === lastStepName) {
      break;
    }
  }
  return app;
}
