import { rowSchema } from '../tables/rowSchema';

export const focusChainSchema = rowSchema;
