/* eslint-disable no-control-regex -- Terminal escapes are control characters. */

/** Applied in order. */
const REPLACEMENTS: [RegExp, string][] = [
  // ANSI colors, with or without their escape character, and OSC sequences.
  [/\x1b?\[[\d;]{1,40}m|\x1b\[m|\x1b\][^\x07\x1b]{0,2000}(?:\x07|\x1b\\)/g, ''],
  // Other ANSI sequences, which move the cursor.
  [/\x1b\[[\d;?]{0,40}[a-z]/gi, ' '],
  // Soft hyphens, zero-width characters and direction marks.
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, ''],
  // Line breaks and box drawing.
  [/[\r\v\f\u0085\u2028\u2029\u2500-\u257f]+/g, '\n'],
  // Spaces, control characters, bar glyphs and Markdown emphasis.
  [/[\x00-\x09\x0e-\x20\u1680\u2580-\u25ff*`#]+/g, ' '],
  [/ ?\n[ \n]*/g, '\n'],
  [/[‘’ʼ]/g, "'"],
  [/[‐‒–−]/g, '-'],
  [/[∙•⋅・—]/g, '·'],
];

/** Removes copy damage. In the result, each run of whitespace is one space or one line feed. */
export function normalizeText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKC'),
  );
}
