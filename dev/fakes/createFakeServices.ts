import { version } from '../../package.json';
import type { Services } from '../../src/services/Services';
import { createRepo } from '../../src/storage/createRepo';
import { createEmitter } from './createEmitter';
import { createFakeAlarmScheduler } from './createFakeAlarmScheduler';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeBilling } from './createFakeBilling';
import { createFakeCalendar } from './createFakeCalendar';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeClock } from './createFakeClock';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLinkSource } from './createFakeLinkSource';
import { createFakeLiveActivities } from './createFakeLiveActivities';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNoisePlayer } from './createFakeNoisePlayer';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeSyncStore } from './createFakeSyncStore';
import { createFakeWidgetPublisher } from './createFakeWidgetPublisher';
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
    shareText: async (_text: string): Promise<void> => {},
    tiltSensor: createEmitter<number>(),
    alarmScheduler: createFakeAlarmScheduler(host),
    billing: createFakeBilling(host, clock),
    calendar: createFakeCalendar(host),
    clipboard: createFakeClipboard(),
    keychain: createFakeKeychain(host),
    linkSource: createFakeLinkSource(),
    liveActivities: createFakeLiveActivities(host, clock),
    noisePlayer: createFakeNoisePlayer(),
    syncStore: createFakeSyncStore(host, clock),
    widgetPublisher: createFakeWidgetPublisher(host),
  } satisfies Services;
  return { ...services, keyValueStore, network: createFakeNetwork(host) };
}
