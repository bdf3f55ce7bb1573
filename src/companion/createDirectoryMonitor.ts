import type { ModelPrice } from '../domain/cost/modelPriceSchema';
import type { Table } from '../domain/tables/tables';
import { MINUTE_MS } from '../domain/time/durations';
import type { WeeklyModelTotals } from '../domain/transcripts/tokenTotals';
import { createSerialRunner } from '../services/createSerialRunner';
import type { CompanionContext, DirectoryGrant } from './CompanionServices';
import { isWithinDirectory, updateDirectory } from './directories';
import type { CompanionStorage, Directory } from './openStorage';
import {
  openScanner,
  type Scanner,
  type ScanReport,
} from './scanner/openScanner';
import { waitForDelay } from './waitForDelay';

/** FSEvents can hold back an append until its writer closes the file, and Codex keeps a session's file open. */
const RESCAN_INTERVAL_MS = 5 * MINUTE_MS;

export type DirectoryScan = {
  directory: Directory;
  isReadable: boolean;
  /** Null until the directory is open. */
  report: ScanReport | null;
  /** The totals of the last complete scan, or null before the first. */
  totals: WeeklyModelTotals[] | null;
};

export type DirectoryMonitor = {
  /** Opens and closes directories until exactly `directories` are watched. */
  watch(directories: readonly Directory[]): void;
  /** Lists every directory again, and retries those that could not be opened. */
  rescanDirectories(): void;
  getScans(prices: Table<ModelPrice>): DirectoryScan[];
};

type Watch = {
  directory: Directory;
  scanner: Scanner | null;
  hasFailed: boolean;
  totals: WeeklyModelTotals[] | null;
};

export function createDirectoryMonitor(
  context: CompanionContext,
  storage: CompanionStorage,
): DirectoryMonitor {
  const { clock, directoryAccess, logger, requestUpdate } = context;
  let watches: Watch[] = [];

  function getPendingScanners(): Scanner[] {
    return watches.flatMap(({ scanner }) =>
      scanner && !scanner.isComplete() ? [scanner] : [],
    );
  }

  // Directories are read round-robin, so a long history does not delay another directory's window.
  const readPendingFiles = createSerialRunner(async () => {
    requestUpdate();
    while (getPendingScanners().length > 0) {
      for (const scanner of getPendingScanners()) {
        await scanner
          .runStep()
          .catch(error => logger.logError('Scanner.runStep failed', error));
      }
      requestUpdate();
      // The timer lets commands and file events run between two steps.
      await waitForDelay(clock, 0);
    }
  });

  function storeGrant(watch: Watch, grant: DirectoryGrant): void {
    const { id, path, bookmark } = watch.directory;
    if (grant.path !== path || grant.bookmark !== bookmark) {
      watch.directory = { ...watch.directory, ...grant };
      updateDirectory(storage, id, grant);
    }
  }

  async function openWatch(watch: Watch): Promise<void> {
    try {
      const grant = await directoryAccess.open(watch.directory.bookmark);
      storeGrant(watch, grant);
      const scanner = await openScanner({
        directory: grant.path,
        host: context.transcriptHost,
        store: context.keyValueStore,
        clock,
      });
      scanner.refresh();
      watch.scanner = scanner;
    } catch (error) {
      watch.hasFailed = true;
      logger.logError('Opening a transcript directory failed', error);
    }
    readPendingFiles();
  }

  function createWatch(directory: Directory): Watch {
    const watch = { directory, scanner: null, hasFailed: false, totals: null };
    openWatch(watch);
    return watch;
  }

  function rescanDirectories(): void {
    watches = watches.map(watch =>
      watch.hasFailed ? createWatch(watch.directory) : watch,
    );
    watches.forEach(({ scanner }) => scanner?.refresh());
    readPendingFiles();
  }

  function scheduleRescan(): void {
    clock.startTimer(RESCAN_INTERVAL_MS, () => {
      scheduleRescan();
      rescanDirectories();
    });
  }

  scheduleRescan();
  directoryAccess.subscribe(changedPaths => {
    for (const { directory, scanner } of watches) {
      const paths = changedPaths.filter(path =>
        isWithinDirectory(path, directory.path),
      );
      if (paths.length > 0) {
        scanner?.refresh(paths);
      }
    }
    readPendingFiles();
  });

  return {
    watch(directories) {
      const isSameGrant = (
        watch: Watch,
        { id, bookmark }: Directory,
      ): boolean =>
        watch.directory.id === id && watch.directory.bookmark === bookmark;
      watches
        .filter(
          watch =>
            !directories.some(directory => isSameGrant(watch, directory)),
        )
        .forEach(({ directory }) => directoryAccess.close(directory.path));
      watches = directories.map(directory => {
        const watch =
          watches.find(other => isSameGrant(other, directory)) ??
          createWatch(directory);
        watch.directory = directory;
        return watch;
      });
    },

    rescanDirectories,

    getScans: prices =>
      watches.map(watch => {
        const report = watch.scanner?.getReport(prices) ?? null;
        if (report?.progress.isComplete) {
          watch.totals = report.weeklyTotals;
        }
        const isReadable =
          report?.progress.isDirectoryReadable ?? !watch.hasFailed;
        return {
          directory: watch.directory,
          isReadable,
          report,
          totals: watch.totals,
        };
      }),
  };
}
