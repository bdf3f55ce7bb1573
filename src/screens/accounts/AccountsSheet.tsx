export function AccountsSheet() {
  return null;
}
