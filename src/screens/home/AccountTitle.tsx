export function AccountTitle() {
  return null;
}
