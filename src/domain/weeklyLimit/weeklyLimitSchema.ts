import { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';
import { pctSchema } from '../usageWindow/percent';
import { sourceSchema } from '../usageWindow/usageWindowSchema';

/** The last weekly reading of an account. Its `id` is the account's id. */
export const weeklyLimitSchema = rowSchema.extend({
  accountId: idSchema,
  pct: pctSchema.nullable(),
  resetsAt: instantSchema.nullable(),
  /** True if `resetsAt` was given only in whole hours or days. */
  isResetApproximate: z.boolean(),
  source: sourceSchema,
  readAt: instantSchema,
});

export type WeeklyLimit = z.infer<typeof weeklyLimitSchema>;
