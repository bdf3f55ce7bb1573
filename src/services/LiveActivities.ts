export interface LiveActivities {}
