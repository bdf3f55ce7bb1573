import { z } from 'zod';
import { instantSchema, rowSchema } from '../tables/rowSchema';

/** This device's progress. Its table is written last, so a stored cursor never precedes its rows. */
export const syncStateSchema = rowSchema.extend({
  /** The iCloud user that the cursor and the rows' `isSent` flags refer to. */
  userId: z.string().nullable().default(null),
  cursor: z.string().nullable().default(null),
  lastSyncedAt: instantSchema.nullable().default(null),
  /** When, and by which app version, every record was last pulled. */
  fullPullAt: instantSchema.default(0),
  fullPullAppVersion: z.string().default(''),
  /** The invalid or newer-version records since that pull began. */
  skippedCount: z.int().min(0).default(0),
});

export type SyncState = z.infer<typeof syncStateSchema>;
