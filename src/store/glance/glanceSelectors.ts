import {
  getWakeAlarmState,
  type WakeAlarmState,
} from '../../domain/alarms/wakeAlarms';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import type { GlanceState } from '../../domain/widgets/glanceState';
import { t } from '../../i18n/i18n';
import { selectUnlockedAccounts } from '../accounts/accountSelectors';
import { selectFaceId } from '../pro/proSelectors';
import type { RootState } from '../storeTypes';

export function selectGlanceState(state: RootState): GlanceState {
  return {
    tables: state.tables,
    accounts: selectUnlockedAccounts(state),
    faceId: selectFaceId(state),
    t,
  };
}

export type WakeAlarmStatus = WakeAlarmState | 'denied' | 'failed';

/** Returns whether the alarm of `usageWindow` will ring, or why not. */
export function selectWakeAlarmStatus(
  state: RootState,
  usageWindow: UsageWindow,
): WakeAlarmStatus {
  const { alarmPermission, hasAlarmError } = state.glance;
  if (alarmPermission === 'unsupported') {
    return 'unavailable';
  }
  const alarmState = getWakeAlarmState(state.tables, usageWindow);
  if (alarmState !== 'on') {
    return alarmState;
  }
  if (alarmPermission === 'denied') {
    return 'denied';
  }
  return hasAlarmError ? 'failed' : 'on';
}
