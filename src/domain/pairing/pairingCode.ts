import { computeDigest } from './digest';

/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 8;
const GROUP_LENGTH = 4;

const LOOK_ALIKES: Record<string, string | undefined> = {
  O: '0',
  I: '1',
  L: '1',
  '|': '1',
  U: 'V',
};

/** White space, invisible characters, dots and every kind of dash. */
const SEPARATOR_PATTERN =
  /[\s._\u00ad\u00b7\u200b-\u2015\u2060\u2212\u30fc\ufeff-]/g;

export type CodeFormatError = 'wrong_length' | 'invalid_character';

export type ParsedCode =
  { ok: true; code: string } | { ok: false; error: CodeFormatError };

/** Derives a code from `randomId`, which must be unpredictable, as a version 4 UUID is. */
export function createPairingCode(randomId: string): string {
  const bytes = computeDigest(randomId, 'pairing code').slice(0, CODE_LENGTH);
  return Array.from(bytes, byte => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Formats `code` as "K7QM-2XPA". */
export function formatPairingCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Reads a typed code in any case, with any separators and with look-alike characters. */
export function parsePairingCode(text: string): ParsedCode {
  const characters = Array.from(
    text.normalize('NFKC').toUpperCase().replace(SEPARATOR_PATTERN, ''),
    character => LOOK_ALIKES[character] ?? character,
  );
  if (characters.some(character => !ALPHABET.includes(character))) {
    return { ok: false, error: 'invalid_character' };
  }
  return characters.length === CODE_LENGTH
    ? { ok: true, code: characters.join('') }
    : { ok: false, error: 'wrong_length' };
}
