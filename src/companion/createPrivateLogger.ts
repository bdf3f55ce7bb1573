import type { Logger } from '../services/Logger';
import { SyncError } from '../services/SyncStore';

/** Logs only an error's type, since the text of a file or parse error can quote a path or a transcript. */
export function createPrivateLogger(logger: Logger): Logger {
  return {
    logError: (message, error) =>
      logger.logError(
        message,
        error instanceof SyncError
          ? error.message
          : (error as Error | undefined)?.name,
      ),
  };
}
