import { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';
import { pctSchema } from '../usageWindow/percent';
import { sourceSchema } from '../usageWindow/usageWindowSchema';

/** The last weekly reading of an account. Its `id` is the account's id. */
export const weeklyLimitSchema = rowSchema.extend({
  accountId: idSchema,
  pct: pctSchema.nullable(),
  resetsAt: instantSchema.nullable(),
  /** True if `resetsAt` was given only in whole hours or days, or was extrapolated. */
  isResetApproximate: z.boolean(),
  /** True if the pasted text had no session row, as on a plan with only a weekly limit. */
  isWeeklyOnly: z.boolean().optional(),
  source: sourceSchema,
  readAt: instantSchema,
});

export type WeeklyLimit = z.infer<typeof weeklyLimitSchema>;
