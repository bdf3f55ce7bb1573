import { z } from 'zod';

/** Percent of a limit that is used. */
export const pctSchema = z.number().min(0).max(100);

const WARNING_PCT = 80;

export type UsageLevel = 'normal' | 'warning' | 'exhausted';

export function getUsageLevel(pct: number | null): UsageLevel {
  if (pct === null || pct < WARNING_PCT) {
    return 'normal';
  }
  return pct < 100 ? 'warning' : 'exhausted';
}

/** Formats `pct` as "42%" or "42.5%". It rounds down, so only an exhausted limit reads "100%". */
export function formatPct(pct: number): string {
  return `${Math.floor(pct * 10 + Number.EPSILON * 1000) / 10}%`;
}

/** Formats `pct` as "42%", or as "~42%" if it is estimated. */
export function formatReadingPct(
  pct: number,
  isEstimated: boolean = false,
): string {
  return `${isEstimated ? '~' : ''}${formatPct(pct)}`;
}

export type PctInputResult = { ok: true; pct: number | null } | { ok: false };

/** Parses a typed percent such as "42", "42,5" or " 42 % ". Empty `text` means unknown. */
export function parsePctInput(text: string): PctInputResult {
  const trimmedText = text.normalize('NFKC').trim();
  if (trimmedText === '') {
    return { ok: true, pct: null };
  }
  const match = /^(\d+[.,]?\d*|[.,]\d+)\s*%?$/.exec(trimmedText);
  const result = pctSchema.safeParse(
    match && Number(match[1].replace(',', '.')),
  );
  return result.success ? { ok: true, pct: result.data } : { ok: false };
}
