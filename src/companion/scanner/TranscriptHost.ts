export type FileInfo = {
  /** Absolute, and starting with the path that was listed. */
  path: string;
  size: number;
  /** Epoch milliseconds. */
  modifiedAt: number;
  /** The inode number. */
  fileId: number;
};

export type ReadRequest = {
  path: string;
  /** The byte offset of the start of a line. */
  offset: number;
  /** ASCII strings. A line is returned if it contains any of them. */
  markers: string[];
  /** The read ends at the last newline within this many bytes or, if there is none, at the next one. At most `maxLineBytes`. */
  maxBytes: number;
  /** A longer line is counted and skipped, and is never held in memory. */
  maxLineBytes: number;
};

export type ReadResult = {
  /** The marked lines in file order, without their newlines, as Latin-1: one character per byte. */
  lines: string[];
  /** The offset after the last newline that was read, or `offset` if there was none. */
  nextOffset: number;
  /** True if no newline follows `nextOffset`. */
  isEndOfFile: boolean;
  /** At the end of the file, the text after `nextOffset` if it is marked and within `maxLineBytes`; else null. */
  unterminatedLine: string | null;
  /** The lines before `nextOffset` that are longer than `maxLineBytes`, marked or not. */
  oversizedLineCount: number;
  /** Any checksum of the 1,024 bytes before `offset` (fewer at the start of the file). */
  startChecksum: number;
  /** The same checksum for `nextOffset`. It reveals a file that was rewritten in place. */
  endChecksum: number;
};

/**
 * The scanner's only access to files. Both calls are synchronous and never throw.
 * dev/companion/createNodeTranscriptHost.ts is the reference implementation.
 */
export interface TranscriptHost {
  /**
   * Returns the regular files at or below `path` whose names end with one of `suffixes`,
   * or null if `path` is missing or unreadable. Links to directories below `path` are not followed.
   */
  listFiles(path: string, suffixes: string[]): FileInfo[] | null;
  /** Returns null if the file cannot be read. */
  readMarkedLines(request: ReadRequest): ReadResult | null;
}
