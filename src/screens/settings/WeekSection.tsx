export function WeekSection() {
  return null;
}
