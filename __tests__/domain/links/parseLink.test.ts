import fc from 'fast-check';
import { buildStartLink } from '../../../src/domain/links/links';
import {
  MAX_LINK_LENGTH,
  parseLink,
} from '../../../src/domain/links/parseLink';

test.each([
  ['batnap://start', { name: 'start', accountId: null }],
  ['Batnap://Start/', { name: 'start', accountId: null }],
  ['batnap://start?via=x&account=A1', { name: 'start', accountId: 'A1' }],
  ['batnap://home?account=A1', { name: 'home', accountId: 'A1' }],
  ['batnap://focus', { name: 'focus' }],
  ['batnap://queue', { name: 'queue' }],
  ['batnap://paste', { name: 'paste', text: undefined }],
  ['batnap://paste?text=', { name: 'paste', text: undefined }],
  ['batnap://queue/add?text=Fix', { name: 'addIdea', text: 'Fix' }],
])('parses %s', (link, expectedCommand) => {
  expect(parseLink(link)).toEqual(expectedCommand);
});

test.each([
  '',
  'batnap://',
  'batnap://started',
  'batnap://start/now',
  'batnap://queue/delete?account=A1',
  'other://start',
])('the unknown link "%s" opens Home', link => {
  expect(parseLink(link)).toEqual({ name: 'home', accountId: null });
});

test.each([
  ['42%25%20used%0AResets%203pm', '42% used\nResets 3pm'],
  ['Fix+the+login', 'Fix the login'],
  ['Port%20to%20C++', 'Port to C++'],
  ['42% used', '42% used'],
  ['42%ab', '42%ab'],
  ['Q&A #12?', 'Q&A #12?'],
  ['%2520', '%20'],
])('the text "%s" is decoded as "%s"', (value, expectedText) => {
  expect(parseLink(`batnap://paste?text=${value}`).text).toBe(expectedText);
});

test.each([
  ['percent', text => `text=${encodeURIComponent(text)}`],
  ['form', text => new URLSearchParams({ text }).toString()],
])('any text survives %s encoding', (_name, encodeQuery) => {
  const texts = fc.oneof(
    fc.string({ minLength: 1 }),
    fc.string({ minLength: 1, unit: 'grapheme' }),
  );

  fc.assert(
    fc.property(texts, text => {
      expect(parseLink(`batnap://paste?${encodeQuery(text)}`).text).toBe(text);
    }),
    { seed: 1 },
  );
});

test('a built link keeps an account id with reserved characters', () => {
  expect(parseLink(buildStartLink('a&b #c')).accountId).toBe('a&b #c');
});

test('a link over the length limit is refused', () => {
  const link = `batnap://paste?text=${'a'.repeat(MAX_LINK_LENGTH)}`;

  expect(parseLink(link)).toEqual({ name: 'tooLong' });
});
