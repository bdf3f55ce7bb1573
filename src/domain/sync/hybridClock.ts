import { z } from 'zod';

const TIME_RADIX = 36;
const TIME_LENGTH = 9;
const DEVICE_ID_LENGTH = 8;

/**
 * A hybrid logical clock: epoch milliseconds as 9 base-36 digits, then the start of
 * the device id. String comparison orders clocks by time, then by device.
 */
export const clockSchema = z.string().regex(/^\d[\da-z]{8}/);

export function formatClock(time: number, deviceId: string = ''): string {
  const digits = Math.max(0, Math.floor(time)).toString(TIME_RADIX);
  return (
    digits.padStart(TIME_LENGTH, '0') + deviceId.slice(0, DEVICE_ID_LENGTH)
  );
}

/** The clock of a value that nobody has written. */
export const ZERO_CLOCK = formatClock(0);

/** Returns the clock of a write at `now`. It is later than `previousClock` even if `now` is behind it. */
export function getNextClock(
  previousClock: string,
  now: number,
  deviceId?: string,
): string {
  const previousTime = parseInt(
    previousClock.slice(0, TIME_LENGTH),
    TIME_RADIX,
  );
  return formatClock(Math.max(now, previousTime + 1), deviceId);
}

export function getLaterClock(a: string, b: string): string {
  return a > b ? a : b;
}
