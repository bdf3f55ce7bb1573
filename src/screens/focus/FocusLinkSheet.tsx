export function FocusLinkSheet() {
  return null;
}
