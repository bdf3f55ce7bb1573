import type { ResetPhrase } from './resetPhrase';

/** `unnamed` is a message that names no limit; `other` is anything that is not a usage limit. */
export type BlockSubject =
  | { limit: 'session' | 'weekly' | 'unnamed' | 'other' }
  | { limit: 'model'; model: string };

export type BlockPercent = {
  /** Percent used. It can be out of range. */
  value: number;
  /** True if the text says "used" or "left", or a heading does. */
  isQualified: boolean;
  /** True if other words precede it on its line, so that it may belong to a caption. */
  isInProse: boolean;
};

/** A label or a message, with the values that follow it. */
export type Block = BlockSubject & {
  /** A `shortLabel` or a `bareName` may be ordinary text, and needs more evidence than a `label`. */
  origin: 'label' | 'shortLabel' | 'bareName' | 'message';
  percent: BlockPercent | null;
  reset: ResetPhrase | null;
  isIdle: boolean;
};

export function createBlock(
  subject: BlockSubject,
  origin: Block['origin'],
  percent: BlockPercent | null = null,
): Block {
  return { ...subject, origin, percent, reset: null, isIdle: false };
}

export const EXHAUSTED_PERCENT: BlockPercent = {
  value: 100,
  isQualified: true,
  isInProse: false,
};

/** Returns the number in the percent that `text` contains, or null if it has none. */
export function parsePercentNumber(text: string): number | null {
  const match = /(-?\d+(?:[.,]\d+)?)\s?%/.exec(text);
  // A comma before exactly three digits separates thousands; any other is a decimal comma.
  return match && Number(match[1].replace(/,(?=\d{3}$)/, '').replace(',', '.'));
}
