import type { LiveActivity } from '../domain/liveActivities/liveActivitySchema';

export interface LiveActivities {
  /** Returns false on a device without Live Activities, or if the user turned them off in the system's settings. */
  isEnabled(): Promise<boolean>;
  /** Returns the keys of the activities that are shown. */
  getKeys(): Promise<string[]>;
  /** Rejects unless the app is in the foreground. */
  start(activity: LiveActivity): Promise<void>;
  update(activity: LiveActivity): Promise<void>;
  /** Removes the activity at once. */
  end(key: string): Promise<void>;
}
