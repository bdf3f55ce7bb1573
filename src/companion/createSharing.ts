import {
  getReportId,
  macReportSchema,
  type ReportKind,
} from '../domain/pairing/desktopReportSchema';
import { createPairingCode } from '../domain/pairing/pairingCode';
import { signReport, verifyReport } from '../domain/pairing/signedReports';
import {
  getDeviceSettings,
  updateDeviceSettings,
} from '../domain/settings/settings';
import type { DeviceSettings } from '../domain/settings/settingsSchema';
import { upsertRow, type Edit } from '../domain/tables/edits';
import { EMPTY_TABLES, getLiveRow } from '../domain/tables/tables';
import { createSerialRunner } from '../services/createSerialRunner';
import { createSyncEngine, type SyncProblem } from '../sync/createSyncEngine';
import {
  buildDirectoryReports,
  isReportDue,
  type ReportInput,
} from './buildReports';
import type { CompanionContext } from './CompanionServices';
import type { TableStore } from './openStorage';

export type SharingState = {
  isOn: boolean;
  /** Null while sharing is off or the keychain has not answered. */
  code: string | null;
  hasKeychainError: boolean;
  problem: SyncProblem | null;
};

export type Sharing = {
  getState(): SharingState;
  /** Loads the pairing code and syncs, if sharing is on. */
  refreshSharing(): Promise<void>;
  setOn(isOn: boolean): Promise<void>;
  replaceCode(): Promise<void>;
  /** Ends a pause for a different iCloud user or for deleted iCloud data. */
  restart(): Promise<void>;
  /** Signs and sends the reports that are due. */
  publish(input: ReportInput): void;
};

/** Nothing reaches iCloud unless the user has Pro and has turned sharing on. */
export function createSharing(
  context: CompanionContext,
  replica: TableStore,
  isPro: () => boolean,
): Sharing {
  const { createId, keychain, logger, macName, requestUpdate } = context;
  let code: string | null = null;
  let hasKeychainError = false;
  let problem: SyncProblem | null = null;

  const getSettings = (): DeviceSettings =>
    getDeviceSettings(replica.getTables());
  const isEnabled = (): boolean => isPro() && getSettings().syncOn;

  const engine = createSyncEngine({
    ...context,
    replica: {
      getTables: replica.getTables,
      setTables: replica.setTables,
      isEnabled,
      pulledTableNames: ['accounts', 'modelPrices', 'settings'],
      resolveConflicts: tables => tables,
    },
    getRandom: () => Math.random(),
    canStartTimer: () => true,
    onStatusChange(status) {
      problem = status.problem;
      requestUpdate();
    },
  });
  context.syncStore.subscribe(engine.requestSync);

  async function createCode(): Promise<string> {
    const newCode = createPairingCode(createId());
    await keychain.setSecret('pairingSecret', newCode);
    return newCode;
  }

  const loadCode = createSerialRunner(async () => {
    try {
      code ??=
        (await keychain.getSecret('pairingSecret')) ?? (await createCode());
      hasKeychainError = false;
    } catch (error) {
      hasKeychainError = true;
      logger.logError('Loading pairingSecret failed', error);
    }
    requestUpdate();
  });

  async function refreshSharing(): Promise<void> {
    if (isEnabled()) {
      await loadCode();
    }
    await engine.requestSync();
  }

  function buildReportEdits(
    kind: ReportKind,
    input: ReportInput,
    signingCode: string,
  ): Edit[] {
    const tables = replica.getTables();
    const { deviceId } = getSettings();
    const id = getReportId(deviceId, kind);
    const row = getLiveRow(tables.desktopReports, id);
    const previous = row && verifyReport(row, signingCode);
    // Parsing drops every field that the schema does not name.
    const next = macReportSchema.parse({
      macName,
      sentAt: input.now,
      directories: buildDirectoryReports(kind, input, tables.accounts),
    });
    return previous === null || isReportDue(kind, previous, next)
      ? upsertRow(
          tables,
          'desktopReports',
          id,
          signReport(next, deviceId, signingCode),
        )
      : [];
  }

  return {
    getState: () => ({
      isOn: isEnabled(),
      code: isEnabled() ? code : null,
      hasKeychainError,
      problem,
    }),
    refreshSharing,
    setOn(syncOn) {
      replica.commit([updateDeviceSettings({ syncOn })]);
      return refreshSharing();
    },
    async replaceCode() {
      code = await createCode();
    },
    restart() {
      // The pulled accounts belong to the previous iCloud data, and must not be uploaded.
      const { deviceSettings } = replica.getTables();
      replica.setTables({ ...EMPTY_TABLES, deviceSettings });
      return engine.restartSync();
    },
    publish(input) {
      if (!isEnabled() || code === null) {
        return;
      }
      const isHistoryKnown = input.scans.every(
        scan => scan.totals !== null || !scan.isReadable,
      );
      const edits = [
        ...(isHistoryKnown ? buildReportEdits('history', input, code) : []),
        ...buildReportEdits('current', input, code),
      ];
      if (edits.length > 0) {
        replica.commit(edits);
        engine.requestSync();
      }
    },
  };
}
