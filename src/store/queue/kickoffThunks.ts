import { composeKickoffText } from '../../domain/queue/composeKickoffText';
import { markItemsSent } from '../../domain/queue/queueEdits';
import { invertEdits } from '../../domain/tables/edits';
import { t } from '../../i18n/i18n';
import type { AppThunk } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';
import { sheetOpened, toastShown } from '../ui/uiSlice';
import { selectRunningWindow } from '../usageWindow/windowSelectors';
import { startCurrentWindow } from '../usageWindow/windowThunks';
import { selectKickoffItems, selectSelectedItems } from './queueSelectors';
import { selectionCleared } from './queueSlice';

/** Resolves to false, after telling the user, if the clipboard refuses `text`. */
function writeClipboard(text: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { clipboard, haptics, logger }) => {
    try {
      await clipboard.writeText(text);
      return true;
    } catch (error) {
      logger.logError('Clipboard.writeText failed', error);
      dispatch(toastShown({ message: t('queue.toast.copyFailed') }));
      haptics.play('warning');
      return false;
    }
  };
}

/** Copies the ticked items, marks them sent and shows the text. They stay queued if the copy fails. */
export function composeKickoff(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, haptics }) => {
    const items = selectSelectedItems(getState());
    const text = composeKickoffText(items, t);
    if (items.length > 0 && (await dispatch(writeClipboard(text)))) {
      dispatch(commitEdits(markItemsSent(items, clock.getNow())));
      dispatch(selectionCleared());
      dispatch(sheetOpened({ name: 'kickoffPreview', text }));
      haptics.play('success');
    }
  };
}

/** Copies the kickoff, starts a window and marks the items sent. One Undo reverts the window and the items. */
export function copyKickoffAndStart(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    // After a first tap, a second would replace the kickoff on the clipboard.
    if (selectRunningWindow(getState(), clock.getNow()) !== null) {
      return;
    }
    const items = selectKickoffItems(getState());
    const text = composeKickoffText(items, t);
    if (items.length === 0 || !(await dispatch(writeClipboard(text)))) {
      return;
    }
    const { tables } = getState();
    const result = dispatch(startCurrentWindow(null));
    if (result.ok) {
      const sentEdits = markItemsSent(items, clock.getNow());
      dispatch(commitEdits(sentEdits));
      dispatch(selectionCleared());
      dispatch(
        toastShown({
          message: t('queue.toast.copiedAndStarted'),
          undoEdits: invertEdits(tables, [...result.edits, ...sentEdits]),
        }),
      );
    }
  };
}

export function copyKickoffAgain(text: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { haptics }) => {
    if (await dispatch(writeClipboard(text))) {
      dispatch(toastShown({ message: t('queue.toast.copied') }));
      haptics.play('success');
    }
  };
}

export function shareKickoff(text: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { logger, shareText }) => {
    try {
      await shareText(text);
    } catch (error) {
      logger.logError('shareText failed', error);
      dispatch(toastShown({ message: t('queue.toast.shareFailed') }));
    }
  };
}
