import {
  buildModelPrice,
  buildTokenCounts,
} from '../../../dev/scenarios/analyticsRowBuilders';
import {
  formatCost,
  formatTokenCount,
} from '../../../src/domain/cost/formatCost';
import { getModelName } from '../../../src/domain/cost/modelId';
import { getTokenCost } from '../../../src/domain/cost/tokenCost';
import { createTable } from '../../../src/domain/tables/tables';

const MILLION_INPUT_TOKENS = buildTokenCounts({ input: 1e6 });

test('the cost counts input, output, cache reads and both kinds of cache write', () => {
  const tokens = {
    input: 1e6,
    output: 2e6,
    cacheRead: 3e6,
    cacheWrite5m: 4e6,
    cacheWrite1h: 5e6,
  };

  expect(getTokenCost('claude-opus-5-6', tokens, {})).toBeCloseTo(
    4 + 40 + 0.6 + 20 + 40,
  );
});

test.each([
  ['claude-haiku-4-5-20251001', 1],
  ['claude-haiku-4-5@20251001', 1],
  ['us.anthropic.claude-haiku-4-5-20251001-v1:0', 1],
  ['claude-opus-5-20260301', 5],
  ['claude-sonnet-4-6[1m]', 3],
  ['gpt-5.5-2026-04-23', 5],
  ['claude-opus-5-6:fast', 8],
  ['claude-haiku-5-5', 0.1],
  ['claude-haiku-5-5-20261101:long', 0.5],
  ['claude-haiku-5-5:long:fast', 1],
  ['claude-opus-5-6:long', 4],
])('a million input tokens of %s cost $%d', (model, expectedCost) => {
  expect(getTokenCost(model, MILLION_INPUT_TOKENS, {})).toBe(expectedCost);
});

test.each(['claude-opus-5-7', 'Opus', 'constructor'])(
  'the unknown model %s has no cost',
  model => {
    expect(getTokenCost(model, MILLION_INPUT_TOKENS, {})).toBeNull();
  },
);

test('the price of the user wins over the shipped one', () => {
  const userPrices = createTable([
    buildModelPrice('claude-haiku-4-5', { input: 7 }),
  ]);

  expect(
    getTokenCost('claude-haiku-4-5-20251001', MILLION_INPUT_TOKENS, userPrices),
  ).toBe(7);
});

test.each([
  ['claude-haiku-4-5-20251001', 'Haiku 4.5'],
  ['claude-fable-5:fast', 'Fable 5'],
  ['gpt-5.3-codex', 'GPT-5.3 Codex'],
  ['Opus', 'Opus'],
])('%s is named %s', (model, expectedName) => {
  expect(getModelName(model)).toBe(expectedName);
});

test('a cost under one cent does not read as $0.00', () => {
  expect(formatCost(0.002)).toBe('<$0.01');
});

test.each([
  [950, '950'],
  [999_999, '1M'],
  [41_234_567, '41.2M'],
  [1_250_000_000, '1.25B'],
])('%d tokens read as %s', (tokenCount, expectedText) => {
  expect(formatTokenCount(tokenCount)).toBe(expectedText);
});
