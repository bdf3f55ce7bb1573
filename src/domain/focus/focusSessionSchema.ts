import { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';

/** One finished focus. Breaks and the running phase exist only in the chain's row. */
export const focusSessionSchema = rowSchema.extend({
  chainId: idSchema,
  /** The device that ran the focus. Only that device folds it into totals. */
  deviceId: idSchema,
  queueItemId: idSchema.nullable(),
  plannedMin: z.int().min(1),
  startedAt: instantSchema,
  endedAt: instantSchema,
  /** The local date of `endedAt`, as YYYY-MM-DD. */
  localDate: z.iso.date(),
  state: z.enum(['done', 'skipped']),
});

export type FocusSession = z.infer<typeof focusSessionSchema>;
