/** Formats percent per hour as "23%", or as "4.5%" below 10. A rate above zero never reads "0%". */
export function formatRate(rate: number): string {
  if (rate > 0 && rate < 0.1) {
    return '<0.1%';
  }
  return `${Number(rate.toFixed(rate < 10 ? 1 : 0))}%`;
}
