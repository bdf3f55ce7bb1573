export function PricesSheet() {
  return null;
}
