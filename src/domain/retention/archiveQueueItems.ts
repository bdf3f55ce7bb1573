import { getNewestProjectItems } from '../queue/knownProjects';
import {
  isItemArchived,
  packItems,
  QUEUE_ARCHIVE_ID,
} from '../queue/queueArchive';
import type { QueueItem } from '../queue/queueItemSchema';
import { insertRow, purgeRow, type Edit } from '../tables/edits';
import type { Tables } from '../tables/tables';
import { DAY_MS } from '../time/durations';

const SENT_ITEM_RETENTION_MS = 90 * DAY_MS;
/** The archive is written whole, so it waits for this many rows. */
export const MIN_ARCHIVE_BATCH_SIZE = 250;

function isOldSentItem(item: QueueItem, now: number): boolean {
  return (
    item.deletedAt === null &&
    item.status === 'sent' &&
    now - item.updatedAt > SENT_ITEM_RETENTION_MS
  );
}

/**
 * Moves old sent items and erased tombstones into the archive, except the items that project
 * suggestions read. The archive's table is written first, so a kill between two writes loses nothing.
 */
export function archiveQueueItems(tables: Tables, now: number): Edit[] {
  const rows = Object.values(tables.queueItems);
  const tombstones = rows.filter(row => row.sync?.isErased);
  const projectItems = new Set(getNewestProjectItems(tables.queueItems));
  const items = [
    ...rows.filter(row => isOldSentItem(row, now) && !projectItems.has(row)),
    ...tombstones,
  ];
  // The archived content of a deleted item is erased without waiting for a batch.
  const isDue =
    items.length >= MIN_ARCHIVE_BATCH_SIZE ||
    tombstones.some(({ id }) => isItemArchived(tables, id));
  return isDue
    ? [
        insertRow('queueArchives', QUEUE_ARCHIVE_ID, {
          packedItems: packItems(tables, items),
        }),
        ...items.map(({ id }) => purgeRow('queueItems', id)),
      ]
    : [];
}
