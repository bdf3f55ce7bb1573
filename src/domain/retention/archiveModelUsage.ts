import { getCostArchiveId, getWeekYear } from '../cost/costArchiveSchema';
import type { ModelUsage } from '../cost/modelUsageSchema';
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
  const rowsByArchiveId = new Map<string, ModelUsage[]>();
  for (const row of oldRows) {
    const archiveId = getCostArchiveId(row.accountId, row.weekStart);
    const rows = rowsByArchiveId.get(archiveId) ?? [];
    rows.push(row);
    rowsByArchiveId.set(archiveId, rows);
  }
  return [
    ...Array.from(rowsByArchiveId, ([archiveId, rows]) =>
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
