import {
  readLeadingResetPhrase,
  readTrailingResetPhrase,
  type ResetPhrase,
} from './resetPhrase';
import { compilePattern, joinWordings } from './vocabulary';
import { PERCENT } from './vocabulary/Vocabulary';

const QUALIFIER = joinWordings('used', 'left');

/** Of two patterns that match at the same index, the first wins. */
const TOKEN_PATTERNS = {
  namedMessage: `${joinWordings('exhaustedLead', 'warningLead')}[\\w\\s.'-]{0,40}?${joinWordings('limitNoun')}`,
  exhaustedMessage: joinWordings('exhaustedMessage'),
  exhaustedSuffix: joinWordings('exhaustedSuffix'),
  remainingHeading: joinWordings('remainingHeading'),
  caption: joinWordings('caption'),
  otherLabel: joinWordings('otherLabel'),
  sessionLabel: joinWordings('sessionLabel'),
  weeklyLabel: joinWordings('weeklyLabel'),
  shortSessionLabel: joinWordings('shortSessionLabel'),
  shortWeeklyLabel: joinWordings('shortWeeklyLabel'),
  groupHeading: joinWordings('groupHeading'),
  idle: joinWordings('idle'),
  trailingResetCue: joinWordings('trailingResetCue'),
  resetCue: joinWordings('resetCue'),
  retryCue: joinWordings('retryCue'),
  percent: `(?:${QUALIFIER}:? )?${PERCENT}(?: ${QUALIFIER})?`,
};

export type TokenKind = keyof typeof TOKEN_PATTERNS;

export type Token = {
  kind: TokenKind;
  text: string;
  /** The unrecognized text between the previous token and this one. */
  textBefore: string;
  /** The text between this token and the next one. */
  textAfter: string;
  /** The phrase that belongs to a reset cue. */
  reset: ResetPhrase | null;
};

const TOKEN_KINDS = Object.keys(TOKEN_PATTERNS) as TokenKind[];
const TOKEN = compilePattern(
  TOKEN_KINDS.map(kind => `(${TOKEN_PATTERNS[kind]})`).join('|'),
  'g',
);

/** Splits normalized `text` into tokens, in one pass. */
export function tokenize(text: string): Token[] {
  const matches = [...text.matchAll(TOKEN)];
  let unreadText = text.slice(0, matches[0]?.index);

  return matches.map((match, index) => {
    const kind = TOKEN_KINDS[match.indexOf(match[0], 1) - 1];
    const textAfter = text.slice(
      match.index + match[0].length,
      matches[index + 1]?.index,
    );
    let textBefore = unreadText;
    let reset = null;
    unreadText = textAfter;
    if (kind === 'trailingResetCue') {
      ({ phrase: reset, rest: textBefore } =
        readTrailingResetPhrase(textBefore));
    } else if (kind === 'resetCue') {
      ({ phrase: reset, rest: unreadText } = readLeadingResetPhrase(textAfter));
    } else if (kind === 'retryCue') {
      // A terminal wraps a long message at any character, also inside a number.
      reset = readLeadingResetPhrase(textAfter.replace(/\n/g, '')).phrase;
    }
    return { kind, text: match[0], textBefore, textAfter, reset };
  });
}
