import { z } from 'zod';
import { idSchema, rowSchema } from '../tables/rowSchema';
import { modelUsageSchema } from './modelUsageSchema';

/**
 * One account's old `modelUsage` rows of one year, packed so that loading validates
 * one string instead of hundreds of rows. Each device builds its own; it is never synced.
 */
export const costArchiveSchema = rowSchema.extend({
  accountId: idSchema,
  /** The year of each `weekStart`, as YYYY. */
  year: z.string(),
  series: z.array(
    modelUsageSchema.pick({ model: true, source: true, deviceId: true }),
  ),
  /** See `packUsage` for the format. */
  packedUsage: z.string(),
});

export type CostArchive = z.infer<typeof costArchiveSchema>;

export function getCostArchiveId(accountId: string, weekStart: string): string {
  return `${accountId}/${getWeekYear(weekStart)}`;
}

export function getWeekYear(weekStart: string): string {
  return weekStart.slice(0, 'YYYY'.length);
}
