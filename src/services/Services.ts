import type { DeviceSettings } from '../domain/settings/settingsSchema';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { Haptics } from './Haptics';
import type { Logger } from './Logger';
import type { Notifier } from './Notifier';
import type { Repo } from './Repo';
import type { TiltSensor } from './TiltSensor';

/** Everything outside the app's own logic. The entry point supplies the implementations. */
export type Services = {
  appLifecycle: AppLifecycle;
  appVersion: string;
  clock: Clock;
  createId: () => string;
  haptics: Haptics;
  logger: Logger;
  notifier: Notifier;
  openSystemSettings: () => Promise<void>;
  repo: Repo;
  /** Applies the theme to system controls such as the keyboard and the time picker. */
  setSystemTheme: (theme: DeviceSettings['theme']) => void;
  tiltSensor: TiltSensor;
};
