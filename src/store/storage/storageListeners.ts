import { repairLostParents } from '../../domain/tables/repairLostParents';
import type { Tables } from '../../domain/tables/tables';
import { SECOND_MS } from '../../domain/time/durations';
import { t } from '../../i18n/i18n';
import type { CancelTimer } from '../../services/Clock';
import { createSerialRunner } from '../../services/createSerialRunner';
import { createTableWriter } from '../../storage/createTableWriter';
import { loadTables } from '../../storage/loadTables';
import {
  backgroundEntered,
  foregroundEntered,
  selectIsForeground,
} from '../environment/environmentSlice';
import { readCachedEntitlement } from '../pro/readCachedEntitlement';
import type { ListenerContext } from '../storeTypes';
import { tablesLoaded } from '../tables/tablesReducer';
import { repairTables } from './repairTables';
import {
  appStarted,
  loadFailed,
  storageRetryRequested,
  writeFinished,
} from './storageSlice';

export const STORAGE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Loads the tables, then writes each one that changes. A failure is retried while in the foreground. */
export function startStorageListeners({
  dispatch,
  getState,
  services,
  startListening,
}: ListenerContext): void {
  const { clock, logger, repo } = services;
  let writeChangedTables: (() => Promise<void>) | null = null;
  let cancelRetry: CancelTimer | null = null;

  function handleFailure(message: string, error: unknown): void {
    logger.logError(message, error);
    if (selectIsForeground(getState())) {
      cancelRetry = clock.startTimer(STORAGE_RETRY_DELAY_MS, runStorage);
    }
  }

  async function loadStoredTables(): Promise<void> {
    const [result] = await Promise.all([
      loadTables(repo),
      dispatch(readCachedEntitlement()),
    ]);
    if (result.status !== 'loaded') {
      dispatch(loadFailed(result.status));
      if (result.status === 'unreadable') {
        handleFailure('Repo.loadTable failed', result.error);
      }
      return;
    }
    const storedTables: Partial<Tables> = { ...result.tables };
    result.recoveredTableNames.forEach(name => delete storedTables[name]);
    writeChangedTables = createTableWriter(
      repo,
      storedTables,
      () => getState().tables,
    );
    dispatch(
      tablesLoaded(
        repairLostParents(
          result.tables,
          result.recoveredTableNames,
          t('common.defaultAccountName'),
        ),
      ),
    );
    dispatch(repairTables());
    dispatch(
      appStarted({ hasRecoveredData: result.recoveredTableNames.length > 0 }),
    );
  }

  const runStorage = createSerialRunner(async () => {
    cancelRetry?.();
    if (writeChangedTables === null) {
      await loadStoredTables();
      return;
    }
    try {
      await writeChangedTables();
      dispatch(writeFinished({ hasError: false }));
    } catch (error) {
      dispatch(writeFinished({ hasError: true }));
      handleFailure('Repo.saveTable failed', error);
    }
  });

  startListening({
    predicate: (action, state, previousState) =>
      state.tables !== previousState.tables ||
      storageRetryRequested.match(action) ||
      foregroundEntered.match(action) ||
      backgroundEntered.match(action),
    effect: runStorage,
  });
  runStorage();
}
