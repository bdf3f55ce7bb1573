import { compareStrings } from '../collections/compare';
import { getLiveRows, type Table } from '../tables/tables';
import type { QueueItem } from './queueItemSchema';

/** Compares by `order`, then `createdAt`, then `id`. */
export function compareQueueItems(a: QueueItem, b: QueueItem): number {
  return (
    a.order - b.order || a.createdAt - b.createdAt || compareStrings(a.id, b.id)
  );
}

/** Returns the items that are not sent, in queue order. */
export function getQueuedItems(queueItems: Table<QueueItem>): QueueItem[] {
  return getLiveRows(queueItems)
    .filter(item => item.status === 'queued')
    .sort(compareQueueItems);
}
