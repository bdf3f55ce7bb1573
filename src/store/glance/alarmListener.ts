import {
  buildWakeAlarms,
  transferWakeAlarms,
  type WakeAlarm,
} from '../../domain/alarms/wakeAlarms';
import { reconcileAlarms } from '../../notifications/reconcileAlarms';
import { createSerialRunner } from '../../services/createSerialRunner';
import { selectIsForeground } from '../environment/environmentSlice';
import type { ListenerContext } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';
import { selectGlanceState } from './glanceSelectors';
import { alarmPermissionRead, alarmsReconciled } from './glanceSlice';
import { isGlanceOutdated } from './isGlanceOutdated';

/** Keeps the system's alarms equal to the chosen resets, and asks for permission at the first one. */
export function startAlarmListener({
  dispatch,
  getState,
  services: { alarmScheduler, clock, logger },
  startListening,
}: ListenerContext): void {
  function getExpectedAlarms(): WakeAlarm[] {
    return buildWakeAlarms(selectGlanceState(getState()), clock.getNow());
  }

  async function updateAlarms(): Promise<void> {
    let permission = await alarmScheduler.getPermission();
    if (
      permission === 'undetermined' &&
      selectIsForeground(getState()) &&
      getExpectedAlarms().length > 0
    ) {
      await alarmScheduler.requestPermission();
      permission = await alarmScheduler.getPermission();
    }
    dispatch(alarmPermissionRead(permission));
    if (permission === 'granted') {
      const now = clock.getNow();
      await reconcileAlarms(alarmScheduler, getExpectedAlarms(), now);
    }
  }

  // A paste, a Mac's report or a sync can replace a window with one that has another id.
  startListening({
    predicate: (_action, state, previousState) =>
      state.tables.usageWindows !== previousState.tables.usageWindows,
    effect: (_action, { getOriginalState }) =>
      dispatch(
        commitEdits(
          transferWakeAlarms(
            getState().tables,
            getOriginalState().tables,
            clock.getNow(),
          ),
        ),
      ),
  });

  startListening({
    predicate: isGlanceOutdated,
    effect: createSerialRunner(async () => {
      try {
        await updateAlarms();
        dispatch(alarmsReconciled({ hasError: false }));
      } catch (error) {
        logger.logError('Reconciling the alarms failed', error);
        dispatch(alarmsReconciled({ hasError: true }));
      }
    }),
  });
}
