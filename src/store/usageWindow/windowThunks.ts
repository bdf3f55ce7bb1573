import { deleteRow } from '../../domain/tables/edits';
import { formatClockTime } from '../../domain/time/formatTime';
import {
  editWindow,
  type WindowChanges,
} from '../../domain/usageWindow/editWindow';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import {
  startWindow,
  type StartWindowResult,
} from '../../domain/usageWindow/windowEdits';
import { editWeek, type WeekChanges } from '../../domain/weeklyLimit/weekEdits';
import { t } from '../../i18n/i18n';
import { selectCurrentAccount } from '../accounts/accountSelectors';
import { selectTimeFormat } from '../environment/environmentSlice';
import type { AppThunk } from '../storeTypes';
import { commitUndoableEdits, getEditContext } from '../tables/tableThunks';
import { sheetClosed, sheetOpened } from '../ui/uiSlice';
import { selectRunningWindow } from './windowSelectors';

/** A second start this soon after the first is the same tap, and needs no refusal. */
const DOUBLE_TAP_INTERVAL_MS = 1000;

function refuseStart({ id, end }: UsageWindow): AppThunk {
  return (dispatch, _getState, { haptics }) => {
    haptics.play('warning');
    dispatch(sheetOpened({ name: 'startRefusal', windowId: id, end }));
  };
}

/** Opens the Start sheet, or the refusal if a window is running. */
export function openStartSheet(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const runningWindow = selectRunningWindow(getState(), clock.getNow());
    dispatch(
      runningWindow === null
        ? sheetOpened({ name: 'start' })
        : refuseStart(runningWindow),
    );
  };
}

/** Starts a window for the current account at `start`, or now if `start` is null. */
export function startCurrentWindow(
  start: number | null,
): AppThunk<StartWindowResult> {
  return (dispatch, getState, services) => {
    const state = getState();
    const context = getEditContext(services);
    const result = startWindow(
      state.tables,
      selectCurrentAccount(state).id,
      start ?? context.now,
      context,
    );
    if (result.ok) {
      const time = formatClockTime(result.end, selectTimeFormat(state));
      dispatch(sheetClosed());
      dispatch(
        commitUndoableEdits(
          result.edits,
          t('usageWindow.toast.started', { time }),
        ),
      );
      services.haptics.play('success');
    } else if (
      result.error === 'already_running' &&
      Math.abs(context.now - result.runningWindow.endSetAt) >
        DOUBLE_TAP_INTERVAL_MS
    ) {
      dispatch(refuseStart(result.runningWindow));
    }
    return result;
  };
}

/** Applies typed values to the current account's window and week; an absent field stays as it is. */
export function editCurrentWindow({
  week = {},
  ...windowChanges
}: WindowChanges & { week?: WeekChanges }): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const accountId = selectCurrentAccount(state).id;
    const context = getEditContext(services);
    const edits = [
      ...editWindow(state.tables, accountId, windowChanges, context),
      ...editWeek(state.tables, accountId, week, context.now),
    ];
    dispatch(sheetClosed());
    if (edits.length > 0) {
      dispatch(commitUndoableEdits(edits, t('usageWindow.toast.edited')));
    }
  };
}

export function discardWindow(windowId: string): AppThunk {
  return dispatch => {
    dispatch(sheetClosed());
    dispatch(
      commitUndoableEdits(
        [deleteRow('usageWindows', windowId)],
        t('usageWindow.toast.discarded'),
      ),
    );
  };
}
