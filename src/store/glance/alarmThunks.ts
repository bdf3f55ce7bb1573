import { setWakeAlarm } from '../../domain/alarms/wakeAlarms';
import type { AppThunk } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';

export function changeWakeAlarm(windowId: string, isOn: boolean): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { tables } = getState();
    dispatch(
      commitEdits([setWakeAlarm(tables, windowId, isOn, clock.getNow())]),
    );
  };
}
