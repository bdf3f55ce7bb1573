import fc from 'fast-check';
import { DAY_MS } from '../../../src/domain/time/durations';
import { parseLimitMessage } from '../../../src/domain/transcripts/limitMessages';
import { parseUsageText } from '../../../src/domain/usageText/parseUsageText';
import { parseTime, TIME_ZONE } from '../../../test/time';

const getTimeZone = () => TIME_ZONE;

const timeArbitrary = fc
  .nat(3 * DAY_MS)
  .map(offsetMs => parseTime('2027-03-13 00:00') + offsetMs);

function expectSameAsUsageText(text, time) {
  const result = parseUsageText(text, { now: time, timeZone: TIME_ZONE });
  const kind = result.session ? 'session' : 'weekly';
  const { pct, resetsAt } = result[kind];

  expect(parseLimitMessage(text, time, getTimeZone)).toEqual([
    { kind, pct, resetsAt },
  ]);
}

test('reads the usual session message as parseUsageText does', () => {
  fc.assert(
    fc.property(
      timeArbitrary,
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom('am', 'pm', ':30am', ':05pm'),
      fc.constantFrom(
        'UTC',
        'America/Los_Angeles',
        'Asia/Calcutta',
        'Mars/Gale',
      ),
      (time, hour, suffix, zone) =>
        expectSameAsUsageText(
          `You've hit your session limit · resets ${hour}${suffix} (${zone})`,
          time,
        ),
    ),
    { seed: 1 },
  );
});

test('reads the epoch message as parseUsageText does', () => {
  fc.assert(
    fc.property(timeArbitrary, fc.nat(36_000), (time, leadSeconds) =>
      expectSameAsUsageText(
        `Claude AI usage limit reached|${Math.ceil(time / 1000) + leadSeconds}`,
        time,
      ),
    ),
    { seed: 1 },
  );
});

test.each([
  "You've hit your weekly limit · resets Jan 18 at 9am (Europe/Stockholm)",
  "You're out of extra usage · resets 2pm",
  'You are out of free messages until 2:10 PM',
  'Your limit will reset at 4pm',
])('reads "%s" as parseUsageText does', text => {
  expectSameAsUsageText(text, parseTime('12:00'));
});
