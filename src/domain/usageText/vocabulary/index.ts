import { ENGLISH } from './english';
import { GERMAN } from './german';
import { JAPANESE } from './japanese';
import { KOREAN } from './korean';
import { SPANISH } from './spanish';
import type { Vocabulary, Wordings } from './Vocabulary';

const VOCABULARIES: Vocabulary[] = [ENGLISH, GERMAN, SPANISH, JAPANESE, KOREAN];

/** Returns a pattern that matches any wording of the given `categories`, in any language. */
export function joinWordings(...categories: (keyof Wordings)[]): string {
  const wordings = categories.flatMap(category =>
    VOCABULARIES.flatMap(vocabulary => vocabulary[category] ?? []),
  );
  return `(?:${wordings.join('|')})`;
}

/** Returns one pattern per weekday or month, each matching its name in any language. */
export function getCalendarNames(category: 'weekdays' | 'months'): string[] {
  const nameLists = VOCABULARIES.map(vocabulary => vocabulary[category] ?? []);
  return nameLists[0].map((_name, index) =>
    nameLists.flatMap(names => names[index] ?? []).join('|'),
  );
}

/** An escape, a character class, a space, or a letter that a mandatory letter follows. */
const PATTERN_ELEMENT = /\\.|\[[^\]]*\]|( )|([a-z])(?=[a-z](?!\?))/g;

/** Compiles `pattern` so that it ignores case, a lost space and a line break inside a word. */
export function compilePattern(pattern: string, flags: string = ''): RegExp {
  const source = pattern.replace(PATTERN_ELEMENT, (element, space, letter) => {
    if (space) {
      return '\\s?';
    }
    return letter ? `${letter}\\n?` : element;
  });
  return new RegExp(source, `i${flags}`);
}
