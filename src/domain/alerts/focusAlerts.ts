import type { AlertState, ScheduledAlert } from './alertTypes';

export function buildFocusAlerts(
  _state: AlertState,
  _now: number,
): ScheduledAlert[] {
  return [];
}
