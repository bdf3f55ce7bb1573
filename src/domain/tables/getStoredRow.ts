import { getArchivedItem } from '../queue/queueArchive';
import type { AnyRow } from './rowSchema';
import type { TableName, Tables } from './tables';

/** Returns the row `id` of the table `name`, whether it is live, deleted or archived. */
export function getStoredRow(
  tables: Tables,
  name: TableName,
  id: string,
): AnyRow | undefined {
  const row: AnyRow | undefined = tables[name][id];
  return row ?? (name === 'queueItems' ? getArchivedItem(tables, id) : row);
}
