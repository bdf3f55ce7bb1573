import { z } from 'zod';
import { idSchema, rowSchema } from '../tables/rowSchema';

export const queueDraftSchema = rowSchema.extend({
  /** The item being edited, or null for a new item. */
  itemId: idSchema.nullable(),
  /** Only the fields that the user changed, as typed. */
  changes: z
    .object({
      text: z.string(),
      project: z.string(),
      repoPath: z.string(),
      branch: z.string(),
    })
    .partial(),
});

export type QueueDraft = z.infer<typeof queueDraftSchema>;

export type DraftContent = Pick<QueueDraft, 'id' | 'itemId' | 'changes'>;
