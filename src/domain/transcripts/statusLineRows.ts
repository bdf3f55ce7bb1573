import {
  readNonNegativeNumber,
  readObject,
  readUnixTime,
  type JsonObject,
} from './jsonFields';
import { CLAUDE_LIMIT_KINDS, createReadings } from './limitReadings';
import type { RowResult } from './transcriptTypes';

/** The file that the status-line recorder writes in the chosen directory. */
export const STATUS_LINE_FILE_NAME = 'batnap-rate-limits.json';

export const STATUS_LINE_MARKERS = ['"rate_limits"'];

/** One release of Claude Code put an epoch in the percent field. */
const MAX_PLAUSIBLE_PCT = 1000;

/** Reads the recorder's file, which was written at `modifiedAt`. */
export function readStatusLineRow(
  row: JsonObject,
  modifiedAt: number,
): RowResult {
  const rateLimits = readObject(row.rate_limits);
  if (rateLimits === null) {
    return null;
  }
  const limits = [...CLAUDE_LIMIT_KINDS].map(([name, kind]) => {
    const limit = readObject(rateLimits[name]);
    const pct = readNonNegativeNumber(limit?.used_percentage);
    return {
      kind,
      pct: pct !== null && pct <= MAX_PLAUSIBLE_PCT ? pct : null,
      resetsAt: readUnixTime(limit?.resets_at),
    };
  });
  return {
    response: null,
    readings: createReadings(limits, 'statusLine', modifiedAt),
  };
}
