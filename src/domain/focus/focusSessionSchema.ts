import { rowSchema } from '../tables/rowSchema';

export const focusSessionSchema = rowSchema;
