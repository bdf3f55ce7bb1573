import { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';
import { moment } from '../time/moment';
import { pctSchema } from '../usageWindow/percent';
import { sourceSchema } from '../usageWindow/usageWindowSchema';

const tokenCountSchema = z.int().min(0);

export const tokenCountsSchema = z.object({
  input: tokenCountSchema,
  output: tokenCountSchema,
  cacheRead: tokenCountSchema,
  cacheWrite5m: tokenCountSchema,
  cacheWrite1h: tokenCountSchema,
});

export type TokenCounts = z.infer<typeof tokenCountsSchema>;

/** One row per account, model, week, source and device, so that no two writers share a row. */
export const modelUsageSchema = rowSchema.extend({
  accountId: idSchema,
  /**
   * A name as pasted ("Opus"), or a transcript's model id. An id has the suffix
   * `:fast` for fast mode, or `:long` for the price tier of long prompts.
   */
  model: z.string().min(1),
  /** The local date of the week's Monday, as YYYY-MM-DD. */
  weekStart: z.iso.date(),
  source: sourceSchema,
  deviceId: idSchema,
  pct: pctSchema.nullable(),
  tokens: tokenCountsSchema.nullable(),
  readAt: instantSchema,
});

export type ModelUsage = z.infer<typeof modelUsageSchema>;

export function getModelUsageId(
  key: Pick<
    ModelUsage,
    'accountId' | 'model' | 'weekStart' | 'source' | 'deviceId'
  >,
): string {
  return [
    key.accountId,
    key.weekStart,
    key.source,
    key.deviceId,
    key.model,
  ].join('/');
}

export function getWeekStart(instant: number, timeZone: string): string {
  return moment.tz(instant, timeZone).startOf('isoWeek').format('YYYY-MM-DD');
}
