import {
  createPlanSchedule,
  setResetPlan,
  type PlanChoice,
} from '../../domain/resetPlan/resetPlans';
import { deleteRow, type Edit } from '../../domain/tables/edits';
import { applyReading } from '../../domain/usageText/applyReading';
import type { UsageReading } from '../../domain/usageText/usageReading';
import { deleteWeek } from '../../domain/weeklyLimit/weekEdits';
import { t } from '../../i18n/i18n';
import { selectCurrentAccount } from '../accounts/accountSelectors';
import { selectTimeFormat } from '../environment/environmentSlice';
import type { AppThunk } from '../storeTypes';
import { commitUndoableEdits, getEditContext } from '../tables/tableThunks';
import { sheetClosed } from '../ui/uiSlice';

function commitSheetEdits(edits: Edit[], message: string): AppThunk {
  return dispatch => {
    dispatch(sheetClosed());
    dispatch(commitUndoableEdits(edits, message));
  };
}

/** Saves the numbers that were parsed at `readAt`. The text itself never reaches the store. */
export function savePastedReading(
  reading: UsageReading,
  readAt: number,
): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const edits = applyReading(
      state.tables,
      reading,
      {
        accountId: selectCurrentAccount(state).id,
        source: 'paste',
        readAt,
        timeZone: selectTimeFormat(state).timeZone,
      },
      getEditContext(services),
    );
    dispatch(commitSheetEdits(edits, t('paste.saved')));
    services.haptics.play('success');
  };
}

export function clearWeek(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const edits = deleteWeek(
      state.tables,
      selectCurrentAccount(state).id,
      clock.getNow(),
    );
    dispatch(commitSheetEdits(edits, t('week.edit.cleared')));
  };
}

export function saveResetPlan(choice: PlanChoice): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const edits = setResetPlan(
      state.tables,
      selectCurrentAccount(state).id,
      createPlanSchedule(
        choice,
        clock.getNow(),
        selectTimeFormat(state).timeZone,
      ),
    );
    dispatch(commitSheetEdits(edits, t('week.plan.saved')));
  };
}

export function removeResetPlan(): AppThunk {
  return (dispatch, getState) => {
    const edits = [
      deleteRow('resetPlans', selectCurrentAccount(getState()).id),
    ];
    dispatch(commitSheetEdits(edits, t('week.plan.removed')));
  };
}
