import { parseUsageText } from '../../../src/domain/usageText/parseUsageText';

// In the 2026f time zone database these zones keep their summer offset all year. Older data is an hour later.
test.each([
  ['America/Vancouver', '2027-01-12T00:20:00Z'],
  ['America/Edmonton', '2027-01-11T23:20:00Z'],
  ['America/Winnipeg', '2027-01-11T22:20:00Z'],
])('5:20pm in %s on 11 January 2027 is %s', (zone, expectedInstant) => {
  const result = parseUsageText(
    `You've hit your session limit · resets 5:20pm (${zone})`,
    { now: Date.parse('2027-01-11T20:35:00Z'), timeZone: 'UTC' },
  );

  expect(result.session.resetsAt).toBe(Date.parse(expectedInstant));
});
