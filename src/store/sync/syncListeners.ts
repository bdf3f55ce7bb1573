import { resolveConflicts } from '../../domain/sync/resolveConflicts';
import { SYNCED_TABLE_NAMES } from '../../domain/sync/syncedTables';
import { updateSyncState } from '../../domain/sync/syncState';
import { t } from '../../i18n/i18n';
import { createSyncEngine } from '../../sync/createSyncEngine';
import type { Replica } from '../../sync/Replica';
import {
  backgroundEntered,
  selectIsForeground,
} from '../environment/environmentSlice';
import { isAppActivation } from '../listenerPredicates';
import { appStarted } from '../storage/storageSlice';
import type { ListenerContext, RootState } from '../storeTypes';
import { editsCommitted, tablesSynced } from '../tables/tablesReducer';
import { commitEdits } from '../tables/tableThunks';
import { toastShown } from '../ui/uiSlice';
import { selectIsSyncEnabled, selectUnsentCount } from './syncSelectors';
import {
  cloudDeletionFinished,
  cloudDeletionRequested,
  syncRequested,
  syncRestartRequested,
  syncStatusChanged,
} from './syncSlice';
import { setSyncOn } from './syncThunks';

function canSync(state: RootState): boolean {
  return (
    state.storage.status === 'ready' &&
    !state.sync.isDeleting &&
    selectIsSyncEnabled(state)
  );
}

function hasSyncedTableChanged(
  state: RootState,
  previousState: RootState,
): boolean {
  return SYNCED_TABLE_NAMES.some(
    name => state.tables[name] !== previousState.tables[name],
  );
}

function createStoreReplica({ dispatch, getState }: ListenerContext): Replica {
  return {
    getTables: () => getState().tables,
    setTables: tables => dispatch(tablesSynced(tables)),
    isEnabled: () => canSync(getState()),
    pulledTableNames: SYNCED_TABLE_NAMES,
    resolveConflicts: (tables, now) =>
      resolveConflicts(
        tables,
        getState().tables,
        t('common.defaultAccountName'),
        now,
      ),
  };
}

/** Syncs at launch, in the foreground, after a change and when iCloud reports one. */
export function startSyncListeners(context: ListenerContext): void {
  const { dispatch, getState, services, startListening } = context;
  const { appVersion, clock, logger, syncStore } = services;
  const engine = createSyncEngine({
    replica: createStoreReplica(context),
    syncStore,
    clock,
    appVersion,
    logger,
    getRandom: () => Math.random(),
    canStartTimer: () => selectIsForeground(getState()),
    onStatusChange: status => dispatch(syncStatusChanged(status)),
  });

  startListening({
    actionCreator: appStarted,
    effect: ({ payload }) => {
      if (payload.hasRecoveredData) {
        // A full pull brings back the rows that the damaged table lost.
        const { tables } = getState();
        dispatch(commitEdits(updateSyncState(tables, { fullPullAt: 0 })));
      }
      syncStore.subscribe(() => {
        dispatch(syncRequested());
        return context.waitForListeners();
      });
    },
  });

  startListening({
    predicate: (action, state, previousState) => {
      if (!canSync(state) || !canSync(previousState)) {
        return canSync(state) !== canSync(previousState);
      }
      if (editsCommitted.match(action)) {
        return (
          hasSyncedTableChanged(state, previousState) &&
          selectUnsentCount(state) > 0
        );
      }
      // Entering the background turns a pending retry into one last attempt.
      return backgroundEntered.match(action)
        ? state.sync.problem !== null
        : syncRequested.match(action) || isAppActivation(action, state);
    },
    effect: engine.requestSync,
  });

  startListening({
    actionCreator: syncRestartRequested,
    effect: engine.restartSync,
  });

  startListening({
    actionCreator: cloudDeletionRequested,
    effect: async () => {
      const problem = await engine.deleteCloudData();
      if (problem === null) {
        dispatch(setSyncOn(false));
        dispatch(toastShown({ message: t('sync.delete.done') }));
      }
      dispatch(cloudDeletionFinished(problem));
    },
  });
}
