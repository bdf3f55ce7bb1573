import { getLiveRows, type Table } from '../tables/tables';
import type { QueueItem } from './queueItemSchema';

/** Returns the items that are not sent, by `order`, then `createdAt`, then `id`. */
export function getQueuedItems(queueItems: Table<QueueItem>): QueueItem[] {
  return getLiveRows(queueItems)
    .filter(item => item.status === 'queued')
    .sort(
      (a, b) =>
        a.order - b.order ||
        a.createdAt - b.createdAt ||
        (a.id < b.id ? -1 : 1),
    );
}
