import { rowSchema } from '../tables/rowSchema';

export const costArchiveSchema = rowSchema;
