import {
  formatPct,
  parsePctInput,
} from '../../../src/domain/usageWindow/percent';

test.each([
  ['42', 42],
  [' 42 % ', 42],
  ['42,5', 42.5],
  ['４２％', 42],
  ['', null],
])('parses "%s" as %s', (text, pct) => {
  expect(parsePctInput(text)).toEqual({ ok: true, pct });
});

test.each(['101', '-5', 'abc', '1e1', '4 2'])('rejects "%s"', text => {
  expect(parsePctInput(text)).toEqual({ ok: false });
});

test.each([
  [42, '42%'],
  [57.3, '57.3%'],
  [99.96, '99.9%'],
])('formats %s as %s', (pct, expectedText) => {
  expect(formatPct(pct)).toBe(expectedText);
});
