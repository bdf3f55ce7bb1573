import { deleteRow, type Edit } from './edits';
import { getLiveRow, getLiveRows, type Tables } from './tables';

/** Deletes the rows whose parent is gone, which a kill between two tables' writes can leave. */
export function deleteOrphanRows(tables: Tables): Edit[] {
  return getLiveRows(tables.usageWindows)
    .filter(row => getLiveRow(tables.accounts, row.accountId) === null)
    .map(row => deleteRow('usageWindows', row.id));
}
