import { getLiveRows, type Table } from '../tables/tables';
import { groupItems } from './groupItems';
import { compareQueueItems } from './queuedItems';
import type { QueueItem } from './queueItemSchema';

/** The items that one kickoff sent. */
export type SentBatch = { sentAt: number; items: QueueItem[] };

/** Returns the sent items by kickoff, newest kickoff first. */
export function getSentBatches(queueItems: Table<QueueItem>): SentBatch[] {
  const sentItems = getLiveRows(queueItems)
    .filter(item => item.status === 'sent')
    .sort(compareQueueItems);
  // Sync merges `status` and `sentAt` separately, so a sent item may lack `sentAt`.
  return groupItems(sentItems, item => item.sentAt ?? item.updatedAt)
    .map(([sentAt, items]) => ({ sentAt, items }))
    .sort((a, b) => b.sentAt - a.sentAt);
}
