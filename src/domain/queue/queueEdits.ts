import {
  insertRow,
  updateRow,
  type Edit,
  type EditContext,
} from '../tables/edits';
import { getLiveRows, type Table } from '../tables/tables';
import { getChangedFields, type QueueItemContent } from './queueItemForm';
import type { QueueItem } from './queueItemSchema';

/** The distance between the `order` values of consecutive new items. */
export const ORDER_STEP = 1024;

/** Appends an item. Sent items count too, because a requeued item keeps its `order`. */
export function addQueueItem(
  queueItems: Table<QueueItem>,
  content: QueueItemContent,
  { now, createId }: EditContext,
): Edit[] {
  const lastOrder = getLiveRows(queueItems).reduce(
    (maxOrder, item) => Math.max(maxOrder, item.order),
    0,
  );
  return [
    insertRow('queueItems', createId(), {
      ...content,
      order: lastOrder + ORDER_STEP,
      status: 'queued',
      createdAt: now,
      sentAt: null,
    }),
  ];
}

/** Writes only the fields that differ from `original`, so another device's changes to the rest survive. */
export function editQueueItem(
  original: QueueItem,
  content: QueueItemContent,
): Edit[] {
  return [
    updateRow('queueItems', original.id, getChangedFields(original, content)),
  ];
}

export function markItemsSent(
  items: readonly QueueItem[],
  now: number,
): Edit[] {
  return items.map(item =>
    updateRow('queueItems', item.id, { status: 'sent', sentAt: now }),
  );
}

export function markItemsQueued(items: readonly QueueItem[]): Edit[] {
  return items.map(item =>
    updateRow('queueItems', item.id, { status: 'queued', sentAt: null }),
  );
}
