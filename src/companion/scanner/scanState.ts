import type { CodexContext } from '../../domain/transcripts/codexRows';
import type {
  ResponseRow,
  TranscriptReading,
} from '../../domain/transcripts/transcriptTypes';
import {
  createUsageHistory,
  type UsageHistory,
} from '../../domain/transcripts/usageHistory';

/** How far one file has been read. */
export type FileCursor = {
  /** The hash of the file's path, which would name a project. */
  pathKey: number;
  fileId: number;
  offset: number;
  checksum: number;
  /** The file's size and time when it was read to its end, or null while more remains. */
  completedVersion: { size: number; modifiedAt: number } | null;
  badLineCount: number;
  oversizedLineCount: number;
  codexContext: CodexContext | null;
};

/** What has changed since the last snapshot. Applying a change twice is harmless. */
export type ScanChanges = {
  cursors: Set<FileCursor>;
  responses: Set<ResponseRow>;
  readings: TranscriptReading[];
};

export type ScanState = {
  history: UsageHistory;
  cursorsByPathKey: Map<number, FileCursor>;
  /** Null if the state is not stored. */
  changes: ScanChanges | null;
};

export function createScanState(): ScanState {
  return {
    history: createUsageHistory(),
    cursorsByPathKey: new Map(),
    changes: null,
  };
}
