import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Logger } from '../services/Logger';
import type { Services } from '../services/Services';
import { createRepo } from '../storage/createRepo';
import { createSystemTiltSensor } from './createSystemTiltSensor';
import NativeDeviceSettings from './specs/NativeDeviceSettings';
import { systemAppLifecycle } from './systemAppLifecycle';
import { systemClock } from './systemClock';
import { systemHaptics } from './systemHaptics';
import { systemNotifier } from './systemNotifier';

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
    tiltSensor: createSystemTiltSensor(logger),
  };
}
