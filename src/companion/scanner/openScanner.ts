import type { ModelPrice } from '../../domain/cost/modelPriceSchema';
import { getWeekStart } from '../../domain/cost/modelUsageSchema';
import { getTokenCost } from '../../domain/cost/tokenCost';
import type { Table } from '../../domain/tables/tables';
import {
  detectLimit,
  detectWindow,
  type DetectedLimit,
  type DetectedWindow,
} from '../../domain/transcripts/detectLimits';
import {
  getWindowUsage,
  type WindowUsage,
} from '../../domain/transcripts/estimatePct';
import type { WeeklyModelTotals } from '../../domain/transcripts/tokenTotals';
import {
  archiveOldUsage,
  getWeeklyTotals,
} from '../../domain/transcripts/usageHistory';
import type { Clock } from '../../services/Clock';
import type { KeyValueStore } from '../../services/KeyValueStore';
import {
  createDirectoryReader,
  type ScanProgress,
  type SkipCounts,
} from './createDirectoryReader';
import { loadScanStorage } from './loadScanStorage';
import type { TranscriptHost } from './TranscriptHost';

export type ScannerOptions = {
  /** The absolute path of `~/.claude`, `~/.codex` or any other directory with transcripts below it. */
  directory: string;
  host: TranscriptHost;
  store: KeyValueStore;
  clock: Pick<Clock, 'getNow' | 'getTimeFormat'>;
};

export type ScanReport = {
  /** False while unread files can still change the window. `usageWindow` is null until then. */
  isWindowKnown: boolean;
  /** The window that is running now. */
  usageWindow: (DetectedWindow & WindowUsage) | null;
  /** The week that is running now. It is never estimated. */
  weeklyLimit: DetectedLimit | null;
  /** Partial until `progress.isComplete`. Deleting transcripts never lowers them. */
  weeklyTotals: WeeklyModelTotals[];
  progress: ScanProgress;
  skipCounts: SkipCounts;
};

/**
 * Scans one directory in bounded steps:
 *
 *     scanner.refresh(changedPaths);
 *     while (!scanner.isComplete()) {
 *       await scanner.runStep();
 *       show(scanner.getReport(userPrices));
 *     }
 */
export type Scanner = {
  /** Finds what there is to read: at `changedPaths` (absolute; files or directories), or everywhere. It may be called at any time. */
  refresh(changedPaths?: string[]): void;
  /** Reads about 4 MB, newest file first, and saves. Await one step before the next. If saving rejects, a later step saves again. */
  runStep(): Promise<void>;
  isComplete(): boolean;
  /** Reads no file. The report follows the clock, so it changes at a reset. */
  getReport(userPrices: Table<ModelPrice>): ScanReport;
};

/** Returns `getWeekStart` for `timeZone` with a cache, since each report asks for the same instants. */
function createWeekLookup(timeZone: string): (time: number) => string {
  const weekStartsByTime = new Map<number, string>();
  return time => {
    const weekStart =
      weekStartsByTime.get(time) ?? getWeekStart(time, timeZone);
    weekStartsByTime.set(time, weekStart);
    return weekStart;
  };
}

/** Restores the scanner of `directory` from `store`. Rejects if `store` cannot be read. */
export async function openScanner({
  directory,
  host,
  store,
  clock,
}: ScannerOptions): Promise<Scanner> {
  const storage = await loadScanStorage(store, directory);
  const { history } = storage.state;
  const getTimeZone = () => clock.getTimeFormat().timeZone;
  const reader = createDirectoryReader(directory, {
    host,
    state: storage.state,
    getTimeZone,
  });
  const weekLookupsByZone = new Map<string, (time: number) => string>();

  function getWeekLookup(): (time: number) => string {
    const timeZone = getTimeZone();
    const lookup =
      weekLookupsByZone.get(timeZone) ?? createWeekLookup(timeZone);
    weekLookupsByZone.set(timeZone, lookup);
    return lookup;
  }

  function archiveIfAllRead(): void {
    // An unreadable file can hold old rows, which would not count once their period is archived.
    if (
      reader.getProgress().isDirectoryReadable &&
      reader.getSkipCounts().unreadableFileCount === 0
    ) {
      archiveOldUsage(history, clock.getNow(), getWeekLookup());
    }
  }

  return {
    refresh: reader.refresh,
    isComplete: reader.isComplete,

    async runStep() {
      reader.runStep();
      if (!reader.isComplete()) {
        await storage.saveCheckpoint();
        return;
      }
      await storage.save(archiveIfAllRead);
    },

    getReport(userPrices) {
      const now = clock.getNow();
      const isWindowKnown = reader.isWindowKnown(now);
      const usageWindow = isWindowKnown ? detectWindow(history, now) : null;
      return {
        isWindowKnown,
        usageWindow: usageWindow && {
          ...usageWindow,
          ...getWindowUsage(
            usageWindow,
            history.ledger.timeline,
            now,
            ({ model, tokens }) => getTokenCost(model, tokens, userPrices),
          ),
        },
        weeklyLimit: detectLimit(history, 'weekly', now),
        weeklyTotals: getWeeklyTotals(history, getWeekLookup()),
        progress: reader.getProgress(),
        skipCounts: reader.getSkipCounts(),
      };
    },
  };
}
