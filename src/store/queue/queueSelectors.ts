import { createSelector } from '@reduxjs/toolkit';
import { getKnownProjects } from '../../domain/queue/knownProjects';
import { getQueuedItems } from '../../domain/queue/queuedItems';
import { groupQueueItems } from '../../domain/queue/queueGroups';
import type { QueueItem } from '../../domain/queue/queueItemSchema';
import { getSentBatches } from '../../domain/queue/sentBatches';
import type { Table } from '../../domain/tables/tables';
import type { RootState } from '../storeTypes';

function selectQueueTable(state: RootState): Table<QueueItem> {
  return state.tables.queueItems;
}

export const selectQueuedItems = createSelector(
  [selectQueueTable],
  getQueuedItems,
);

export const selectQueueGroups = createSelector(
  [selectQueuedItems],
  groupQueueItems,
);

export const selectSentBatches = createSelector(
  [selectQueueTable, (state: RootState) => state.tables.queueArchives],
  (queueItems, queueArchives) => getSentBatches({ queueItems, queueArchives }),
);

export const selectKnownProjects = createSelector(
  [selectQueueTable],
  getKnownProjects,
);

export const selectSelectedItems = createSelector(
  [selectQueuedItems, (state: RootState) => state.queue.selectedIds],
  (items, selectedIds) => items.filter(item => item.id in selectedIds),
);

export function selectIsItemSelected(
  state: RootState,
  itemId: string,
): boolean {
  return itemId in state.queue.selectedIds;
}

export const selectUncheckedCount = createSelector(
  [
    (state: RootState) => state.queue.selectedIds,
    (_state: RootState, items: readonly QueueItem[]) => items,
  ],
  (selectedIds, items) =>
    items.filter(item => !(item.id in selectedIds)).length,
);

/** The items that Home's card sends: the ticked ones, or the whole queue if none is ticked. */
export function selectKickoffItems(state: RootState): QueueItem[] {
  const selectedItems = selectSelectedItems(state);
  return selectedItems.length > 0 ? selectedItems : selectQueuedItems(state);
}
