import { getAccounts } from '../../domain/accounts/accounts';
import { formatPairingCode } from '../../domain/pairing/pairingCode';
import { getDeviceSettings } from '../../domain/settings/settings';
import { getSyncState } from '../../domain/sync/syncState';
import { getLiveRow } from '../../domain/tables/tables';
import { formatAge } from '../../domain/time/formatTime';
import { buildStatusLineSetting } from '../../domain/transcripts/statusLineSetting';
import { t } from '../../i18n/i18n';
import { isSyncPaused } from '../../sync/createSyncEngine';
import type { DirectoryScan } from '../createDirectoryMonitor';
import { getDirectoryName } from '../directories';
import type { Directory } from '../openStorage';
import {
  buildNote,
  buildRow,
  buildSection,
  buildToggle,
  type PanelState,
} from './panelParts';
import type { PanelRow, PanelSection } from './panelSchema';

const ALERT_SETTINGS = [
  'headsUp',
  'resetAlert',
  'weeklyAlert',
  'burnAlert',
] as const;

function buildAccountPicker(
  { replica }: PanelState,
  { id, accountId }: Directory,
): PanelRow {
  return buildRow('picker', t('companion.directories.account'), {
    command: 'setAccount',
    target: id,
    value: getLiveRow(replica.accounts, accountId ?? '')?.id ?? '',
    options: [
      ...getAccounts(replica.accounts).map(account => ({
        value: account.id,
        label: account.name,
      })),
      { value: '', label: t('companion.directories.notShared') },
    ],
  });
}

function buildDirectoriesSection(state: PanelState): PanelSection {
  const hasAccounts = getAccounts(state.replica.accounts).length > 0;
  return buildSection(
    'directories',
    { title: t('companion.directories.title') },
    [
      ...state.scans.flatMap(({ directory }) => [
        buildRow('button', t('companion.directories.remove'), {
          command: 'removeDirectory',
          target: directory.id,
          caption: getDirectoryName(directory),
        }),
        state.sharing.isOn &&
          hasAccounts &&
          buildAccountPicker(state, directory),
      ]),
      buildRow('button', t('companion.directories.add'), {
        command: 'addDirectory',
      }),
    ],
  );
}

function buildSyncStatusRows({
  sharing: { problem },
  replica,
  now,
}: PanelState): (PanelRow | false)[] {
  if (problem !== null) {
    return [
      buildNote(t(`sync.problem.${problem}.title`), 'warning'),
      isSyncPaused(problem) &&
        buildRow('button', t('companion.sharing.restart'), {
          command: 'restartSharing',
        }),
    ];
  }
  const { lastSyncedAt } = getSyncState(replica);
  if (lastSyncedAt === null) {
    return [buildNote(t('sync.status.syncing'))];
  }
  return [
    buildNote(
      t('sync.status.lastSynced', { age: formatAge(lastSyncedAt, now, t) }),
    ),
    getAccounts(replica.accounts).length === 0 &&
      buildNote(t('companion.sharing.noAccounts')),
  ];
}

function buildCodeRows({
  sharing: { code, hasKeychainError },
}: PanelState): (PanelRow | false)[] {
  if (code === null) {
    return [
      hasKeychainError &&
        buildNote(t('companion.sharing.keychainFailed'), 'danger'),
    ];
  }
  return [
    buildRow('code', t('pairing.codeLabel'), {
      value: formatPairingCode(code),
      caption: t('companion.sharing.instructions'),
    }),
    buildRow('button', t('companion.sharing.newCode'), {
      command: 'replaceCode',
      caption: t('companion.sharing.newCodeDescription'),
    }),
  ];
}

function buildSharingSection(state: PanelState): PanelSection {
  const { isOn } = state.sharing;
  return buildSection('sharing', { title: t('companion.sharing.title') }, [
    buildToggle(t('companion.sharing.toggle'), isOn, {
      command: 'setSharing',
      caption: t('companion.sharing.description'),
    }),
    ...(isOn ? [...buildCodeRows(state), ...buildSyncStatusRows(state)] : []),
  ]);
}

function getLimitSources({ report }: DirectoryScan): (string | undefined)[] {
  return [report?.usageWindow?.source, report?.weeklyLimit?.source];
}

/** Codex writes its limits into its transcripts, so it needs no status line. */
function isCodexDirectory(scan: DirectoryScan): boolean {
  return (
    scan.directory.path.endsWith('/.codex') ||
    getLimitSources(scan).includes('codex')
  );
}

function buildStatusLineSection(
  { view, recorderPath }: PanelState,
  scan: DirectoryScan,
): PanelSection {
  const { id, path } = scan.directory;
  const { existingCommand, copiedDirectoryId } = view;
  const title = t('companion.statusLine.title', {
    name: getDirectoryName(scan.directory),
  });
  if (getLimitSources(scan).includes('statusLine')) {
    return buildSection(`statusLine/${id}`, { title }, [
      buildNote(t('companion.statusLine.active')),
    ]);
  }
  return buildSection(`statusLine/${id}`, { title }, [
    buildNote(t('companion.statusLine.description')),
    buildRow('field', t('companion.statusLine.existingCommand'), {
      command: 'setExistingCommand',
      value: existingCommand,
    }),
    buildRow('snippet', title, {
      value: buildStatusLineSetting({
        recorderPath,
        directory: path,
        existingCommand,
      }),
    }),
    buildRow(
      'button',
      t(
        copiedDirectoryId === id
          ? 'companion.statusLine.copied'
          : 'companion.statusLine.copy',
      ),
      { command: 'copyStatusLine', target: id },
    ),
  ]);
}

export function buildSettingsSections(state: PanelState): PanelSection[] {
  const settings = getDeviceSettings(state.usage);
  return [
    buildSharingSection(state),
    buildDirectoriesSection(state),
    ...state.scans
      .filter(scan => !isCodexDirectory(scan))
      .map(scan => buildStatusLineSection(state, scan)),
    buildSection(
      'alerts',
      { title: t('companion.alerts.title') },
      ALERT_SETTINGS.map(name =>
        buildToggle(t(`companion.alerts.${name}`), settings[name], {
          command: 'setAlert',
          target: name,
        }),
      ),
    ),
    buildSection('general', { title: t('companion.general.title') }, [
      buildToggle(
        t('companion.general.launchAtLogin'),
        state.view.isLaunchedAtLogin,
        {
          command: 'setLaunchAtLogin',
        },
      ),
    ]),
  ];
}
