import { rowSchema } from '../tables/rowSchema';

export const syncStateSchema = rowSchema;
