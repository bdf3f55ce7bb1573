import { groupBy } from '../collections/groupBy';
import { getCostArchiveId, getWeekYear } from '../cost/costArchiveSchema';
import { packUsage } from '../cost/packUsage';
import { deduplicateUsage, getArchivedUsage } from '../cost/usageRecords';
import { getDeviceSettings } from '../settings/settings';
import { insertRow, purgeRow, type Edit } from '../tables/edits';
import { getLiveRows, type Tables } from '../tables/tables';
import { MODEL_USAGE_RETENTION_MS } from './isPastRetention';

/**
 * Moves old `modelUsage` rows into `costArchives`. Archiving a row again replaces its record.
 * Archives are not synced, so with sync on a row waits until it is sent.
 */
export function archiveModelUsage(tables: Tables, now: number): Edit[] {
  const { syncOn } = getDeviceSettings(tables);
  const oldRows = getLiveRows(tables.modelUsage).filter(
    row =>
      now - Date.parse(row.weekStart) > MODEL_USAGE_RETENTION_MS &&
      (!syncOn || row.sync?.isSent),
  );
  const groups = groupBy(oldRows, row =>
    getCostArchiveId(row.accountId, row.weekStart),
  );
  return [
    ...groups.map(([archiveId, rows]) =>
      insertRow('costArchives', archiveId, {
        accountId: rows[0].accountId,
        year: getWeekYear(rows[0].weekStart),
        ...packUsage(
          deduplicateUsage([...getArchivedUsage(tables, archiveId), ...rows]),
        ),
      }),
    ),
    ...oldRows.map(row => purgeRow('modelUsage', row.id)),
  ];
}
