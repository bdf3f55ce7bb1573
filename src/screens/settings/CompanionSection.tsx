export function CompanionSection() {
  return null;
}
