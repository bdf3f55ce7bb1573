/** In a Unicode date pattern, H and k are the 24-hour fields, and quoted text is literal. */
export function is24HourPattern(pattern: string): boolean {
  return /[Hk]/.test(pattern.replace(/'[^']*'/g, ''));
}
