import { getAccounts } from '../domain/accounts/accounts';
import { updateBurnAlertTimes } from '../domain/burn/burnAlertTimes';
import { getWeekStart } from '../domain/cost/modelUsageSchema';
import { pruneUsageHistory } from '../domain/retention/pruneUsageHistory';
import type { Tables } from '../domain/tables/tables';
import { MINUTE_MS, SECOND_MS } from '../domain/time/durations';
import { getRunningWindow } from '../domain/usageWindow/windowState';
import { t } from '../i18n/i18n';
import type { CancelTimer } from '../services/Clock';
import { createSerialRunner } from '../services/createSerialRunner';
import type { CompanionContext, CompanionServices } from './CompanionServices';
import { createAlertUpdater } from './createAlertUpdater';
import {
  createCommands,
  type CommandName,
  type ViewState,
} from './createCommands';
import {
  createDirectoryMonitor,
  type DirectoryScan,
} from './createDirectoryMonitor';
import { createPrivateLogger } from './createPrivateLogger';
import { createProGate } from './createProGate';
import { createSharing } from './createSharing';
import { assignDefaultAccount, mirrorDirectories } from './directories';
import {
  NewerVersionError,
  openStorage,
  type CompanionStorage,
} from './openStorage';
import { buildLoadFailurePanel, buildPanel } from './panel/buildPanel';
import { recordScan } from './recordScan';
import { waitForDelay } from './waitForDelay';

const LOAD_RETRY_DELAY_MS = 30 * SECOND_MS;

export type Companion = {
  /** Runs a control's command, or `refresh` when the panel opens or the Mac wakes. It never rejects. */
  runCommand(name: CommandName, target?: string, value?: string): Promise<void>;
};

/** Retries until the storage is readable. Nothing is written before then. */
async function waitForStorage(
  context: CompanionContext,
): Promise<CompanionStorage> {
  const { clock, logger, showPanel } = context;
  while (true) {
    try {
      return await openStorage(context);
    } catch (error) {
      logger.logError('Loading the storage failed', error);
      showPanel(
        buildLoadFailurePanel(
          error instanceof NewerVersionError ? 'newer_version' : 'unreadable',
        ),
      );
      await waitForDelay(clock, LOAD_RETRY_DELAY_MS);
    }
  }
}

/** Returns the delay until a countdown in minutes next changes, which is at most a minute. */
function getTickDelay({ accounts, usageWindows }: Tables, now: number): number {
  const delays = getAccounts(accounts).map(({ id }) => {
    const end = getRunningWindow(usageWindows, id, now)?.end ?? now;
    return (end - now) % MINUTE_MS || MINUTE_MS;
  });
  return Math.min(MINUTE_MS, ...delays);
}

/** Starts the Mac's core. Every change of state leads to one `updateDerivedState`, which derives everything else from it. */
export async function startCompanion(
  services: CompanionServices,
): Promise<Companion> {
  const { clock, showPanel } = services;
  const logger = createPrivateLogger(services.logger);
  let isStarted = false;
  let hasWriteError = false;
  let cancelTick: CancelTimer | null = null;
  let shownPanelText = '';

  const requestUpdate = createSerialRunner(async () => {
    try {
      if (isStarted) {
        updateDerivedState();
      }
    } catch (error) {
      logger.logError('Updating the companion failed', error);
    }
  });
  const context: CompanionContext = { ...services, logger, requestUpdate };
  const storage = await waitForStorage(context);
  const { usage, replica } = storage;
  const proGate = await createProGate(context, () => sharing.refreshSharing());
  const isPro = (): boolean => proGate.getState().isPro;
  const sharing = createSharing(context, replica, isPro);
  const monitor = createDirectoryMonitor(context, storage);
  const alerts = createAlertUpdater(context, usage, isPro);
  const view: ViewState = {
    isSettingsOpen: false,
    isLaunchedAtLogin: false,
    existingCommand: '',
    copiedDirectoryId: null,
    errorMessage: null,
  };
  const commands = createCommands(context, {
    storage,
    monitor,
    proGate,
    sharing,
    view,
  });

  // A failed write is retried at the next update, so within a minute.
  const save = createSerialRunner(async () => {
    const hadWriteError = hasWriteError;
    try {
      await storage.save();
      hasWriteError = false;
    } catch (error) {
      hasWriteError = true;
      logger.logError('Saving the storage failed', error);
    }
    if (hasWriteError !== hadWriteError) {
      requestUpdate();
    }
  });

  function recordUsage(
    scans: DirectoryScan[],
    weekStart: string,
    now: number,
  ): void {
    usage.commit(
      mirrorDirectories(usage.getTables(), storage.getDirectories()),
    );
    scans.forEach(scan =>
      usage.commit(recordScan(usage.getTables(), scan, weekStart, now)),
    );
    usage.commit(pruneUsageHistory(usage.getTables(), now));
    const tables = usage.getTables();
    usage.commit(
      updateBurnAlertTimes(tables, getAccounts(tables.accounts), now),
    );
  }

  function updateDerivedState(): void {
    const now = clock.getNow();
    const timeFormat = clock.getTimeFormat();
    const weekStart = getWeekStart(now, timeFormat.timeZone);
    cancelTick?.();
    cancelTick = clock.startTimer(
      getTickDelay(usage.getTables(), now),
      requestUpdate,
    );

    assignDefaultAccount(storage);
    monitor.watch(isPro() ? storage.getDirectories() : []);
    const scans = monitor.getScans(replica.getTables().modelPrices);
    recordUsage(scans, weekStart, now);
    const input = { usage: usage.getTables(), scans, weekStart, now };
    sharing.publish(input);
    alerts.update();
    save();

    const panel = buildPanel({
      ...input,
      replica: replica.getTables(),
      timeFormat,
      pro: proGate.getState(),
      sharing: sharing.getState(),
      view,
      recorderPath: services.recorderPath,
      areAlertsDenied: alerts.isDenied(),
      hasWriteError,
    });
    const panelText = JSON.stringify(panel);
    if (panelText !== shownPanelText) {
      shownPanelText = panelText;
      showPanel(panel);
    }
  }

  async function runCommand(
    name: CommandName,
    target: string = '',
    value: string = '',
  ): Promise<void> {
    // The picker closes the panel, so its error must outlast the refresh of reopening it.
    if (name !== 'refresh') {
      view.errorMessage = null;
    }
    try {
      await commands[name](target, value);
    } catch (error) {
      view.errorMessage = t('companion.commandFailed');
      logger.logError(`The command "${name}" failed`, error);
    }
    await requestUpdate();
  }

  clock.subscribe(requestUpdate);
  isStarted = true;
  runCommand('refresh');
  return { runCommand };
}
