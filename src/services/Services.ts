import type { DeviceSettings } from '../domain/settings/settingsSchema';
import type { AlarmScheduler } from './AlarmScheduler';
import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { Calendar } from './Calendar';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Haptics } from './Haptics';
import type { Keychain } from './Keychain';
import type { LinkSource } from './LinkSource';
import type { LiveActivities } from './LiveActivities';
import type { Logger } from './Logger';
import type { NoisePlayer } from './NoisePlayer';
import type { Notifier } from './Notifier';
import type { Repo } from './Repo';
import type { SyncStore } from './SyncStore';
import type { TiltSensor } from './TiltSensor';
import type { WidgetPublisher } from './WidgetPublisher';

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
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
  tiltSensor: TiltSensor;
  alarmScheduler: AlarmScheduler;
  billing: Billing;
  calendar: Calendar;
  clipboard: Clipboard;
  keychain: Keychain;
  linkSource: LinkSource;
  liveActivities: LiveActivities;
  noisePlayer: NoisePlayer;
  syncStore: SyncStore;
  widgetPublisher: WidgetPublisher;
};
