import { z } from 'zod';
import { instantSchema, rowSchema } from '../tables/rowSchema';

export const queueItemSchema = rowSchema.extend({
  text: z.string().min(1),
  project: z.string().nullable(),
  repoPath: z.string().nullable(),
  branch: z.string().nullable(),
  order: z.number(),
  status: z.enum(['queued', 'sent']),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
});

export type QueueItem = z.infer<typeof queueItemSchema>;
