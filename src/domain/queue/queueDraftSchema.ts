import { rowSchema } from '../tables/rowSchema';

export const queueDraftSchema = rowSchema;
