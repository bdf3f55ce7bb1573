import {
  invertEdits,
  type Edit,
  type EditContext,
} from '../../domain/tables/edits';
import { deleteOrphanRows } from '../../domain/tables/orphanRows';
import type { Services } from '../../services/Services';
import type { AppThunk } from '../storeTypes';
import { toastDismissed, toastShown } from '../ui/uiSlice';
import { editsCommitted } from './tablesReducer';

export function getEditContext({ clock, createId }: Services): EditContext {
  return { now: clock.getNow(), createId };
}

export function commitEdits(edits: readonly Edit[]): AppThunk {
  return (dispatch, _getState, { clock }) => {
    if (edits.length > 0) {
      dispatch(editsCommitted({ edits, now: clock.getNow() }));
    }
  };
}

/** Commits `edits` and shows `message` in a toast whose Undo commits their inverse. */
export function commitUndoableEdits(
  edits: readonly Edit[],
  message: string,
): AppThunk {
  return (dispatch, getState) => {
    const undoEdits = invertEdits(getState().tables, edits);
    dispatch(commitEdits(edits));
    dispatch(toastShown({ message, undoEdits }));
  };
}

export function undoToastEdits(): AppThunk {
  return (dispatch, getState) => {
    const undoEdits = getState().ui.toast?.undoEdits ?? [];
    dispatch(toastDismissed());
    dispatch(commitEdits(undoEdits));
    // A pull may have deleted the account of a restored row while the toast was shown.
    dispatch(commitEdits(deleteOrphanRows(getState().tables)));
  };
}
