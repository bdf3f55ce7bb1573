import { z } from 'zod';
import { rowSchema } from '../tables/rowSchema';

/**
 * Old `queueItems` rows, packed so that loading validates one string instead of thousands
 * of rows. The table has at most one row. Each device builds its own; it is never synced.
 */
export const queueArchiveSchema = rowSchema.extend({
  /** One line per row: its id, 1 if iCloud has it or else 0, and its JSON, separated by tabs. */
  packedItems: z.string(),
});

export type QueueArchive = z.infer<typeof queueArchiveSchema>;
