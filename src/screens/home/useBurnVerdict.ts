/** Returns the prediction to show under the window's bar, or null if there is none. */
export function useBurnVerdict(): string | null {
  return null;
}
