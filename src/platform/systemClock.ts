import { is24HourPattern } from '../domain/time/is24HourPattern';
import type { Clock } from '../services/Clock';
import NativeDeviceSettings from './specs/NativeDeviceSettings';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getTimeFormat: () => ({
    timeZone: NativeDeviceSettings.getTimeZone(),
    is24Hour: is24HourPattern(NativeDeviceSettings.getHourPattern()),
  }),
  startTimer(delayMs, onTimeout) {
    const timeoutId = setTimeout(onTimeout, delayMs);
    return () => clearTimeout(timeoutId);
  },
  subscribe(onChange) {
    const subscription = NativeDeviceSettings.onTimeSettingsChange(onChange);
    NativeDeviceSettings.startObserving();
    return () => subscription.remove();
  },
};
