import { rowSchema } from '../tables/rowSchema';

export const resetPlanSchema = rowSchema;
