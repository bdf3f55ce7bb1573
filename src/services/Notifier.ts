import type { ScheduledAlert } from '../domain/alerts/alertTypes';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationOptions = Pick<
  ScheduledAlert,
  'isTimeSensitive' | 'link' | 'hasStartAction'
>;

export interface Notifier {
  /** Replaces a pending notification with the same `id`. Stores nothing without permission. */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    options: NotificationOptions,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every pending notification whose id begins with `accountId`. */
  cancelAll(accountId: string): Promise<void>;
  getPendingIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `undetermined`. */
  requestPermission(): Promise<NotificationPermission>;
}
