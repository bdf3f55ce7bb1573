import type { Account } from '../accounts/accountSchema';
import type { AlertState, ScheduledAlert } from './alertTypes';

export function buildBurnAlerts(
  _state: AlertState,
  _account: Account,
): ScheduledAlert[] {
  return [];
}
