import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking, Share } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Logger } from '../services/Logger';
import type { Services } from '../services/Services';
import { createRepo } from '../storage/createRepo';
import { createSystemNoisePlayer } from './createSystemNoisePlayer';
import { createSystemTiltSensor } from './createSystemTiltSensor';
import NativeDeviceSettings from './specs/NativeDeviceSettings';
import { systemAlarmScheduler } from './systemAlarmScheduler';
import { systemAppLifecycle } from './systemAppLifecycle';
import { systemBilling } from './systemBilling';
import { systemCalendar } from './systemCalendar';
import { systemClipboard } from './systemClipboard';
import { systemClock } from './systemClock';
import { systemHaptics } from './systemHaptics';
import { systemKeychain } from './systemKeychain';
import { systemLinkSource } from './systemLinkSource';
import { systemLiveActivities } from './systemLiveActivities';
import { systemNotifier } from './systemNotifier';
import { systemSyncStore } from './systemSyncStore';
import { systemWidgetPublisher } from './systemWidgetPublisher';

export function createPlatformServices(): Services {
  const logger: Logger = {
    logError: (message, error) => console.error(message, error),
  };
  return {
    appLifecycle: systemAppLifecycle,
    appVersion: NativeDeviceSettings.getAppVersion(),
    clock: systemClock,
    createId: () => createUuid(),
    haptics: systemHaptics,
    logger,
    notifier: systemNotifier,
    openSystemSettings: () => Linking.openSettings(),
    repo: createRepo(AsyncStorage, systemClock.getNow),
    setSystemTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    shareText: async message => {
      await Share.share({ message });
    },
    // The library throws on import if its native side is absent.
    tiltSensor: createSystemTiltSensor(
      () => import('react-native-sensors'),
      logger,
    ),
    alarmScheduler: systemAlarmScheduler,
    billing: systemBilling,
    calendar: systemCalendar,
    clipboard: systemClipboard,
    keychain: systemKeychain,
    linkSource: systemLinkSource,
    liveActivities: systemLiveActivities,
    noisePlayer: createSystemNoisePlayer(),
    syncStore: systemSyncStore,
    widgetPublisher: systemWidgetPublisher,
  };
}
