import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { applyEdits } from '../../domain/tables/applyEdits';
import type { Edit } from '../../domain/tables/edits';
import { EMPTY_TABLES, type Tables } from '../../domain/tables/tables';

export const tablesLoaded = createAction<Tables>('tables/loaded');

/** The sync engine merged pulled rows into the current tables, or flagged pushed ones. */
export const tablesSynced = createAction<Tables>('tables/synced');

export const editsCommitted = createAction<{
  edits: readonly Edit[];
  now: number;
}>('tables/editsCommitted');

// A plain reducer, because Immer would proxy and freeze thousands of rows.
export function tablesReducer(
  tables: Tables = EMPTY_TABLES,
  action: UnknownAction,
): Tables {
  if (tablesLoaded.match(action) || tablesSynced.match(action)) {
    return action.payload;
  }
  if (editsCommitted.match(action)) {
    return applyEdits(tables, action.payload.edits, action.payload.now);
  }
  return tables;
}
