import type { CommandName } from '../../src/companion/createCommands';
import type { PanelModel } from '../../src/companion/panel/panelSchema';
import type { TimeFormat } from '../../src/domain/time/formatTime';
import type { PushedRecord } from '../../src/services/SyncStore';

/** One exchange with the assistant, and the percents that its status line then reports. */
export type SampleMessage = { windowPct: number; weekPct: number };

/** The preview's clock and iCloud live in the browser, so each request carries them to the Node host. */
export type MacRequest = {
  /** Each id has a Mac of its own. */
  macId: string;
  now: number;
  timeFormat: TimeFormat;
  cloudPayloads: string[];
  command?: { name: CommandName; target?: string; value?: string };
  message?: SampleMessage;
};

export type MacReply = {
  panel: PanelModel;
  /** False if the Mac reads the developer's directory, which is never written. */
  hasSampleTranscripts: boolean;
  pushedRecords: PushedRecord[];
};
