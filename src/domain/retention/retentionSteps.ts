import { foldOldSessions } from '../focus/focusTotals';
import { eraseOldTombstones } from '../sync/tombstones';
import type { Edit } from '../tables/edits';
import type { Tables } from '../tables/tables';
import { archiveQueueItems } from './archiveQueueItems';
import { pruneUsageHistory } from './pruneUsageHistory';

/** Everything that bounds the growth of the tables. Each step reads the result of the one before. */
export const RETENTION_STEPS: readonly ((
  tables: Tables,
  now: number,
) => Edit[])[] = [
  pruneUsageHistory,
  foldOldSessions,
  eraseOldTombstones,
  archiveQueueItems,
];
