import fc from 'fast-check';
import { formatPrice } from '../../../src/domain/cost/formatCost';
import {
  parseNewPriceId,
  parsePriceInput,
  parsePriceTexts,
} from '../../../src/domain/cost/priceForm';

const EMPTY_TEXTS = {
  input: '',
  output: '',
  cacheRead: '',
  cacheWrite5m: '',
  cacheWrite1h: '',
};

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [',125', 0.125],
  [' $ 3 ', 3],
  ['３．５', 3.5],
  ['0', 0],
])('the price "%s" is %d', (text, price) => {
  expect(parsePriceInput(text)).toEqual({ ok: true, price });
});

test.each([
  ['-1', 'negative'],
  ['−0,5', 'negative'],
  ['abc', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['1,000.50', 'not_a_number'],
  ['10001', 'too_high'],
  [' ', 'empty'],
])('the price "%s" is refused as %s', (text, error) => {
  expect(parsePriceInput(text)).toEqual({ ok: false, error });
});

test('a formatted price parses to itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e9 }), millionths => {
      const price = millionths / 1e6;

      expect(parsePriceInput(formatPrice(price))).toEqual({ ok: true, price });
    }),
    { seed: 1 },
  );
});

test('an empty cache price is the input price', () => {
  expect(
    parsePriceTexts({ ...EMPTY_TEXTS, input: '2', output: '9' }).prices,
  ).toMatchObject({ cacheRead: 2, cacheWrite5m: 2, cacheWrite1h: 2 });
});

test('input and output prices are required', () => {
  expect(parsePriceTexts(EMPTY_TEXTS).errors).toEqual({
    input: 'empty',
    output: 'empty',
  });
});

test('a new id loses its case, spaces and release date', () => {
  expect(parseNewPriceId(' Claude-Opus-6-20270301 ', {})).toEqual({
    ok: true,
    priceId: 'claude-opus-6',
  });
});

test.each([
  ['', 'empty'],
  ['Opus 6', 'invalid'],
  ['Opus', 'invalid'],
  ['claude-haiku-4-5-20251001', 'duplicate'],
  ['a-'.repeat(51), 'too_long'],
])('the id "%s" is refused as %s', (text, error) => {
  expect(parseNewPriceId(text, {})).toEqual({ ok: false, error });
});
