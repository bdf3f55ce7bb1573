import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { moment } from '../../../src/domain/time/moment';
import { parseUsageText } from '../../../src/domain/usageText/parseUsageText';
import { parseTime, TIME_ZONE } from '../../../test/time';
import cases from './fixtures/usageTextCases.json';

const OPTIONS = { seed: 1, numRuns: 500 };
const NOW = parseTime('12:00');
const CONTEXT = { now: NOW, timeZone: TIME_ZONE };

const fragment = fc
  .tuple(fc.constantFrom(...cases), fc.nat(400), fc.nat(80))
  .map(([{ text }, index, length]) => text.substr(index % text.length, length));
const scrambledText = fc
  .array(
    fc.oneof(
      fragment,
      fragment,
      fc.integer().map(String),
      fc.string({ unit: 'binary' }),
    ),
  )
  .map(parts => parts.join(''));

test('no text throws', () => {
  fc.assert(
    fc.property(
      scrambledText,
      text => typeof parseUsageText(text, CONTEXT).ok === 'boolean',
    ),
    OPTIONS,
  );
});

test('every percent is within 0 to 100, and every reset is finite', () => {
  fc.assert(
    fc.property(scrambledText, text => {
      const { session, weekly, models = [] } = parseUsageText(text, CONTEXT);
      return [session, weekly, ...models]
        .filter(Boolean)
        .every(
          ({ pct, resetsAt }) =>
            pct >= 0 && pct <= 100 && Number.isFinite(resetsAt ?? 0),
        );
    }),
    OPTIONS,
  );
});

const pct = fc.integer({ min: 0, max: 1000 }).map(tenths => tenths / 10);

function createLimitArbitrary(maxMinutes, timeFormats) {
  return fc.record({
    pct,
    resetsAt: fc
      .integer({ min: 1, max: maxMinutes })
      .map(minutes => NOW + minutes * MINUTE_MS),
    timeFormat: fc.constantFrom(...timeFormats),
  });
}

const DAY_FORMATS = [
  'ddd h:mma',
  'dddd h:mm A',
  'ddd, HH:mm',
  'MMM D [at] h:mma',
  'MMM Do, YYYY h:mm A',
  'HH:mm [on] D MMM',
];

const panel = fc.record({
  session: createLimitArbitrary(300, [
    'h:mma',
    'HH:mm',
    '[at] h:mm A',
    ...DAY_FORMATS,
  ]),
  weekly: createLimitArbitrary(7 * 24 * 60 - 1, DAY_FORMATS),
  modelPct: pct,
  labels: fc.constantFrom(
    ['Current session', 'Current week (all models)', 'Current week (Opus)'],
    ['Current session', 'All models', 'Opus only'],
    ['Current session', 'This week', 'Opus this week'],
    ['5h limit:', 'Weekly limit:', 'Opus Weekly limit:'],
  ),
  zone: fc.constantFrom(null, 'UTC', 'Asia/Kathmandu', 'Pacific/Chatham'),
  separator: fc.constantFrom('\n', '\r\n\r\n', ' · ', ' '),
  isResetFirst: fc.boolean(),
  isRemaining: fc.boolean(),
});

function printPanel({
  session,
  weekly,
  modelPct,
  labels,
  zone,
  separator,
  isResetFirst,
  isRemaining,
}) {
  return [session, weekly, { ...weekly, pct: modelPct }]
    .map((limit, index) => {
      const time = moment
        .tz(limit.resetsAt, zone ?? TIME_ZONE)
        .format(limit.timeFormat);
      const values = [
        isRemaining
          ? `${(100 - limit.pct).toFixed(1)}% left`
          : `${limit.pct}% used`,
        `Resets ${time}${zone ? ` (${zone})` : ''}`,
      ];
      return [
        labels[index],
        ...(isResetFirst ? values.reverse() : values),
      ].join(separator);
    })
    .join('\n');
}

test('a generated panel reads back to its values', () => {
  fc.assert(
    fc.property(panel, values => {
      expect(parseUsageText(printPanel(values), CONTEXT)).toEqual({
        ok: true,
        session: { pct: values.session.pct, resetsAt: values.session.resetsAt },
        weekly: { pct: values.weekly.pct, resetsAt: values.weekly.resetsAt },
        models: [{ model: 'Opus', pct: values.modelPct }],
        warnings: [],
      });
    }),
    OPTIONS,
  );
});
