import {
  CLAUDE_MARKERS,
  readClaudeRow,
} from '../../domain/transcripts/claudeRows';
import {
  CODEX_MARKERS,
  createCodexContext,
  readCodexRow,
} from '../../domain/transcripts/codexRows';
import { parseLatin1Row } from '../../domain/transcripts/jsonFields';
import { recordReading } from '../../domain/transcripts/limitReadings';
import {
  readStatusLineRow,
  STATUS_LINE_MARKERS,
} from '../../domain/transcripts/statusLineRows';
import type {
  RowContent,
  RowResult,
} from '../../domain/transcripts/transcriptTypes';
import { recordResponse } from '../../domain/transcripts/usageHistory';
import type { FileFormat, TranscriptFile } from './fileIndex';
import type { FileCursor, ScanState } from './scanState';
import type { ReadResult, TranscriptHost } from './TranscriptHost';

const CHUNK_BYTES = 512 * 1024;
const MAX_LINE_BYTES = 64 * 1024 * 1024;

const MARKERS_BY_FORMAT: Record<FileFormat, string[]> = {
  claude: CLAUDE_MARKERS,
  codex: CODEX_MARKERS,
  statusLine: STATUS_LINE_MARKERS,
  compressed: [],
};

export type ReadContext = {
  host: TranscriptHost;
  state: ScanState;
  /** Returns the zone of a limit message that prints none. */
  getTimeZone: () => string;
};

/** Returns the stored cursor of `file`, unless another file has taken its path. */
export function findCursor(
  state: ScanState,
  file: TranscriptFile,
): FileCursor | null {
  const cursor = state.cursorsByPathKey.get(file.pathKey);
  return cursor?.fileId === file.fileId ? cursor : null;
}

function createCursor(file: TranscriptFile): FileCursor {
  const fileName = file.path.slice(file.path.lastIndexOf('/') + 1);
  return {
    pathKey: file.pathKey,
    fileId: file.fileId,
    offset: 0,
    checksum: 0,
    completedVersion: null,
    badLineCount: 0,
    oversizedLineCount: 0,
    codexContext: file.format === 'codex' ? createCodexContext(fileName) : null,
  };
}

function recordContent(
  { history, changes }: ScanState,
  { response, readings }: RowContent,
): void {
  const changedRow = response && recordResponse(history, response);
  if (changedRow !== null) {
    changes?.responses.add(changedRow);
  }
  for (const reading of readings) {
    if (recordReading(history.readings, reading)) {
      changes?.readings.push(reading);
    }
  }
}

function recordLines(
  { state, getTimeZone }: ReadContext,
  file: TranscriptFile,
  cursor: FileCursor,
  { lines, unterminatedLine }: ReadResult,
): void {
  function readLine(line: string): RowResult {
    const row = parseLatin1Row(line);
    if (row === null) {
      return null;
    }
    if (cursor.codexContext !== null) {
      return readCodexRow(row, cursor.codexContext);
    }
    return file.format === 'statusLine'
      ? readStatusLineRow(row, file.modifiedAt)
      : readClaudeRow(row, getTimeZone);
  }

  for (const line of lines) {
    const content = readLine(line);
    if (content === null) {
      cursor.badLineCount++;
    } else {
      recordContent(state, content);
    }
  }
  // The last line may be half written, so it is no bad line yet. It is read again when the file grows.
  const lastContent = unterminatedLine && readLine(unterminatedLine);
  if (lastContent) {
    recordContent(state, lastContent);
  }
}

/** Reads the next chunk of `file` into the state. Returns the number of bytes passed, or null if the file is unreadable. */
export function readFileChunk(
  context: ReadContext,
  file: TranscriptFile,
): number | null {
  const { host, state } = context;
  const cursor = findCursor(state, file) ?? createCursor(file);
  const { offset } = cursor;
  const result = host.readMarkedLines({
    path: file.path,
    offset,
    markers: MARKERS_BY_FORMAT[file.format],
    maxBytes: CHUNK_BYTES,
    maxLineBytes: MAX_LINE_BYTES,
  });
  if (result === null) {
    return null;
  }
  if (offset > 0 && result.startChecksum !== cursor.checksum) {
    // The file has shrunk or was rewritten. Rows that are read again count once.
    state.cursorsByPathKey.delete(file.pathKey);
    return 0;
  }
  recordLines(context, file, cursor, result);
  cursor.offset = result.nextOffset;
  cursor.checksum = result.endChecksum;
  cursor.oversizedLineCount += result.oversizedLineCount;
  cursor.completedVersion = result.isEndOfFile
    ? { size: file.size, modifiedAt: file.modifiedAt }
    : null;
  state.cursorsByPathKey.set(file.pathKey, cursor);
  state.changes?.cursors.add(cursor);
  return result.nextOffset - offset;
}
