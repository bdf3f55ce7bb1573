import { moveQueueItem } from '../../domain/queue/moveQueueItem';
import { markItemsQueued } from '../../domain/queue/queueEdits';
import type { QueueItem } from '../../domain/queue/queueItemSchema';
import { deleteRow } from '../../domain/tables/edits';
import { t } from '../../i18n/i18n';
import type { AppThunk } from '../storeTypes';
import { commitEdits, commitUndoableEdits } from '../tables/tableThunks';
import { selectQueuedItems, selectUncheckedCount } from './queueSelectors';
import { selectionChanged } from './queueSlice';

/** Ticks all of `items`, or unticks them if all are ticked. */
export function toggleSelection(items: readonly QueueItem[]): AppThunk {
  return (dispatch, getState, { haptics }) => {
    const isSelected = selectUncheckedCount(getState(), items) > 0;
    dispatch(
      selectionChanged({ itemIds: items.map(({ id }) => id), isSelected }),
    );
    haptics.play('selection');
  };
}

/** Moves the item by `offset` positions within its group. A negative `offset` moves it up. */
export function moveItem(itemId: string, offset: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      commitEdits(moveQueueItem(selectQueuedItems(getState()), itemId, offset)),
    );
  };
}

export function deleteItem(itemId: string): AppThunk {
  return (dispatch, _getState, { haptics }) => {
    dispatch(
      commitUndoableEdits(
        [deleteRow('queueItems', itemId)],
        t('queue.toast.deleted'),
      ),
    );
    haptics.play('impact');
  };
}

export function requeueItems(items: readonly QueueItem[]): AppThunk {
  return (dispatch, _getState, { haptics }) => {
    dispatch(
      commitUndoableEdits(
        markItemsQueued(items),
        t('queue.toast.requeued', { count: items.length }),
      ),
    );
    haptics.play('selection');
  };
}
