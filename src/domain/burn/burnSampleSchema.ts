import type { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';
import { pctSchema } from '../usageWindow/percent';

export const burnSampleSchema = rowSchema.extend({
  windowId: idSchema,
  at: instantSchema,
  pct: pctSchema,
});

export type BurnSample = z.infer<typeof burnSampleSchema>;
