export function FocusStatsSheet() {
  return null;
}
