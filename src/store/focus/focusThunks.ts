import {
  clearChain,
  saveChain,
  startChain,
} from '../../domain/focus/chainEdits';
import {
  advanceFocusChain,
  setChainEnd,
  stopFocusChain,
  type ChainCommand,
} from '../../domain/focus/focusChain';
import { getChainEnd } from '../../domain/focus/focusPlan';
import type { Noise } from '../../domain/settings/settingsSchema';
import type { Edit } from '../../domain/tables/edits';
import { t } from '../../i18n/i18n';
import { selectUnlockedAccounts } from '../accounts/accountSelectors';
import { selectTimeFormat } from '../environment/environmentSlice';
import { selectIsPro } from '../pro/proSlice';
import { requirePro } from '../pro/requirePro';
import { selectSettings } from '../settings/settingsSelectors';
import { changeSettings } from '../settings/settingsThunks';
import type { AppThunk } from '../storeTypes';
import { commitEdits, commitUndoableEdits } from '../tables/tableThunks';
import { toastDismissed } from '../ui/uiSlice';
import { selectChainOptions, selectRunningChain } from './focusSelectors';
import { nextQueueItemChosen, noiseChosen } from './focusSlice';

/** Advances the running chain, applies `command`, and passes any resulting edits to `commit`. */
export function changeChain(
  command: ChainCommand,
  commit: (edits: Edit[]) => AppThunk = commitEdits,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const storedChain = selectRunningChain(state);
    if (storedChain === null) {
      return;
    }
    const now = clock.getNow();
    const chain = command(advanceFocusChain(storedChain, now), now);
    if (chain !== storedChain) {
      const { timeZone } = selectTimeFormat(state);
      dispatch(commit(saveChain(state.tables, chain, timeZone)));
    }
  };
}

/** Brings the running chain up to date with the clock, its account and that account's window. */
export function reconcileChain(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      changeChain((chain, now) => {
        const isUnlocked =
          selectIsPro(state) &&
          selectUnlockedAccounts(state).some(
            ({ id }) => id === chain.accountId,
          );
        const chainEnd = getChainEnd(state.tables.usageWindows, chain, now);
        return isUnlocked
          ? setChainEnd(chain, chainEnd, now)
          : stopFocusChain(chain, now);
      }),
    );
  };
}

/** Starts a chain for the current account, unless one is running. */
export function startFocusChain(): AppThunk {
  return requirePro((dispatch, getState, { clock, createId, haptics }) => {
    dispatch(reconcileChain());
    const state = getState();
    if (selectRunningChain(state) === null) {
      const options = selectChainOptions(state, clock.getNow());
      dispatch(commitEdits(startChain(state.tables, createId(), options)));
      haptics.play('success');
    }
  });
}

export function stopRunningChain(): AppThunk {
  return changeChain(stopFocusChain, edits =>
    commitUndoableEdits(edits, t('focus.stopped')),
  );
}

export function dismissChainSummary(): AppThunk {
  return (dispatch, getState) => {
    // The Undo of Stop cannot bring back a cleared chain.
    dispatch(toastDismissed());
    dispatch(commitEdits(clearChain(getState().tables)));
  };
}

/** Links the running chain and the next one to `queueItemId`. Null removes the link. */
export function linkQueueItem(queueItemId: string | null): AppThunk {
  return dispatch => {
    dispatch(nextQueueItemChosen(queueItemId));
    dispatch(changeChain(chain => ({ ...chain, queueItemId })));
  };
}

export function chooseNoise(noise: Noise): AppThunk {
  return requirePro((dispatch, getState) => {
    const isReselected = noise === selectSettings(getState()).noise;
    dispatch(changeSettings({ noise }));
    dispatch(noiseChosen({ isReselected }));
  });
}
