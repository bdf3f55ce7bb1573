import type { LiveActivities } from '../services/LiveActivities';

export const systemLiveActivities: LiveActivities = {};
