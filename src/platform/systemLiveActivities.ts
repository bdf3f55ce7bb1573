import type { LiveActivities } from '../services/LiveActivities';
import NativeLiveActivities from './specs/NativeLiveActivities';

export const systemLiveActivities: LiveActivities = {
  isEnabled: () => NativeLiveActivities.isEnabled(),
  getKeys: () => NativeLiveActivities.getKeys(),
  start: activity => NativeLiveActivities.start(JSON.stringify(activity)),
  update: activity => NativeLiveActivities.update(JSON.stringify(activity)),
  end: key => NativeLiveActivities.end(key),
};
