import type { UnknownAction } from '@reduxjs/toolkit';
import { applyPairedReports } from '../../domain/pairing/applyReports';
import { findMacByCode } from '../../domain/pairing/pairedMacs';
import { getLiveRows } from '../../domain/tables/tables';
import { t } from '../../i18n/i18n';
import { isAppActivation } from '../listenerPredicates';
import type { ListenerContext, RootState } from '../storeTypes';
import { selectIsSyncEnabled } from '../sync/syncSelectors';
import { syncRequested, syncStatusChanged } from '../sync/syncSlice';
import { commitEdits } from '../tables/tableThunks';
import { sheetClosed, toastShown } from '../ui/uiSlice';
import {
  pairingFinished,
  pairingRequested,
  type PairingError,
} from './pairingSlice';
import { loadPairedMacs, savePairing } from './pairingThunks';

/** Returns a predicate that matches the end of a sync run that begins after `state`. */
function createSyncEndPredicate(
  state: RootState,
): (action: UnknownAction, currentState: RootState) => boolean {
  let pendingRunCount = state.sync.isRunning ? 2 : 1;
  return (action, currentState) => {
    if (syncStatusChanged.match(action) && !action.payload.isRunning) {
      pendingRunCount--;
    }
    return pendingRunCount === 0 || !selectIsSyncEnabled(currentState);
  };
}

function getMissingMacError({ sync, tables }: RootState): PairingError {
  if (sync.problem !== null) {
    return { kind: 'sync', problem: sync.problem };
  }
  const hasReports = getLiveRows(tables.desktopReports).length > 0;
  return { kind: hasReports ? 'wrong_code' : 'no_mac' };
}

function hasReportInputChanged(state: RootState, previous: RootState): boolean {
  return (
    state.tables.desktopReports !== previous.tables.desktopReports ||
    state.pairing.macs !== previous.pairing.macs ||
    !selectIsSyncEnabled(previous)
  );
}

/** Pairs with a Mac, and applies the reports of the paired ones. */
export function startPairingListeners({
  dispatch,
  getState,
  services: { clock, haptics },
  startListening,
}: ListenerContext): void {
  async function completePairing(code: string): Promise<PairingError | null> {
    const mac = findMacByCode(getState().tables.desktopReports, code);
    if (mac === null) {
      return getMissingMacError(getState());
    }
    if (!(await dispatch(savePairing(mac.macId, mac)))) {
      return { kind: 'keychain' };
    }
    if (getState().ui.sheet?.request.name === 'pairing') {
      dispatch(sheetClosed());
    }
    haptics.play('success');
    dispatch(toastShown({ message: t('pairing.done', { name: mac.name }) }));
    return null;
  }

  startListening({
    predicate: (action, state) =>
      isAppActivation(action, state) && state.pairing.macs === null,
    effect: () => dispatch(loadPairedMacs()),
  });

  startListening({
    actionCreator: pairingRequested,
    effect: async ({ payload }, { condition }) => {
      // The Mac may have published its code only seconds ago.
      const syncEnd = condition(createSyncEndPredicate(getState()));
      dispatch(syncRequested());
      await syncEnd;
      dispatch(pairingFinished(await completePairing(payload.code)));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSyncEnabled(state) && hasReportInputChanged(state, previousState),
    effect: () => {
      const { tables, pairing } = getState();
      const edits = applyPairedReports(
        tables,
        pairing.macs ?? [],
        clock.getNow(),
      );
      dispatch(commitEdits(edits));
    },
  });
}
