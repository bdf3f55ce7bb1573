import { z } from 'zod';
import { instantSchema, rowSchema } from '../tables/rowSchema';

export const accountSchema = rowSchema.extend({
  name: z.string().min(1),
  createdAt: instantSchema,
  isDefault: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;
