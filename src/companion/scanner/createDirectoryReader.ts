import { isWindowSettled } from '../../domain/transcripts/detectLimits';
import { createFileIndex, type TranscriptFile } from './fileIndex';
import { findCursor, readFileChunk, type ReadContext } from './readFileChunk';

const STEP_BYTES = 4 * 1024 * 1024;

/** Charged per read, so that a step over many small files is bounded too. */
const MIN_BYTES_PER_READ = 32 * 1024;

export type ScanProgress = {
  /** True when every readable file has been read to its end. */
  isComplete: boolean;
  /** False if the directory is missing or access to it is denied. */
  isDirectoryReadable: boolean;
  fileCount: number;
  pendingFileCount: number;
  totalBytes: number;
  pendingBytes: number;
};

/** What could not be read, in the files that exist now. */
export type SkipCounts = {
  unreadableFileCount: number;
  compressedFileCount: number;
  badLineCount: number;
  oversizedLineCount: number;
};

export type DirectoryReader = {
  /** Finds what there is to read: at `changedPaths` (files or directories), or everywhere. */
  refresh(changedPaths?: string[]): void;
  /** Reads about 4 MB, newest file first. */
  runStep(): void;
  isComplete(): boolean;
  /** Returns true if the unread files cannot change the window at `now`. */
  isWindowKnown(now: number): boolean;
  getProgress(): ScanProgress;
  getSkipCounts(): SkipCounts;
};

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Reads the transcripts in `directory` into `context.state`. It reads nothing before the first `refresh`. */
export function createDirectoryReader(
  directory: string,
  context: ReadContext,
): DirectoryReader {
  const { state } = context;
  const fileIndex = createFileIndex(context.host, directory);
  let isListed = false;
  let isDirectoryReadable = true;
  /** Oldest first, so that the next file is the last. */
  let pendingFiles: TranscriptFile[] = [];
  let unreadableFileCount = 0;

  const getFiles = () => [...fileIndex.filesByPath.values()];
  const isComplete = () => isListed && pendingFiles.length === 0;

  function isPending(file: TranscriptFile): boolean {
    const version = findCursor(state, file)?.completedVersion;
    return (
      file.format !== 'compressed' &&
      (version?.size !== file.size || version.modifiedAt !== file.modifiedAt)
    );
  }

  function removeCursorsOfDeletedFiles(): void {
    const pathKeys = new Set(getFiles().map(({ pathKey }) => pathKey));
    for (const pathKey of state.cursorsByPathKey.keys()) {
      if (!pathKeys.has(pathKey)) {
        state.cursorsByPathKey.delete(pathKey);
      }
    }
  }

  return {
    isComplete,

    refresh(changedPaths) {
      if (changedPaths === undefined || !fileIndex.listChanged(changedPaths)) {
        isDirectoryReadable = fileIndex.listAll();
      }
      if (isDirectoryReadable) {
        removeCursorsOfDeletedFiles();
      }
      isListed = true;
      unreadableFileCount = 0;
      pendingFiles = getFiles()
        .filter(isPending)
        .sort((a, b) => a.modifiedAt - b.modifiedAt);
    },

    runStep() {
      let remainingBytes = STEP_BYTES;
      while (remainingBytes > 0 && pendingFiles.length > 0) {
        const file = pendingFiles[pendingFiles.length - 1];
        const byteCount = readFileChunk(context, file);
        if (byteCount === null) {
          unreadableFileCount++;
        }
        if (byteCount === null || !isPending(file)) {
          pendingFiles.pop();
        }
        remainingBytes -= Math.max(byteCount ?? 0, MIN_BYTES_PER_READ);
      }
    },

    isWindowKnown(now) {
      // No row is later than the time at which its file was last written.
      const unreadUntil = pendingFiles.at(-1)?.modifiedAt;
      return unreadUntil === undefined
        ? isListed
        : isWindowSettled(state.history, unreadUntil, now);
    },

    getProgress() {
      const files = getFiles().filter(({ format }) => format !== 'compressed');
      return {
        isComplete: isComplete(),
        isDirectoryReadable,
        fileCount: files.length,
        pendingFileCount: pendingFiles.length,
        totalBytes: sum(files.map(({ size }) => size)),
        pendingBytes: sum(
          pendingFiles.map(file =>
            Math.max(0, file.size - (findCursor(state, file)?.offset ?? 0)),
          ),
        ),
      };
    },

    getSkipCounts() {
      const cursors = [...state.cursorsByPathKey.values()];
      return {
        unreadableFileCount,
        compressedFileCount: getFiles().filter(
          ({ format }) => format === 'compressed',
        ).length,
        badLineCount: sum(cursors.map(cursor => cursor.badLineCount)),
        oversizedLineCount: sum(
          cursors.map(cursor => cursor.oversizedLineCount),
        ),
      };
    },
  };
}
