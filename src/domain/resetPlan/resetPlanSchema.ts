import { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';

/** When an account's window should reset. Its `id` is the account's id. */
export const resetPlanSchema = rowSchema.extend({
  accountId: idSchema,
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  /** The local weekdays of the reset, from 0 for Sunday. Empty for a single reset. */
  weekdays: z.array(z.int().min(0).max(6)),
  /** The instant of a single reset, or null if the plan repeats. */
  onceAt: instantSchema.nullable(),
});

export type ResetPlan = z.infer<typeof resetPlanSchema>;
