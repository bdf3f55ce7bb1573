import { getDeviceSettings } from '../settings/settings';
import { getTransitionInstants } from '../widgets/buildWidgetSnapshot';
import { getAccountLimits, type GlanceState } from '../widgets/glanceState';
import type { PlannedActivity } from './liveActivitySchema';
import { planFocusActivity } from './planFocusActivity';
import { planWindowActivity } from './planWindowActivity';

export type ActivityPlan = {
  activities: PlannedActivity[];
  /** The next instant at which one of `activities` can change, or null. */
  nextChangeAt: number | null;
};

/** Returns every Live Activity that should be shown at `now`. */
export function planLiveActivities(
  state: GlanceState,
  now: number,
): ActivityPlan {
  if (!getDeviceSettings(state.tables).liveActivitiesOn) {
    return { activities: [], nextChangeAt: null };
  }
  const activities: PlannedActivity[] = [];
  const changeInstants: number[] = [];

  for (const account of state.accounts) {
    const limits = getAccountLimits(state.tables, account);
    const windowActivity = planWindowActivity(state, limits, now);
    if (windowActivity !== null) {
      activities.push(windowActivity);
      changeInstants.push(...getTransitionInstants(limits, now));
    }
  }
  const focusActivity = planFocusActivity(state, now);
  if (focusActivity !== null) {
    activities.push(focusActivity);
    changeInstants.push(focusActivity.activity.staleAt ?? Infinity);
  }
  const nextChangeAt = Math.min(...changeInstants);
  return {
    activities,
    nextChangeAt: Number.isFinite(nextChangeAt) ? nextChangeAt : null,
  };
}
