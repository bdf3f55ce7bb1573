import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  getAppVersion(): string;
  /** Returns the IANA identifier of the device's time zone. */
  getTimeZone(): string;
  /** Returns the locale's date pattern for an hour, such as "h a" or "HH". */
  getHourPattern(): string;
  /** Starts `onTimeSettingsChange`. Call it after subscribing. */
  startObserving(): void;
  readonly onTimeSettingsChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceSettings');
