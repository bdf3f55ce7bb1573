import { Buffer } from 'node:buffer';
import { readSync } from 'node:fs';
import type {
  ReadRequest,
  ReadResult,
} from '../../src/companion/scanner/TranscriptHost';
import { hashText } from '../../src/domain/transcripts/hashText';

const NEWLINE = 0x0a;
const CHECKSUM_BYTES = 1024;

/**
 * `Buffer.indexOf` looks for a pattern of up to 7 bytes with memchr, which on
 * transcripts is several times faster than its algorithm for longer patterns.
 */
const PREFIX_BYTES = 7;

type Marker = { bytes: Buffer; prefix: Buffer };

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

function createMarker(text: string): Marker {
  const bytes = Buffer.from(text);
  return { bytes, prefix: bytes.subarray(0, PREFIX_BYTES) };
}

/** Returns the index of `marker` in `bytes` at or after `from`, or the length of `bytes`. */
function findMarker(bytes: Buffer, marker: Marker, from: number): number {
  let index = bytes.indexOf(marker.prefix, from);
  while (index !== -1 && !hasBytesAt(bytes, index, marker.bytes)) {
    index = bytes.indexOf(marker.prefix, index + 1);
  }
  return index === -1 ? bytes.length : index;
}

function hasBytesAt(bytes: Buffer, start: number, expected: Buffer): boolean {
  let length = 0;
  while (
    length < expected.length &&
    bytes[start + length] === expected[length]
  ) {
    length++;
  }
  return length === expected.length;
}

/** Returns the lines of `bytes` that contain one of `markers`. Only those are decoded. */
function findMarkedLines(bytes: Buffer, markers: Marker[]): string[] {
  const lines: string[] = [];
  const nextIndexes = markers.map(() => -1);
  let end = 0;
  while (true) {
    let firstIndex = bytes.length;
    for (let markerIndex = 0; markerIndex < markers.length; markerIndex++) {
      if (nextIndexes[markerIndex] < end) {
        nextIndexes[markerIndex] = findMarker(bytes, markers[markerIndex], end);
      }
      firstIndex = Math.min(firstIndex, nextIndexes[markerIndex]);
    }
    if (firstIndex === bytes.length) {
      return lines;
    }
    const start = bytes.lastIndexOf(NEWLINE, firstIndex) + 1;
    const newlineIndex = bytes.indexOf(NEWLINE, firstIndex);
    end = newlineIndex === -1 ? bytes.length : newlineIndex;
    lines.push(bytes.toString('latin1', start, end));
  }
}

/** Reads one line that is longer than `maxBytes`. It is held in memory only if it is returned. */
function readLongLine(
  descriptor: number,
  { offset, maxBytes, maxLineBytes }: ReadRequest,
  markers: Marker[],
): Chunk {
  // Blocks overlap, so that a marker across two of them is found.
  const overlap = Math.max(...markers.map(marker => marker.bytes.length));
  let end = offset;
  let isMarked = false;
  let isTerminated = false;
  for (let isLastBlock = false; !isLastBlock;) {
    const block = readBytes(descriptor, end, maxBytes + overlap);
    const newlineIndex = block.indexOf(NEWLINE);
    isTerminated = newlineIndex !== -1;
    isLastBlock = isTerminated || block.length < maxBytes + overlap;
    const linePart = isTerminated ? block.subarray(0, newlineIndex) : block;
    isMarked ||= markers.some(
      marker => findMarker(linePart, marker, 0) < linePart.length,
    );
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
  return buffer.toString('latin1', 0, byteCount);
}

function readChunk(descriptor: number, request: ReadRequest): Chunk {
  const markers = request.markers.map(createMarker);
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
