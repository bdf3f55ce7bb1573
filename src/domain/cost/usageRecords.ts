import { getLiveRow, getLiveRows, type Tables } from '../tables/tables';
import { getCostArchiveId } from './costArchiveSchema';
import { getModelUsageId } from './modelUsageSchema';
import { unpackUsage, type UsageRecord } from './packUsage';

export type UsageTables = Pick<Tables, 'modelUsage' | 'costArchives'>;

/** Keeps the newest of the `records` that share an id, so a row that is also archived counts once. */
export function deduplicateUsage(
  records: readonly UsageRecord[],
): UsageRecord[] {
  const recordsById = new Map<string, UsageRecord>();
  for (const record of records) {
    const id = getModelUsageId(record);
    if (record.readAt >= (recordsById.get(id)?.readAt ?? -Infinity)) {
      recordsById.set(id, record);
    }
  }
  return [...recordsById.values()];
}

export function getArchivedUsage(
  { costArchives }: UsageTables,
  archiveId: string,
): readonly UsageRecord[] {
  const archive = getLiveRow(costArchives, archiveId);
  return archive === null ? [] : unpackUsage(archive);
}

/** Returns the account's records of one week, archived or not. */
export function getWeekUsage(
  tables: UsageTables,
  accountId: string,
  weekStart: string,
): UsageRecord[] {
  return deduplicateUsage(
    [
      ...getArchivedUsage(tables, getCostArchiveId(accountId, weekStart)),
      ...getLiveRows(tables.modelUsage),
    ].filter(
      record =>
        record.weekStart === weekStart && record.accountId === accountId,
    ),
  );
}

/** Returns the `weekStart` of the account's oldest record, or null if it has none. */
export function getFirstWeekStart(
  { modelUsage, costArchives }: UsageTables,
  accountId: string,
): string | null {
  const oldestArchives = getLiveRows(costArchives)
    .filter(archive => archive.accountId === accountId)
    .sort((a, b) => Number(a.year) - Number(b.year))
    .slice(0, 1);
  const weekStarts = [
    ...oldestArchives.flatMap(unpackUsage),
    ...getLiveRows(modelUsage).filter(row => row.accountId === accountId),
  ].map(record => record.weekStart);
  return weekStarts.sort()[0] ?? null;
}
