import {
  ACCOUNT_ID,
  buildUsageWindow,
} from '../../../dev/scenarios/rowBuilders';
import { applyEdits } from '../../../src/domain/tables/applyEdits';
import {
  resolveStartTime,
  startWindow,
  validateEndTime,
} from '../../../src/domain/usageWindow/windowEdits';
import { buildEditContext, buildTables } from '../../../test/tables';
import { parseTime, TIME_ZONE } from '../../../test/time';

function startAt(tables, startTime, currentTime = startTime) {
  return startWindow(
    tables,
    ACCOUNT_ID,
    parseTime(startTime),
    buildEditContext(parseTime(currentTime)),
  );
}

const tablesWithWindow = buildTables({
  usageWindows: [buildUsageWindow({ end: parseTime('14:00') })],
});

test('refuses a start while the window is nearing', () => {
  expect(startAt(tablesWithWindow, '13:59:59').error).toBe('already_running');
});

test('accepts a start at the instant of the reset', () => {
  expect(startAt(tablesWithWindow, '14:00').ok).toBe(true);
});

test.each([
  ['12:01', 'start_in_future'],
  ['06:59', 'start_too_early'],
])('at 12:00, a start at %s gives %s', (startTime, expectedError) => {
  expect(startAt(buildTables(), startTime, '12:00').error).toBe(expectedError);
});

test('a start that overlaps the ended window trims that window', () => {
  const { edits } = startAt(tablesWithWindow, '13:30', '14:10');

  expect(
    applyEdits(tablesWithWindow, edits, 0).usageWindows['window-1'].end,
  ).toBe(parseTime('13:30'));
});

test('a start at 00:30 on the day that DST begins ends at 06:30 EDT', () => {
  expect(startAt(buildTables(), '2027-03-14 00:30').end).toBe(
    Date.parse('2027-03-14T06:30:00-04:00'),
  );
});

test('at 01:00, picking 22:00 means yesterday', () => {
  expect(
    resolveStartTime({ hour: 22, minute: 0 }, parseTime('01:00'), TIME_ZONE),
  ).toBe(parseTime('2027-01-12 22:00'));
});

test('in a repeated DST hour, a picked time means its latest past occurrence', () => {
  const now = Date.parse('2027-11-07T01:45:00-05:00');

  expect(resolveStartTime({ hour: 1, minute: 30 }, now, TIME_ZONE)).toBe(
    Date.parse('2027-11-07T01:30:00-05:00'),
  );
});

test.each([
  ['12:00', 'end_in_past'],
  ['17:00', null],
  ['17:01', 'end_too_late'],
])('at 12:00, an end at %s gives %s', (endTime, expectedError) => {
  expect(validateEndTime(parseTime(endTime), parseTime('12:00'))).toBe(
    expectedError,
  );
});
