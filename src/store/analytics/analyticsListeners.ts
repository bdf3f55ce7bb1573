import { updateBurnAlertTimes } from '../../domain/burn/burnAlertTimes';
import { archiveModelUsage } from '../../domain/retention/archiveModelUsage';
import type { Edit } from '../../domain/tables/edits';
import { selectUnlockedAccounts } from '../accounts/accountSelectors';
import { isDerivedStateOutdated } from '../listenerPredicates';
import { selectIsPro } from '../pro/proSlice';
import type { ListenerContext } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';

/** Archives old usage that a pull delivers, and keeps the burn alerts' times current. */
export function startAnalyticsListeners({
  dispatch,
  getState,
  services: { clock },
  startListening,
}: ListenerContext): void {
  function commitNonEmptyEdits(edits: Edit[]): void {
    if (edits.length > 0) {
      dispatch(commitEdits(edits));
    }
  }

  // A sync pull can deliver years of old rows, which the next launch would have to load.
  startListening({
    predicate: (_action, state, previousState) =>
      state.storage.status === 'ready' &&
      state.tables.modelUsage !== previousState.tables.modelUsage,
    effect: () =>
      commitNonEmptyEdits(archiveModelUsage(getState().tables, clock.getNow())),
  });

  startListening({
    predicate: isDerivedStateOutdated,
    effect: () => {
      const state = getState();
      const accounts = selectIsPro(state) ? selectUnlockedAccounts(state) : [];
      commitNonEmptyEdits(
        updateBurnAlertTimes(state.tables, accounts, clock.getNow()),
      );
    },
  });
}
