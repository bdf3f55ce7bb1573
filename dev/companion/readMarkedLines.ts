import { Buffer } from 'node:buffer';
import { readSync } from 'node:fs';
import type {
  ReadRequest,
  ReadResult,
} from '../../src/companion/scanner/TranscriptHost';
import { hashText } from '../../src/domain/transcripts/hashText';

const NEWLINE = 0x0a;
const CHECKSUM_BYTES = 1024;

type Chunk = Omit<ReadResult, 'startChecksum' | 'endChecksum'>;

// One buffer serves every read: a new one per chunk costs more than the search.
let sharedBuffer = Buffer.alloc(0);

/** Returns up to `length` bytes from `offset`. The next call overwrites them. */
function readBytes(descriptor: number, offset: number, length: number): Buffer {
  if (sharedBuffer.length < length) {
    sharedBuffer = Buffer.allocUnsafeSlow(length);
  }
  const byteCount = readSync(descriptor, sharedBuffer, 0, length, offset);
  return sharedBuffer.subarray(0, byteCount);
}

function getChecksumBefore(descriptor: number, offset: number): number {
  const length = Math.min(offset, CHECKSUM_BYTES);
  const bytes = readBytes(descriptor, offset - length, length);
  return hashText(bytes.toString('latin1'));
}

/** Returns the lines of `bytes` that contain one of `markers`. Only those are decoded. */
function findMarkedLines(bytes: Buffer, markers: Buffer[]): string[] {
  const lines: string[] = [];
  let matchIndexes = markers.map(marker => bytes.indexOf(marker));
  while (matchIndexes.some(index => index !== -1)) {
    const matchIndex = Math.min(...matchIndexes.filter(index => index !== -1));
    const start = bytes.lastIndexOf(NEWLINE, matchIndex) + 1;
    const newlineIndex = bytes.indexOf(NEWLINE, matchIndex);
    const end = newlineIndex === -1 ? bytes.length : newlineIndex;
    lines.push(bytes.toString('utf8', start, end));
    matchIndexes = matchIndexes.map((index, markerIndex) =>
      index === -1 || index > end
        ? index
        : bytes.indexOf(markers[markerIndex], end),
    );
  }
  return lines;
}

/** Reads one line that is longer than `maxBytes`. It is held in memory only if it is returned. */
function readLongLine(
  descriptor: number,
  { offset, maxBytes, maxLineBytes }: ReadRequest,
  markers: Buffer[],
): Chunk {
  // Blocks overlap, so that a marker across two of them is found.
  const overlap = Math.max(...markers.map(marker => marker.length));
  let end = offset;
  let isMarked = false;
  let isTerminated = false;
  for (let isLastBlock = false; !isLastBlock;) {
    const block = readBytes(descriptor, end, maxBytes + overlap);
    const newlineIndex = block.indexOf(NEWLINE);
    isTerminated = newlineIndex !== -1;
    isLastBlock = isTerminated || block.length < maxBytes + overlap;
    const linePart = isTerminated ? block.subarray(0, newlineIndex) : block;
    isMarked ||= markers.some(marker => linePart.includes(marker));
    end += isLastBlock ? linePart.length : maxBytes;
  }
  const isOversized = end - offset > maxLineBytes;
  const line =
    isMarked && !isOversized ? readText(descriptor, offset, end) : null;
  return {
    lines: isTerminated && line !== null ? [line] : [],
    nextOffset: isTerminated ? end + 1 : offset,
    isEndOfFile: !isTerminated,
    unterminatedLine: isTerminated ? null : line,
    oversizedLineCount: isTerminated && isOversized ? 1 : 0,
  };
}

function readText(descriptor: number, start: number, end: number): string {
  const buffer = Buffer.allocUnsafeSlow(end - start);
  const byteCount = readSync(descriptor, buffer, 0, buffer.length, start);
  return buffer.toString('utf8', 0, byteCount);
}

function readChunk(descriptor: number, request: ReadRequest): Chunk {
  const markers = request.markers.map(marker => Buffer.from(marker));
  const bytes = readBytes(descriptor, request.offset, request.maxBytes);
  const isEndOfFile = bytes.length < request.maxBytes;
  const end = bytes.lastIndexOf(NEWLINE) + 1;
  if (end === 0 && !isEndOfFile) {
    return readLongLine(descriptor, request, markers);
  }
  const tail = bytes.subarray(end, isEndOfFile ? bytes.length : end);
  return {
    lines: findMarkedLines(bytes.subarray(0, end), markers),
    nextOffset: request.offset + end,
    isEndOfFile,
    unterminatedLine: findMarkedLines(tail, markers)[0] ?? null,
    oversizedLineCount: 0,
  };
}

/** Implements `TranscriptHost.readMarkedLines` for an open file. */
export function readMarkedLines(
  descriptor: number,
  request: ReadRequest,
): ReadResult {
  const startChecksum = getChecksumBefore(descriptor, request.offset);
  const chunk = readChunk(descriptor, request);
  const endChecksum = getChecksumBefore(descriptor, chunk.nextOffset);
  return { ...chunk, startChecksum, endChecksum };
}
