export function FocusPanel() {
  return null;
}
