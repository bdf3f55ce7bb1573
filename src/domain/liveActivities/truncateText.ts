/** An activity holds 4 KB, and has room for one short line of the user's text. */
const MAX_CODE_POINT_COUNT = 60;

/** Returns `text` as one line of at most 60 code points, ending in an ellipsis if it was longer. */
export function truncateText(text: string): string {
  const codePoints = [...text.trim().replace(/\s+/g, ' ')];
  return codePoints.length > MAX_CODE_POINT_COUNT
    ? `${codePoints.slice(0, MAX_CODE_POINT_COUNT - 1).join('')}…`
    : codePoints.join('');
}
