import { groupBy } from '../collections/groupBy';
import { getArchivedItems, type QueueTables } from './queueArchive';
import { compareQueueItems } from './queuedItems';
import type { QueueItem } from './queueItemSchema';

/** The items that one kickoff sent. */
export type SentBatch = { sentAt: number; items: QueueItem[] };

/** Returns the sent items, archived or not, by kickoff, newest kickoff first. */
export function getSentBatches(tables: QueueTables): SentBatch[] {
  const sentItems = [
    ...Object.values(tables.queueItems),
    ...getArchivedItems(tables),
  ]
    .filter(item => item.deletedAt === null && item.status === 'sent')
    .sort(compareQueueItems);
  // Sync merges `status` and `sentAt` separately, so a sent item may lack `sentAt`.
  return groupBy(sentItems, item => item.sentAt ?? item.updatedAt)
    .map(([sentAt, items]) => ({ sentAt, items }))
    .sort((a, b) => b.sentAt - a.sentAt);
}
