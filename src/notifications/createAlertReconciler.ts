import type { ScheduledAlert } from '../domain/alerts/alertTypes';
import { isJsonEqual } from '../domain/collections/compare';
import type { Logger } from '../services/Logger';
import type { Notifier } from '../services/Notifier';

/** The id of the test alert, which is pending without being part of the schedule. */
export const TEST_ALERT_ID = 'test';

export type AlertReconciler = (
  schedule: readonly ScheduledAlert[],
  now: number,
) => Promise<void>;

/**
 * Returns a function that makes the notifier's pending alerts equal `schedule`.
 * A failed call is logged and repeated by the next reconciliation. Calls must not overlap.
 */
export function createAlertReconciler(
  notifier: Notifier,
  logger: Logger,
): AlertReconciler {
  // The notifier reports only ids, so the content of each pending alert is remembered here.
  const scheduledAlerts = new Map<string, ScheduledAlert>();

  async function cancelAlert(id: string): Promise<void> {
    try {
      await notifier.cancel(id);
      scheduledAlerts.delete(id);
    } catch (error) {
      logger.logError(`Notifier.cancel failed for id "${id}"`, error);
    }
  }

  async function scheduleAlert(alert: ScheduledAlert): Promise<void> {
    const { id, fireAt, title, body, ...options } = alert;
    try {
      scheduledAlerts.delete(id);
      await notifier.schedule(id, fireAt, title, body, options);
      scheduledAlerts.set(id, alert);
    } catch (error) {
      logger.logError(`Notifier.schedule failed for id "${id}"`, error);
    }
  }

  return async (schedule, now) => {
    const pendingIds = new Set(await notifier.getPendingIds());
    const expectedIds = new Set([
      TEST_ALERT_ID,
      ...schedule.map(alert => alert.id),
    ]);
    for (const id of pendingIds) {
      // A due alert has left the schedule, but the system may be about to deliver it.
      const isDue = (scheduledAlerts.get(id)?.fireAt ?? Infinity) <= now;
      if (!expectedIds.has(id) && !isDue) {
        await cancelAlert(id);
      }
    }
    for (const alert of schedule) {
      const isCurrent =
        pendingIds.has(alert.id) &&
        isJsonEqual(scheduledAlerts.get(alert.id), alert);
      if (!isCurrent) {
        await scheduleAlert(alert);
      }
    }
  };
}
