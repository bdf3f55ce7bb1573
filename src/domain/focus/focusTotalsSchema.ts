import { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';

/** One device's folded sessions of one year. The id is `deviceId:year`. */
export const focusTotalsSchema = rowSchema.extend({
  deviceId: idSchema,
  year: z.int(),
  /** One `MM-DD:focusCount:minutes;` entry per day. A string validates faster than 365 objects. */
  packedDays: z.string().regex(/^(?:\d\d-\d\d:\d+:\d+;)*$/),
  /** The watermark: the device's sessions of `year` that ended at or before it are in `packedDays`. */
  foldedThrough: instantSchema,
});

export type FocusTotals = z.infer<typeof focusTotalsSchema>;
