import type { WakeAlarm } from '../domain/alarms/wakeAlarms';

/** `unsupported` means that the system has no alarm service for apps. */
export type AlarmPermission =
  'unsupported' | 'undetermined' | 'granted' | 'denied';

export type SystemAlarm = { id: string; fireAt: number };

/** Alarms that sound in silent mode. */
export interface AlarmScheduler {
  getPermission(): Promise<AlarmPermission>;
  /** Shows the system prompt if the permission is `undetermined`. */
  requestPermission(): Promise<void>;
  /** Returns the alarms that are scheduled or ringing. */
  getAlarms(): Promise<SystemAlarm[]>;
  schedule(alarm: WakeAlarm): Promise<void>;
  cancel(id: string): Promise<void>;
}
