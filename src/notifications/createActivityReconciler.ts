import type { PlannedActivity } from '../domain/liveActivities/liveActivitySchema';
import type { LiveActivities } from '../services/LiveActivities';
import type { Logger } from '../services/Logger';

export type ActivityReconciler = (
  plan: readonly PlannedActivity[],
  isForeground: boolean,
) => Promise<void>;

/**
 * Returns a function that makes the shown Live Activities equal `plan`.
 * A failed call is logged and repeated by the next reconciliation. Calls must not overlap.
 */
export function createActivityReconciler(
  liveActivities: LiveActivities,
  logger: Logger,
): ActivityReconciler {
  /** The JSON last sent for each planned activity, by key. */
  let sentJsonByKey = new Map<string, string>();

  async function showActivity(
    { activity, canStart }: PlannedActivity,
    isShown: boolean,
    isForeground: boolean,
  ): Promise<void> {
    const { key } = activity.attributes;
    const json = JSON.stringify(activity);
    // An activity that was sent and is no longer shown was swiped away by the user.
    const wasDismissed = sentJsonByKey.has(key) && !isShown;
    if (wasDismissed || sentJsonByKey.get(key) === json) {
      return;
    }
    if (isShown) {
      await liveActivities.update(activity);
      sentJsonByKey.set(key, json);
    } else if (canStart && isForeground) {
      await liveActivities.start(activity);
      sentJsonByKey.set(key, json);
    }
  }

  return async (plan, isForeground) => {
    const shownKeys = new Set(await liveActivities.getKeys());
    const plannedKeys = new Set(
      plan.map(({ activity }) => activity.attributes.key),
    );
    sentJsonByKey = new Map(
      [...sentJsonByKey].filter(([key]) => plannedKeys.has(key)),
    );
    for (const key of shownKeys) {
      if (!plannedKeys.has(key)) {
        await liveActivities
          .end(key)
          .catch(error => logger.logError(`Ending "${key}" failed`, error));
      }
    }
    for (const planned of plan) {
      const { key } = planned.activity.attributes;
      await showActivity(planned, shownKeys.has(key), isForeground).catch(
        error => logger.logError(`Showing "${key}" failed`, error),
      );
    }
  };
}
