import type {
  ActivityFrame,
  LiveActivity,
} from '../../src/domain/liveActivities/liveActivitySchema';
import type { LiveActivities } from '../../src/services/LiveActivities';
import type { FakeClock } from './createFakeClock';
import { createStoredState, type FakeHost, type StoredState } from './FakeHost';

type ActivitiesState = { isEnabled: boolean; activities: LiveActivity[] };

export type FakeLiveActivities = LiveActivities & {
  state: StoredState<ActivitiesState>;
  /** Returns the frame that the system shows for `activity` now. */
  getVisibleFrame(activity: LiveActivity): ActivityFrame;
};

export function createFakeLiveActivities(
  { deviceStorage }: FakeHost,
  clock: FakeClock,
): FakeLiveActivities {
  const state = createStoredState<ActivitiesState>(
    deviceStorage,
    'liveActivities',
    { isEnabled: true, activities: [] },
  );
  const getActivities = () => state.get().activities;
  return {
    state,
    getVisibleFrame: ({ frames, staleAt }) =>
      staleAt !== null && staleAt <= clock.getNow()
        ? frames.staleFrame
        : frames.frame,
    isEnabled: async () => state.get().isEnabled,
    getKeys: async () =>
      getActivities().map(({ attributes }) => attributes.key),
    // As on a phone, starting the same key twice shows two activities.
    start: async activity =>
      state.update({ activities: [...getActivities(), activity] }),
    update: async activity =>
      state.update({
        activities: getActivities().map(other =>
          other.attributes.key === activity.attributes.key ? activity : other,
        ),
      }),
    end: async key =>
      state.update({
        activities: getActivities().filter(
          ({ attributes }) => attributes.key !== key,
        ),
      }),
  };
}
