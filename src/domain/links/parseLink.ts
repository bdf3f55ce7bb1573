import { LINK_PREFIX } from './links';

export const MAX_LINK_LENGTH = 200_000;

/** What a link asks for. A null `accountId` means the current account. */
export type LinkCommand =
  | { name: 'home' | 'start'; accountId: string | null }
  | { name: 'paste' | 'addIdea'; text: string | undefined }
  | { name: 'focus' | 'queue' | 'tooLong' };

const UNKNOWN_LINK_COMMAND: LinkCommand = { name: 'home', accountId: null };

const ACCOUNT_PATTERN = /(?:^|&)account=([^&#]+)/;
/** `text` runs to the end of the link, so an unescaped "&" or "#" cuts nothing off. */
const TEXT_PATTERN = /(?:^|&)text=([\s\S]+)/;

function decodeEscapes(escapes: string): string {
  try {
    return decodeURIComponent(escapes);
  } catch {
    // Not UTF-8, as in "42%ab": the characters were never an escape.
    return escapes;
  }
}

function readParameter(query: string, pattern: RegExp): string | undefined {
  const value = pattern.exec(query)?.[1];
  if (value === undefined) {
    return undefined;
  }
  // Form encoders write a space as "+". Apple's write "%20" and leave "+" as it is.
  const isFormEncoded = !/%20| /.test(value);
  return (isFormEncoded ? value.replaceAll('+', ' ') : value).replace(
    /(?:%[0-9a-f]{2})+/gi,
    decodeEscapes,
  );
}

/** Returns the command of `link`. Any link that is not recognized opens Home. */
export function parseLink(link: string): LinkCommand {
  if (link.length > MAX_LINK_LENGTH) {
    return { name: 'tooLong' };
  }
  const [address] = link.split('?', 1);
  const query = link.slice(address.length + 1);
  const accountId = readParameter(query, ACCOUNT_PATTERN) ?? null;

  switch (address.trim().toLowerCase().replace(/\/$/, '')) {
    case `${LINK_PREFIX}home`:
      return { name: 'home', accountId };
    case `${LINK_PREFIX}start`:
      return { name: 'start', accountId };
    case `${LINK_PREFIX}paste`:
      return { name: 'paste', text: readParameter(query, TEXT_PATTERN) };
    case `${LINK_PREFIX}queue/add`:
      return { name: 'addIdea', text: readParameter(query, TEXT_PATTERN) };
    case `${LINK_PREFIX}queue`:
      return { name: 'queue' };
    case `${LINK_PREFIX}focus`:
      return { name: 'focus' };
    default:
      return UNKNOWN_LINK_COMMAND;
  }
}
