import { getModelUsageId, getWeekStart } from '../cost/modelUsageSchema';
import { getDeviceSettings } from '../settings/settings';
import { upsertRow, type Edit, type EditContext } from '../tables/edits';
import { getLiveRow, type Tables } from '../tables/tables';
import { applySessionReading } from '../usageWindow/applySessionReading';
import { applyWeeklyReading } from '../weeklyLimit/weekEdits';
import type { ModelReading, ReadingOrigin, UsageReading } from './usageReading';

export type ReadingOptions = ReadingOrigin & { timeZone: string };

function applyModelReading(
  tables: Tables,
  { model, pct }: ModelReading,
  { accountId, source, readAt, timeZone }: ReadingOptions,
): Edit[] {
  const key = {
    accountId,
    model,
    source,
    weekStart: getWeekStart(readAt, timeZone),
    deviceId: getDeviceSettings(tables).deviceId,
  };
  const id = getModelUsageId(key);
  const tokens = getLiveRow(tables.modelUsage, id)?.tokens ?? null;
  return upsertRow(tables, 'modelUsage', id, { ...key, pct, tokens, readAt });
}

/** Returns the edits that store `reading` for an account. A limit that `reading` lacks stays as it is. */
export function applyReading(
  tables: Tables,
  { session, weekly, models }: UsageReading,
  options: ReadingOptions,
  context: EditContext,
): Edit[] {
  const isWeeklyOnly = options.source === 'paste' && session === null;
  return [
    ...(session ? applySessionReading(tables, session, options, context) : []),
    ...(weekly
      ? applyWeeklyReading(tables, weekly, options, isWeeklyOnly)
      : []),
    ...models.flatMap(model => applyModelReading(tables, model, options)),
  ];
}
