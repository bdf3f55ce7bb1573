export function FocusChainCard() {
  return null;
}
