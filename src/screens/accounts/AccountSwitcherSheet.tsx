export function AccountSwitcherSheet() {
  return null;
}
