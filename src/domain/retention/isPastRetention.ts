import type { BurnSample } from '../burn/burnSampleSchema';
import type { Row } from '../tables/rowSchema';
import type { TableName } from '../tables/tables';
import { DAY_MS, WEEK_MS } from '../time/durations';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';

const SAMPLE_RETENTION_MS = 7 * DAY_MS;
const WINDOW_RETENTION_MS = 90 * DAY_MS;
/** After this long a `modelUsage` row moves to `costArchives`. */
export const MODEL_USAGE_RETENTION_MS = 12 * WEEK_MS;
/** A window can be deleted before its end. Its tombstone must outlive every live copy. */
const MAX_END_AFTER_DELETION_MS = WEEK_MS;

/**
 * Returns true if `row` can be dropped at `now`, from storage or from a sync pull.
 * It is false for a live `modelUsage` row of any age, which is archived instead.
 * Of a tombstone, only `deletedAt` is read.
 */
export function isPastRetention(
  tableName: TableName,
  row: Row,
  now: number,
): boolean {
  const { deletedAt } = row;
  switch (tableName) {
    case 'burnSamples':
      return now - (deletedAt ?? (row as BurnSample).at) > SAMPLE_RETENTION_MS;
    case 'usageWindows': {
      const end =
        deletedAt === null
          ? (row as UsageWindow).end
          : deletedAt + MAX_END_AFTER_DELETION_MS;
      return now - end > WINDOW_RETENTION_MS;
    }
    case 'modelUsage':
      return deletedAt !== null && now - deletedAt > MODEL_USAGE_RETENTION_MS;
    case 'costArchives':
      return deletedAt !== null;
    default:
      return false;
  }
}
