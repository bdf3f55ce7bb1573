import { DEFAULT_SETTINGS } from '../settings/settings';
import {
  getContentFieldNames,
  type AnyRow,
  type SyncMetadata,
} from '../tables/rowSchema';
import type { TableName } from '../tables/tables';
import { formatClock, getLaterClock, ZERO_CLOCK } from './hybridClock';

/** The clocks of a row's `sync` field, with its defaults filled in. */
export type RowClocks = {
  clock: string;
  deleteClock: string;
  fieldClocks: Readonly<Record<string, string>>;
};

/** Returns the clocks of `row`. A row without `sync` counts as written at its `updatedAt`. */
export function getRowClocks(table: TableName, row: AnyRow): RowClocks {
  if (row.sync !== undefined) {
    const { clock, deleteClock = clock, fieldClocks = {} } = row.sync;
    return { clock, deleteClock, fieldClocks };
  }
  const clock = formatClock(row.updatedAt);
  if (table !== 'settings') {
    return { clock, deleteClock: clock, fieldClocks: {} };
  }
  // Every device creates this row, and its default values must lose to any edit.
  const editedNames = getContentFieldNames(row).filter(
    name => row[name] !== (DEFAULT_SETTINGS as AnyRow)[name],
  );
  const editClock = getLaterClock(clock, formatClock(1));
  return {
    clock: ZERO_CLOCK,
    deleteClock: ZERO_CLOCK,
    fieldClocks: Object.fromEntries(editedNames.map(name => [name, editClock])),
  };
}

/** Returns `clocks` in their stored form, which leaves out the defaults. */
export function toSyncMetadata(clocks: RowClocks): SyncMetadata {
  const { clock, deleteClock, fieldClocks } = clocks;
  const metadata: SyncMetadata = { clock };
  if (deleteClock !== clock) {
    metadata.deleteClock = deleteClock;
  }
  if (Object.keys(fieldClocks).length > 0) {
    metadata.fieldClocks = fieldClocks;
  }
  return metadata;
}

export function getFieldClock(clocks: RowClocks, name: string): string {
  return clocks.fieldClocks[name] ?? clocks.clock;
}

export function getLatestClock(clocks: RowClocks): string {
  return Object.values(clocks.fieldClocks).reduce(
    getLaterClock,
    getLaterClock(clocks.clock, clocks.deleteClock),
  );
}

/** Returns the later of each clock of `a` and `b`. */
export function mergeClocks(a: RowClocks, b: RowClocks): RowClocks {
  const clock = getLaterClock(a.clock, b.clock);
  const fieldClocks: Record<string, string> = {};
  for (const name of Object.keys({ ...a.fieldClocks, ...b.fieldClocks })) {
    const fieldClock = getLaterClock(
      getFieldClock(a, name),
      getFieldClock(b, name),
    );
    if (fieldClock > clock) {
      fieldClocks[name] = fieldClock;
    }
  }
  const deleteClock = getLaterClock(a.deleteClock, b.deleteClock);
  return { clock, deleteClock, fieldClocks };
}

export function areClocksEqual(a: RowClocks, b: RowClocks): boolean {
  return (
    a.clock === b.clock &&
    a.deleteClock === b.deleteClock &&
    Object.keys({ ...a.fieldClocks, ...b.fieldClocks }).every(
      name => a.fieldClocks[name] === b.fieldClocks[name],
    )
  );
}
