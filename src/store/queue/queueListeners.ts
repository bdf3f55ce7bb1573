import { purgeObsoleteDrafts } from '../../domain/queue/queueDrafts';
import { SECOND_MS } from '../../domain/time/durations';
import type { CancelTimer } from '../../services/Clock';
import { backgroundEntered } from '../environment/environmentSlice';
import { appStarted } from '../storage/storageSlice';
import type { ListenerContext } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';
import { storePendingDraft } from './queueFormThunks';
import { draftChanged } from './queueSlice';

export const DRAFT_WRITE_INTERVAL_MS = 2 * SECOND_MS;

/** Stores the form's draft at intervals during typing, and at once when the sheet or the app is left. */
export function startQueueListeners({
  dispatch,
  getState,
  services,
  startListening,
}: ListenerContext): void {
  let cancelTimer: CancelTimer | null = null;

  function flushDraft(): void {
    cancelTimer?.();
    cancelTimer = null;
    dispatch(storePendingDraft());
  }

  startListening({
    actionCreator: draftChanged,
    effect: () => {
      cancelTimer ??= services.clock.startTimer(
        DRAFT_WRITE_INTERVAL_MS,
        flushDraft,
      );
    },
  });
  startListening({
    predicate: (action, state, previousState) =>
      backgroundEntered.match(action) ||
      state.ui.sheet !== previousState.ui.sheet,
    effect: flushDraft,
  });
  startListening({
    actionCreator: appStarted,
    effect: () => dispatch(commitEdits(purgeObsoleteDrafts(getState().tables))),
  });
}
