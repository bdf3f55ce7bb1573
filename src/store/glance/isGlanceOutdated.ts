import type { UnknownAction } from '@reduxjs/toolkit';
import type { TableName } from '../../domain/tables/tables';
import { isDerivedStateOutdated } from '../listenerPredicates';
import type { RootState } from '../storeTypes';

/** The tables that widgets, Live Activities and alarms read. */
const INPUT_TABLE_NAMES: readonly TableName[] = [
  'accounts',
  'usageWindows',
  'weeklyLimits',
  'focusChains',
  'queueItems',
  'settings',
  'deviceSettings',
];

/** Matches like `isDerivedStateOutdated`, except for edits of other tables, such as a draft being typed. */
export function isGlanceOutdated(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  const isUnrelatedEdit =
    state.tables !== previousState.tables &&
    INPUT_TABLE_NAMES.every(
      name => state.tables[name] === previousState.tables[name],
    );
  return (
    !isUnrelatedEdit && isDerivedStateOutdated(action, state, previousState)
  );
}
