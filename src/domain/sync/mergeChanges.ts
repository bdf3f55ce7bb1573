import { createTablesDraft } from '../tables/createTablesDraft';
import type { Tables } from '../tables/tables';
import { mergeRows } from './mergeRows';
import type { Change } from './unsentRows';

/** Returns `tables` with the pulled `changes` merged in. Their order and repetition make no difference. */
export function mergeChanges(
  tables: Tables,
  changes: readonly Change[],
): Tables {
  const draft = createTablesDraft(tables);
  for (const { table, row } of changes) {
    const localRow = draft.getRow(table, row.id);
    draft.setRow(table, row.id, mergeRows(table, localRow, row));
  }
  return draft.getTables();
}
