import { DEFAULT_LENGTHS } from '../../../dev/scenarios/focusRowBuilders';
import {
  ACCOUNT_ID,
  buildPastedWindow,
} from '../../../dev/scenarios/rowBuilders';
import { parseLength } from '../../../src/domain/focus/focusLengths';
import {
  getChainEnd,
  getFitCount,
  planFocusChain,
} from '../../../src/domain/focus/focusPlan';
import { createTable } from '../../../src/domain/tables/tables';
import { SECOND_MS } from '../../../src/domain/time/durations';
import { t } from '../../../src/i18n/i18n';
import { describePlan } from '../../../src/screens/focus/describePlan';
import { parseTime } from '../../../test/time';

function planUntil(end, busyTimes = []) {
  const busyBlocks = busyTimes.map(([from, to]) => ({
    start: parseTime(from),
    end: parseTime(to),
  }));
  return planFocusChain(
    { lengths: DEFAULT_LENGTHS, busyBlocks, end: parseTime(end) },
    parseTime('10:00'),
  );
}

function getWholeFocusStarts({ phases }) {
  return phases
    .filter(phase => phase.kind === 'focus' && phase.state === 'done')
    .map(phase => phase.start);
}

test.each([
  [7199, 4],
  [7140, 3],
])('%i seconds fit %i focuses', (seconds, expectedCount) => {
  expect(getFitCount(seconds * SECOND_MS, DEFAULT_LENGTHS)).toBe(expectedCount);
});

test.each([
  ['15:00', '10 focuses fit before reset', '9 with long breaks'],
  ['10:55', '1 focus fits before reset', '2 without the last break'],
  [
    '10:10',
    '0 focuses fit before reset',
    'You can still focus until the reset.',
  ],
])('from 10:00 to %s reads "%s" and "%s"', (end, title, description) => {
  expect(describePlan(planUntil(end), true, t)).toEqual({ title, description });
});

test('every fourth break is long', () => {
  const breaks = planUntil('12:30').phases.filter(
    ({ kind }) => kind !== 'focus',
  );

  expect(breaks.map(({ kind }) => kind)).toEqual([
    'shortBreak',
    'shortBreak',
    'shortBreak',
    'longBreak',
  ]);
});

test('a last focus that the reset cuts short is planned but not counted', () => {
  const plan = planUntil('10:40');

  expect(plan.phases.at(-1)).toMatchObject({
    kind: 'focus',
    end: parseTime('10:40'),
    state: 'skipped',
  });
  expect(plan.wholeCount).toBe(1);
});

test('busy from 10:40 to 11:10 leaves whole focuses at 10:00 and 11:10', () => {
  const plan = planUntil('12:00', [['10:40', '11:10']]);

  expect(getWholeFocusStarts(plan)).toEqual(['10:00', '11:10'].map(parseTime));
});

test('a break may overlap an event', () => {
  const plan = planUntil('11:00', [['10:25', '10:30']]);

  expect(getWholeFocusStarts(plan)).toEqual(['10:00', '10:30'].map(parseTime));
});

test('overlapping events in any order act as one', () => {
  const plan = planUntil('11:30', [
    ['10:20', '11:00'],
    ['09:30', '10:30'],
  ]);

  expect(getWholeFocusStarts(plan)).toEqual([parseTime('11:00')]);
});

test('an event without a duration is ignored', () => {
  expect(planUntil('11:00', [['10:10', '10:10']]).busyBlocks).toEqual([]);
});

test('a window saved from old text counts as 5 hours', () => {
  const now = parseTime('10:00');
  const windows = createTable([buildPastedWindow(parseTime('23:00'), 42, now)]);

  expect(
    getChainEnd(windows, { accountId: ACCOUNT_ID, start: now }, now),
  ).toEqual({ end: parseTime('15:00'), isEndAtReset: false });
});

test.each([
  ['focusMin', '180', 180],
  ['focusMin', ' ４５ ', 45],
  ['focusMin', '181', null],
  ['focusMin', '0', null],
  ['focusMin', '2.5', null],
  ['focusMin', '1e1', null],
  ['focusMin', '', null],
  ['shortBreakMin', '61', null],
  ['longBreakMin', '61', null],
  ['longEvery', '13', null],
])('%s typed as "%s" is %s', (name, text, expectedLength) => {
  expect(parseLength(name, text)).toBe(expectedLength);
});
