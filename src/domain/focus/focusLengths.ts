import type { z } from 'zod';
import { settingsSchema } from '../settings/settingsSchema';

export const focusLengthsSchema = settingsSchema.pick({
  focusMin: true,
  shortBreakMin: true,
  longBreakMin: true,
  longEvery: true,
});

export type FocusLengths = z.infer<typeof focusLengthsSchema>;
export type FocusLengthName = keyof FocusLengths;

export const LENGTH_NAMES = focusLengthsSchema.keyof().options;

export const LENGTH_PRESETS: readonly FocusLengths[] = [
  { focusMin: 25, shortBreakMin: 5, longBreakMin: 15, longEvery: 4 },
  { focusMin: 50, shortBreakMin: 10, longBreakMin: 30, longEvery: 3 },
  { focusMin: 90, shortBreakMin: 20, longBreakMin: 30, longEvery: 2 },
];

export function getLengthRange(name: FocusLengthName): {
  min: number;
  max: number;
} {
  const { minValue, maxValue } = focusLengthsSchema.shape[name].unwrap();
  return { min: Number(minValue), max: Number(maxValue) };
}

/** Returns the length that the typed `text` means, or null if it is not a whole number in range. */
export function parseLength(
  name: FocusLengthName,
  text: string,
): number | null {
  const digits = text.normalize('NFKC').trim();
  const result = focusLengthsSchema.shape[name].safeParse(Number(digits));
  return /^\d+$/.test(digits) && result.success ? result.data : null;
}
