/** Orders by UTF-16 code unit. Unlike `localeCompare`, it gives the same order on every device. */
export function compareStrings(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Returns true if `a` and `b` have the same JSON, so the order of their keys counts. */
export function isJsonEqual(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
