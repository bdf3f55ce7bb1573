import { updateDeviceSettings } from '../domain/settings/settings';
import { buildStatusLineSetting } from '../domain/transcripts/statusLineSetting';
import { t } from '../i18n/i18n';
import type { CompanionContext } from './CompanionServices';
import type { DirectoryMonitor } from './createDirectoryMonitor';
import type { ProGate } from './createProGate';
import type { Sharing } from './createSharing';
import { addDirectory, updateDirectory } from './directories';
import type { CompanionStorage } from './openStorage';

/** The panel's own state. It is not stored. */
export type ViewState = {
  isSettingsOpen: boolean;
  isLaunchedAtLogin: boolean;
  /** The user's present status-line command. */
  existingCommand: string;
  copiedDirectoryId: string | null;
  /** Why the last command failed. */
  errorMessage: string | null;
};

export type CommandName =
  | 'refresh'
  | 'toggleSettings'
  | 'buy'
  | 'restore'
  | 'addDirectory'
  | 'removeDirectory'
  | 'setAccount'
  | 'setExistingCommand'
  | 'copyStatusLine'
  | 'setSharing'
  | 'replaceCode'
  | 'restartSharing'
  | 'setAlert'
  | 'setLaunchAtLogin';

/** `target` is the control's, and `value` is its new value: "true" or "false" for a toggle. */
type Command = (target: string, value: string) => unknown;

export type CompanionParts = {
  storage: CompanionStorage;
  monitor: DirectoryMonitor;
  proGate: ProGate;
  sharing: Sharing;
  view: ViewState;
};

export function createCommands(
  { copyText, directoryAccess, loginItem, recorderPath }: CompanionContext,
  { storage, monitor, proGate, sharing, view }: CompanionParts,
): Record<CommandName, Command> {
  async function readLoginItem(): Promise<void> {
    view.isLaunchedAtLogin = await loginItem.isEnabled();
  }

  return {
    refresh() {
      monitor.rescanDirectories();
      return Promise.all([
        proGate.refreshEntitlement(),
        sharing.refreshSharing(),
        readLoginItem(),
      ]);
    },
    toggleSettings() {
      view.isSettingsOpen = !view.isSettingsOpen;
      view.copiedDirectoryId = null;
    },
    buy: () => proGate.run('buy'),
    restore: () => proGate.run('restore'),
    async addDirectory() {
      const grant = await directoryAccess.choose(
        t('companion.directories.prompt'),
      );
      if (grant !== null && !addDirectory(storage, grant)) {
        view.errorMessage = t('companion.directories.overlap');
      }
    },
    removeDirectory: id =>
      storage.setDirectories(
        storage.getDirectories().filter(directory => directory.id !== id),
      ),
    setAccount: (id, accountId) =>
      updateDirectory(storage, id, { accountId: accountId || null }),
    setExistingCommand(_target, existingCommand) {
      view.existingCommand = existingCommand;
      view.copiedDirectoryId = null;
    },
    async copyStatusLine(id) {
      const directory = storage.getDirectories().find(other => other.id === id);
      if (directory !== undefined) {
        const { existingCommand } = view;
        await copyText(
          buildStatusLineSetting({
            recorderPath,
            directory: directory.path,
            existingCommand,
          }),
        );
        view.copiedDirectoryId = id;
      }
    },
    setSharing: (_target, value) => sharing.setOn(value === 'true'),
    replaceCode: sharing.replaceCode,
    restartSharing: sharing.restart,
    setAlert: (name, value) =>
      storage.usage.commit([
        updateDeviceSettings({ [name]: value === 'true' }),
      ]),
    setLaunchAtLogin: (_target, value) =>
      loginItem.setEnabled(value === 'true').finally(readLoginItem),
  };
}
