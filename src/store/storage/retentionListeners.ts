import { RETENTION_STEPS } from '../../domain/retention/retentionSteps';
import { isAppActivation } from '../listenerPredicates';
import type { ListenerContext } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';

/** Prunes, folds and archives old rows at launch and foreground. */
export function startRetentionListeners({
  dispatch,
  getState,
  services: { clock },
  startListening,
}: ListenerContext): void {
  startListening({
    predicate: isAppActivation,
    effect: () =>
      RETENTION_STEPS.forEach(getEdits =>
        dispatch(commitEdits(getEdits(getState().tables, clock.getNow()))),
      ),
  });
}
