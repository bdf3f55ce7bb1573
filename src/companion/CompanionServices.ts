import type { KeyValueStore } from '../services/KeyValueStore';
import type { Services } from '../services/Services';
import type { PanelModel } from './panel/panelSchema';
import type { TranscriptHost } from './scanner/TranscriptHost';

/** A directory that the user has granted access to. `path` has its links resolved. */
export type DirectoryGrant = { path: string; bookmark: string };

export interface DirectoryAccess {
  /** Shows the system's picker with `prompt`. Resolves to null if the user cancels. */
  choose(prompt: string): Promise<DirectoryGrant | null>;
  /** Starts reading and watching. Resolves to the present path and a fresh bookmark, and rejects if access is lost. */
  open(bookmark: string): Promise<DirectoryGrant>;
  close(path: string): Promise<void>;
  /** Calls `onChange` with the files and directories that changed in any open directory. */
  subscribe(onChange: (changedPaths: string[]) => void): void;
}

/** Everything outside the companion's own logic. The Mac app and the Node host supply it. */
export type CompanionServices = Pick<
  Services,
  | 'appVersion'
  | 'billing'
  | 'clock'
  | 'createId'
  | 'keychain'
  | 'logger'
  | 'notifier'
  | 'syncStore'
> & {
  macName: string;
  /** The absolute path of record-rate-limits.pl. */
  recorderPath: string;
  directoryAccess: DirectoryAccess;
  keyValueStore: KeyValueStore;
  transcriptHost: TranscriptHost;
  loginItem: {
    isEnabled(): Promise<boolean>;
    setEnabled(isEnabled: boolean): Promise<void>;
  };
  copyText(text: string): Promise<void>;
  showPanel(panel: PanelModel): void;
};

/** What each part of the companion receives. `requestUpdate` derives alerts, reports and the panel again. */
export type CompanionContext = CompanionServices & { requestUpdate(): void };
