import { parseUsageText } from '../usageText/parseUsageText';
import type { MessageLimit } from './limitRows';

/** Parses a message such as "5-hour limit reached ∙ resets 9pm" that was printed at `time`. */
export function parseLimitMessage(
  text: string,
  time: number,
  timeZone: string,
): MessageLimit[] {
  const result = parseUsageText(text, { now: time, timeZone });
  if (!result.ok) {
    return [];
  }
  return (['session', 'weekly'] as const).flatMap(kind => {
    const limit = result[kind];
    return limit ? [{ kind, pct: limit.pct, resetsAt: limit.resetsAt }] : [];
  });
}
