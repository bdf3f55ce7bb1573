import { findDraft, storeDraft } from '../../domain/queue/queueDrafts';
import { addQueueItem, editQueueItem } from '../../domain/queue/queueEdits';
import {
  getFormValues,
  type QueueFormValues,
  type QueueItemContent,
} from '../../domain/queue/queueItemForm';
import type { QueueItem } from '../../domain/queue/queueItemSchema';
import { deleteRow, purgeRow } from '../../domain/tables/edits';
import { getLiveRow } from '../../domain/tables/tables';
import { t } from '../../i18n/i18n';
import type { AppThunk } from '../storeTypes';
import {
  commitEdits,
  commitUndoableEdits,
  getEditContext,
} from '../tables/tableThunks';
import type { SheetProps } from '../ui/sheetRequests';
import { sheetClosed, toastShown } from '../ui/uiSlice';
import { pendingDraftCleared } from './queueSlice';

/** What the form starts from. It does not follow later changes of the item. */
export type QueueFormSource = {
  /** The item being edited, or null for a new item. */
  original: QueueItem | null;
  draftId: string;
  isDraftRestored: boolean;
  initialValues: QueueFormValues;
};

/** Changes no state. A link's `text` gets a draft of its own, so an earlier draft stays. */
export function readFormSource({
  itemId,
  text,
}: SheetProps<'queueItem'>): AppThunk<QueueFormSource> {
  return (_dispatch, getState, { createId }) => {
    const { queueDrafts, queueItems } = getState().tables;
    const original =
      itemId === undefined ? null : getLiveRow(queueItems, itemId);
    const draft = text ? null : findDraft(queueDrafts, original?.id ?? null);
    return {
      original,
      draftId: draft?.id ?? createId(),
      isDraftRestored: draft !== null,
      initialValues: {
        ...getFormValues(original),
        ...(text ? { text } : draft?.changes),
      },
    };
  };
}

export function storePendingDraft(): AppThunk {
  return (dispatch, getState) => {
    const { queue, tables } = getState();
    if (queue.pendingDraft !== null) {
      dispatch(pendingDraftCleared());
      dispatch(commitEdits(storeDraft(tables, queue.pendingDraft)));
    }
  };
}

/** Adds or updates the item and removes its draft. */
export function saveItem(
  { original, draftId }: QueueFormSource,
  content: QueueItemContent,
): AppThunk {
  return (dispatch, getState, services) => {
    const edits =
      original === null
        ? addQueueItem(
            getState().tables.queueItems,
            content,
            getEditContext(services),
          )
        : editQueueItem(original, content);
    dispatch(pendingDraftCleared());
    dispatch(commitEdits([...edits, purgeRow('queueDrafts', draftId)]));
    if (original === null) {
      dispatch(toastShown({ message: t('queue.toast.added') }));
    }
    services.haptics.play('success');
  };
}

export function discardDraft(draftId: string): AppThunk {
  return dispatch => {
    dispatch(sheetClosed());
    dispatch(
      commitUndoableEdits(
        [deleteRow('queueDrafts', draftId)],
        t('queue.toast.draftDiscarded'),
      ),
    );
  };
}
