import { planLiveActivities } from '../../domain/liveActivities/planLiveActivities';
import { createActivityReconciler } from '../../notifications/createActivityReconciler';
import type { CancelTimer } from '../../services/Clock';
import { createSerialRunner } from '../../services/createSerialRunner';
import {
  backgroundEntered,
  selectIsForeground,
} from '../environment/environmentSlice';
import type { ListenerContext } from '../storeTypes';
import { selectGlanceState } from './glanceSelectors';
import { activityPermissionRead } from './glanceSlice';
import { isGlanceOutdated } from './isGlanceOutdated';

/** Keeps the Live Activities equal to their plan: after each change, and at each transition while in the foreground. */
export function startActivityListener({
  dispatch,
  getState,
  services: { clock, liveActivities, logger },
  startListening,
}: ListenerContext): void {
  const reconcileActivities = createActivityReconciler(liveActivities, logger);
  let cancelTimer: CancelTimer | null = null;

  const updateActivities = createSerialRunner(async () => {
    const isEnabled = await liveActivities.isEnabled();
    dispatch(activityPermissionRead(isEnabled));
    const state = getState();
    const isForeground = selectIsForeground(state);
    const now = clock.getNow();
    const { activities, nextChangeAt } = planLiveActivities(
      selectGlanceState(state),
      now,
    );
    cancelTimer?.();
    cancelTimer =
      isForeground && nextChangeAt !== null
        ? clock.startTimer(nextChangeAt - now, handleTimeout)
        : null;
    await reconcileActivities(isEnabled ? activities : [], isForeground);
  });

  function handleTimeout(): void {
    updateActivities().catch(error =>
      logger.logError('Updating the Live Activities failed', error),
    );
  }

  startListening({
    predicate: isGlanceOutdated,
    effect: updateActivities,
  });
  startListening({
    actionCreator: backgroundEntered,
    effect: () => cancelTimer?.(),
  });
}
