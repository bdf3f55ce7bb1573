export function WakeAlarmChip() {
  return null;
}
