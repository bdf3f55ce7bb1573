import type { Clock } from '../services/Clock';
import NativeDeviceSettings from './specs/NativeDeviceSettings';

/** In a Unicode date pattern, H and k are the 24-hour fields, and quoted text is literal. */
function is24HourPattern(pattern: string): boolean {
  return /[Hk]/.test(pattern.replace(/'[^']*'/g, ''));
}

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
