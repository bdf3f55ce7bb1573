export function SentItemsSheet() {
  return null;
}
