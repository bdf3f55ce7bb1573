import { applyEdits } from '../tables/applyEdits';
import type { Edit } from '../tables/edits';
import { deleteOrphanRows } from '../tables/orphanRows';
import type { Tables } from '../tables/tables';
import {
  dropUntouchedAccount,
  ensureSingleDefaultAccount,
} from './accountConflicts';
import { deleteStaleWindows, mergeOverlappingWindows } from './windowConflicts';

/** Restores the rules that span several rows, which merging a pull into `localTables` can break. */
export function resolveConflicts(
  mergedTables: Tables,
  localTables: Tables,
  defaultAccountName: string,
  now: number,
): Tables {
  const steps: ((tables: Tables) => Edit[])[] = [
    tables => dropUntouchedAccount(tables, defaultAccountName),
    tables => ensureSingleDefaultAccount(tables, defaultAccountName, now),
    tables => mergeOverlappingWindows(tables, localTables, now),
    tables => deleteStaleWindows(tables, now),
    tables => deleteOrphanRows(tables),
  ];
  return steps.reduce(
    (tables, getEdits) => applyEdits(tables, getEdits(tables), now),
    mergedTables,
  );
}
