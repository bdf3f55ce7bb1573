import { clearSyncState } from '../domain/sync/syncState';
import { markAllRowsUnsent } from '../domain/sync/unsentRows';
import { applyEdits } from '../domain/tables/applyEdits';
import { MINUTE_MS, SECOND_MS } from '../domain/time/durations';
import type { CancelTimer } from '../services/Clock';
import { createSerialRunner } from '../services/createSerialRunner';
import type { Logger } from '../services/Logger';
import { SyncError, type SyncErrorCode } from '../services/SyncStore';
import type { SyncContext } from './Replica';
import { runSync } from './runSync';

export type SyncProblem =
  Exclude<SyncErrorCode, 'cursor_expired'> | 'different_user';

/** `problem` is that of the last finished run. */
export type SyncStatus = { isRunning: boolean; problem: SyncProblem | null };

export type SyncEngineOptions = SyncContext & {
  logger: Logger;
  /** Returns a number in [0, 1), for the retry jitter. */
  getRandom: () => number;
  /** Returns false while no timer may run, as in the background. */
  canStartTimer: () => boolean;
  onStatusChange: (status: SyncStatus) => void;
};

export type SyncEngine = {
  /** Resolves, and never rejects, after a run that began after this call. It replaces a pending retry. */
  requestSync(): Promise<void>;
  /** Treats the next run as the first, which ends a pause for `different_user` or `cloud_deleted`. */
  restartSync(): Promise<void>;
  /** Deletes everything from iCloud and nothing from this device. Disable the replica first. */
  deleteCloudData(): Promise<SyncProblem | null>;
};

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** The other problems last until the user acts. */
const RETRIED_PROBLEMS: readonly (SyncProblem | null)[] = [
  'offline',
  'quota_exceeded',
  'unavailable',
];

/** Returns true if only `restartSync` ends `problem`. */
export function isSyncPaused(
  problem: SyncProblem | null,
): problem is 'different_user' | 'cloud_deleted' {
  return problem === 'different_user' || problem === 'cloud_deleted';
}

/** Doubles with each failure up to the maximum, and is scaled to between 50% and 100% by `random`. */
function getRetryDelay(failureCount: number, random: number): number {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return (Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 + random)) / 2;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { replica, syncStore, clock, logger, onStatusChange } = options;
  let problem: SyncProblem | null = null;
  let failureCount = 0;
  let rateLimitEnd = -Infinity;
  let isRestartRequested = false;
  let cancelRetry: CancelTimer | null = null;

  function handleError(error: unknown): SyncProblem {
    const syncError = error instanceof SyncError ? error : null;
    if (syncError !== null && syncError.retryAfterMs > 0) {
      rateLimitEnd = clock.getNow() + syncError.retryAfterMs;
    }
    const code = syncError?.code ?? 'unavailable';
    if (code !== 'unavailable' && code !== 'cursor_expired') {
      return code;
    }
    logger.logError('A SyncStore call failed', error);
    return 'unavailable';
  }

  function resetProgress(): void {
    const tables = markAllRowsUnsent(replica.getTables());
    replica.setTables(applyEdits(tables, [clearSyncState()], clock.getNow()));
  }

  function scheduleRetry(): void {
    if (
      RETRIED_PROBLEMS.includes(problem) &&
      replica.isEnabled() &&
      options.canStartTimer()
    ) {
      const delayMs = Math.max(
        getRetryDelay(failureCount, options.getRandom()),
        rateLimitEnd - clock.getNow(),
      );
      cancelRetry = clock.startTimer(delayMs, requestSync);
    }
  }

  const requestSync = createSerialRunner(async () => {
    cancelRetry?.();
    if (isRestartRequested) {
      isRestartRequested = false;
      problem = null;
      resetProgress();
    }
    if (!replica.isEnabled()) {
      problem = null;
      failureCount = 0;
      rateLimitEnd = -Infinity;
    } else if (clock.getNow() >= rateLimitEnd) {
      onStatusChange({ isRunning: true, problem });
      problem = await runSync(options).catch(handleError);
      failureCount = problem === null ? 0 : failureCount + 1;
    }
    scheduleRetry();
    onStatusChange({ isRunning: false, problem });
  });

  return {
    requestSync,
    restartSync() {
      isRestartRequested = true;
      return requestSync();
    },
    async deleteCloudData() {
      // The replica is disabled, so this only waits for a run that is under way.
      await requestSync();
      try {
        await syncStore.deleteStorage();
      } catch (error) {
        return handleError(error);
      }
      resetProgress();
      return null;
    },
  };
}
