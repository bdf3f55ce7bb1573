import { getLiveRows, type Table } from '../tables/tables';
import type { QueueItem } from './queueItemSchema';

/** Compares by `order`, then `createdAt`, then `id`. */
export function compareQueueItems(a: QueueItem, b: QueueItem): number {
  return (
    a.order - b.order || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1)
  );
}

/** Returns the items that are not sent, in queue order. */
export function getQueuedItems(queueItems: Table<QueueItem>): QueueItem[] {
  return getLiveRows(queueItems)
    .filter(item => item.status === 'queued')
    .sort(compareQueueItems);
}
