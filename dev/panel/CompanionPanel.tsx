export function CompanionPanel() {
  return null;
}
