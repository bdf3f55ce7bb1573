import { updateBurnAlertTimes } from '../../domain/burn/burnAlertTimes';
import { archiveModelUsage } from '../../domain/retention/archiveModelUsage';
import { selectUnlockedAccounts } from '../accounts/accountSelectors';
import { isDerivedStateOutdated } from '../listenerPredicates';
import { selectIsPro } from '../pro/proSlice';
import type { ListenerContext } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';

/** Archives old usage as it arrives, and keeps the burn alerts' times current. */
export function startAnalyticsListeners({
  dispatch,
  getState,
  services: { clock },
  startListening,
}: ListenerContext): void {
  // A pull or a Mac's report can deliver years of old rows, which the next launch would have to load.
  startListening({
    predicate: (_action, state, previousState) =>
      state.storage.status === 'ready' &&
      state.tables.modelUsage !== previousState.tables.modelUsage,
    effect: () =>
      dispatch(
        commitEdits(archiveModelUsage(getState().tables, clock.getNow())),
      ),
  });

  startListening({
    predicate: isDerivedStateOutdated,
    effect: () => {
      const state = getState();
      const accounts = selectIsPro(state) ? selectUnlockedAccounts(state) : [];
      dispatch(
        commitEdits(
          updateBurnAlertTimes(state.tables, accounts, clock.getNow()),
        ),
      );
    },
  });
}
