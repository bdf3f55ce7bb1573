// Readers for the fields of rows whose format can change. They are written by
// hand because they run several times per row, on gigabytes of rows.
import { SECOND_MS } from '../time/durations';

export type JsonObject = { readonly [key: string]: unknown };

const MODEL_ID_PATTERN = /^\w[\w.:@/[\]-]{0,199}$/;

/** As seconds this is the year 5138, and as milliseconds 1973. */
const MAX_UNIX_SECONDS = 1e11;

export function readObject(value: unknown): JsonObject | null {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
    ? (value as JsonObject)
    : null;
}

/** Returns null if `line` is not a JSON object. The error is dropped, since it quotes the line. */
export function parseJsonObject(line: string): JsonObject | null {
  try {
    // JSON.parse rejects a byte order mark, which trim removes.
    return readObject(JSON.parse(line.trim()));
  } catch {
    return null;
  }
}

function decodeUtf8(latin1Text: string): string {
  try {
    // JavaScriptCore has no TextDecoder.
    return decodeURIComponent(escape(latin1Text));
  } catch {
    return '';
  }
}

/**
 * Parses a line that has one character per byte, which is much faster than decoded text.
 * Only an error row's message and a byte order mark are read beyond ASCII and need decoding.
 */
export function parseLatin1Row(line: string): JsonObject | null {
  const row = parseJsonObject(line);
  return row === null || row.isApiErrorMessage === true
    ? parseJsonObject(decodeUtf8(line))
    : row;
}

export function readId(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

/** Model ids are the only text that leaves the reader, so free text is refused. */
export function readModelId(value: unknown): string | null {
  return typeof value === 'string' && MODEL_ID_PATTERN.test(value)
    ? value
    : null;
}

export function readNonNegativeNumber(value: unknown): number | null {
  return typeof value === 'number' && value >= 0 && Number.isFinite(value)
    ? value
    : null;
}

/** Returns 0 for an absent count and NaN for an invalid one, so that one check of a sum finds any. */
export function readTokenCount(value: unknown): number {
  const count = readNonNegativeNumber(value ?? 0);
  return count !== null && Number.isSafeInteger(count) ? count : NaN;
}

export function readIsoTime(value: unknown): number | null {
  return typeof value === 'string'
    ? readNonNegativeNumber(Date.parse(value))
    : null;
}

/** Reads Unix seconds or milliseconds as epoch milliseconds. */
export function readUnixTime(value: unknown): number | null {
  const time = readNonNegativeNumber(value);
  return time && Math.round(time > MAX_UNIX_SECONDS ? time : time * SECOND_MS);
}
