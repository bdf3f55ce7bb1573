import { readObject, readUnixTime, type JsonObject } from './jsonFields';
import { CLAUDE_LIMIT_KINDS, createReadings } from './limitReadings';
import type { LimitKind, TranscriptReading } from './transcriptTypes';

export type MessageLimit = {
  kind: LimitKind;
  pct: number | null;
  resetsAt: number | null;
};

/** Returns the limits that `text`, printed at `time`, states. */
export type ParseLimitMessage = (text: string, time: number) => MessageLimit[];

/** Returns the readings of an API error row. An error that is not about a limit has none. */
export function readLimitRow(
  row: JsonObject,
  time: number,
  parseLimitMessage: ParseLimitMessage,
): TranscriptReading[] {
  const quotaLimits = readObject(row.quotaLimits);
  const limits =
    quotaLimits?.status === 'rejected'
      ? readRejectedLimit(quotaLimits)
      : parseLimitMessage(getMessageText(row), time);
  return createReadings(limits, 'limitRow', time);
}

function readRejectedLimit(quotaLimits: JsonObject): MessageLimit[] {
  const kind = CLAUDE_LIMIT_KINDS.get(String(quotaLimits.rateLimitType));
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
