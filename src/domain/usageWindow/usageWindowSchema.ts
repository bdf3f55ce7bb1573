import { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';
import { pctSchema } from './percent';

export const sourceSchema = z.enum(['manual', 'paste', 'desktop']);
export type Source = z.infer<typeof sourceSchema>;

export const usageWindowSchema = rowSchema.extend({
  accountId: idSchema,
  start: instantSchema,
  end: instantSchema,
  source: sourceSchema,
  /**
   * How `end` is known: from a tap on Start, from a reading or an edit (`exact`),
   * from a reading in whole hours (`approximate`), or from transcript times (`estimate`).
   */
  endBasis: z.enum(['start', 'exact', 'approximate', 'estimate']),
  endSetAt: instantSchema,
  /** Null while no percent is known. `pctSource` and `pctReadAt` are null with it. */
  sessionPct: pctSchema.nullable(),
  pctSource: sourceSchema.nullable(),
  pctReadAt: instantSchema.nullable(),
  /** True if `sessionPct` is scaled from token cost instead of reported. It is shown with "~". */
  isPctEstimated: z.boolean().optional(),
  /** Percent per hour over the whole window. It is stored before the window's samples are pruned. */
  finalRate: z.number().min(0).nullable().optional(),
});

export type UsageWindow = z.infer<typeof usageWindowSchema>;
