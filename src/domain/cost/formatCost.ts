const USD_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});
const ONE_CENT = 0.01;

const TOKEN_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** Formats `cost` as "$1,086.40". A cost above zero never reads "$0.00". */
export function formatCost(cost: number): string {
  return cost > 0 && cost < ONE_CENT
    ? `<${USD_FORMAT.format(ONE_CENT)}`
    : USD_FORMAT.format(cost);
}

/** Formats `tokenCount` as "950" or "41.2M". Hermes on iOS has no compact notation. */
export function formatTokenCount(tokenCount: number): string {
  const roundedCount = Number(tokenCount.toPrecision(3));
  const unit = TOKEN_UNITS.find(({ size }) => roundedCount >= size);
  return unit
    ? `${roundedCount / unit.size}${unit.suffix}`
    : String(roundedCount);
}

/** Formats `price` with at least two decimals and all that it has: "4.00" or "0.125". */
export function formatPrice(price: number): string {
  const roundedText = price.toFixed(2);
  return Number(roundedText) === price ? roundedText : String(price);
}
