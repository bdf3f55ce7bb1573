export function FocusSection() {
  return null;
}
