import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

/** Returns `text` as ASCII, with every other character in JSON's escape. A JSContext has no TextEncoder. */
function toBytes(text: string): Uint8Array {
  const asciiText = text.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const bytes = new Uint8Array(asciiText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = asciiText.charCodeAt(index);
  }
  return bytes;
}

/** Returns the HMAC-SHA256 of `text` under `key`. */
export function computeDigest(key: string, text: string): Uint8Array {
  return hmac(sha256, toBytes(key), toBytes(text));
}
