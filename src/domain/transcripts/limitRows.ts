import {
  readId,
  readObject,
  readUnixTime,
  type JsonObject,
} from './jsonFields';
import { parseLimitMessage } from './limitMessages';
import { CLAUDE_LIMIT_KINDS, createReadings } from './limitReadings';
import type { StatedLimit, TranscriptReading } from './transcriptTypes';

/** Returns the readings of an API error row. An error that is not about a limit has none. */
export function readLimitRow(
  row: JsonObject,
  time: number,
  getTimeZone: () => string,
): TranscriptReading[] {
  const quotaLimits = readObject(row.quotaLimits);
  const limits =
    quotaLimits?.status === 'rejected'
      ? readRejectedLimit(quotaLimits)
      : parseLimitMessage(getMessageText(row), time, getTimeZone);
  return createReadings(limits, 'limitRow', time);
}

function readRejectedLimit(quotaLimits: JsonObject): StatedLimit[] {
  const kind = CLAUDE_LIMIT_KINDS.get(readId(quotaLimits.rateLimitType) ?? '');
  return kind === undefined
    ? []
    : [{ kind, pct: 100, resetsAt: readUnixTime(quotaLimits.resetsAt) }];
}

function getMessageText(row: JsonObject): string {
  const content = readObject(row.message)?.content;
  const texts = Array.isArray(content)
    ? content.map(block => readObject(block)?.text)
    : [content];
  return texts.filter(text => typeof text === 'string').join('\n');
}
