import { rowSchema } from '../tables/rowSchema';

export const focusTotalsSchema = rowSchema;
