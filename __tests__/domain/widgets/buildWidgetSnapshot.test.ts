import fc from 'fast-check';
import {
  buildAccount,
  buildDeviceSettings,
  buildPastedWindow,
  buildUsageWindow,
} from '../../../dev/scenarios/rowBuilders';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { buildWidgetSnapshot } from '../../../src/domain/widgets/buildWidgetSnapshot';
import { widgetSnapshotSchema } from '../../../src/domain/widgets/widgetSnapshotSchema';
import { buildGlanceState, buildWeekRows } from '../../../test/glanceState';
import { parseTime } from '../../../test/time';

const NOON = parseTime('12:00');
const END = parseTime('14:00');
const MONDAY = parseTime('2027-01-18 09:00');
const usageWindows = [buildPastedWindow(END, 42, NOON)];

function getEntries(rows, now = NOON) {
  return buildWidgetSnapshot(buildGlanceState(rows), now).accounts[0].entries;
}

test('an account without data has one idle entry with Start', () => {
  expect(getEntries({})).toMatchObject([
    {
      headline: 'No window',
      countdown: null,
      windowMeter: null,
      weekMeter: { summary: 'Week –', fraction: 0 },
      startAction: { link: 'batnap://start?account=account-1' },
    },
  ]);
});

test('a running window has entries for now, the heads-up, the reset and idle', () => {
  const entries = getEntries({ usageWindows });

  expect(
    entries.map(entry => [entry.startsAt, entry.bat.imageName, entry.headline]),
  ).toEqual([
    [0, 'bat-classic-asleep', 'Asleep'],
    [parseTime('13:45'), 'bat-classic-stirring', 'Stirring'],
    [END, 'bat-classic-awake', 'Window reset'],
    [parseTime('14:30'), 'bat-classic-awake', 'No window'],
  ]);
});

test('a running window counts down between its stored instants, without Start', () => {
  expect(getEntries({ usageWindows })[0]).toMatchObject({
    countdown: { start: parseTime('09:00'), end: END },
    caption: { text: 'Resets at ', instant: END },
    startAction: null,
  });
});

test.each([
  [{ sessionPct: null }, '–', 'normal'],
  [{ sessionPct: 42 }, '42%', 'normal'],
  [{ sessionPct: 55, isPctEstimated: true }, '~55%', 'normal'],
  [{ sessionPct: 80 }, '80%', 'warning'],
  [{ sessionPct: 100 }, '100%', 'exhausted'],
])('the window meter of %j shows %s as %s', (fields, value, level) => {
  const [entry] = getEntries({
    usageWindows: [buildUsageWindow({ end: END, ...fields })],
  });

  expect(entry.windowMeter).toMatchObject({ value, level });
});

test('a window at 100% says so and keeps its countdown', () => {
  const [entry] = getEntries({
    usageWindows: [buildPastedWindow(END, 100, NOON)],
  });

  expect(entry).toMatchObject({
    status: 'Limit reached',
    countdown: { end: END },
  });
});

test('an acknowledged reset is idle', () => {
  const now = parseTime('14:05');
  const deviceSettings = [buildDeviceSettings({ resetAcknowledgedAt: now })];

  expect(getEntries({ usageWindows, deviceSettings }, now)).toMatchObject([
    { headline: 'No window' },
  ]);
});

test('a stale paste has no countdown until its start', () => {
  const entries = getEntries({ usageWindows }, parseTime('08:00'));

  expect(entries.slice(0, 2)).toMatchObject([
    { countdown: null, caption: { text: 'The last paste may be old' } },
    { startsAt: parseTime('09:00'), countdown: { end: END } },
  ]);
});

test('at the weekly rollover the percent becomes unknown and the reset estimated', () => {
  expect(getEntries({ weeklyLimits: buildWeekRows(18, MONDAY) })).toMatchObject(
    [
      { weekMeter: { value: '18%' }, weekCaption: { instant: MONDAY } },
      {
        startsAt: MONDAY,
        weekMeter: { value: '–' },
        weekCaption: {
          text: 'Resets around ',
          instant: parseTime('2027-01-25 09:00'),
        },
      },
    ],
  );
});

test('an exhausted week offers no Start until its reset, and counts down its last day', () => {
  expect(
    getEntries({ weeklyLimits: buildWeekRows(100, MONDAY) }),
  ).toMatchObject([
    {
      headline: 'Limit reached',
      countdown: null,
      caption: { text: 'Back ', instant: MONDAY, hasWeekday: true },
      startAction: null,
    },
    {
      startsAt: parseTime('2027-01-17 09:00'),
      countdown: { end: MONDAY },
      startAction: null,
    },
    { startsAt: MONDAY, startAction: { title: 'Start' } },
  ]);
});

test('a window reset inside an exhausted week still says that the limit is reached', () => {
  const rows = { usageWindows, weeklyLimits: buildWeekRows(100, MONDAY) };

  expect(getEntries(rows, END)[0].headline).toBe('Limit reached');
});

test('an exhausted week without a known reset names no time', () => {
  const [entry] = getEntries({ weeklyLimits: buildWeekRows(100, null) });

  expect(entry.caption).toMatchObject({
    text: 'The week is used up',
    instant: null,
  });
});

test('a weekly percent without a known reset expires after a week', () => {
  const entries = getEntries({ weeklyLimits: buildWeekRows(100, null) });

  expect(entries[1]).toMatchObject({
    startsAt: parseTime('2027-01-20 12:00'),
    weekMeter: { value: '–' },
  });
});

test('a plan with only a weekly limit shows the week and no Start', () => {
  const weeklyLimits = buildWeekRows(18, MONDAY, { isWeeklyOnly: true });

  expect(getEntries({ weeklyLimits })[0]).toMatchObject({
    caption: { text: 'Resets ', instant: MONDAY },
    startAction: null,
  });
});

test('an estimated end is labeled as one', () => {
  const [entry] = getEntries({
    usageWindows: [buildUsageWindow({ end: END, endBasis: 'estimate' })],
  });

  expect(entry.caption.text).toBe('Resets around ');
});

test('the default account comes first, and several accounts show their names', () => {
  const accounts = [
    buildAccount({ isDefault: false }),
    buildAccount({ id: 'account-2', name: 'Work', createdAt: 1 }),
  ];

  expect(
    buildWidgetSnapshot(buildGlanceState({ accounts }), NOON).accounts,
  ).toMatchObject([
    { name: 'Work', isNameShown: true },
    { name: 'Personal', isNameShown: true },
  ]);
});

test('the images are those of the chosen face', () => {
  const { accounts } = buildWidgetSnapshot(buildGlanceState({}, 'zar'), NOON);

  expect(accounts[0].entries[0].bat.glyphName).toBe('bat-zar-awake-glyph');
});

test('a timeline shows at any later instant what a new snapshot would', () => {
  const createInstant = maxMinutes =>
    fc
      .integer({ min: 0, max: maxMinutes })
      .map(minutes => NOON + minutes * MINUTE_MS);

  fc.assert(
    fc.property(
      createInstant(600),
      createInstant(3000),
      fc.constantFrom(null, 18, 100),
      fc.oneof(createInstant(700), createInstant(4000)),
      (end, resetsAt, weekPct, laterInstant) => {
        const rows = {
          usageWindows: [buildPastedWindow(end, 42, NOON)],
          weeklyLimits: buildWeekRows(weekPct, resetsAt),
        };
        const shownEntry = getEntries(rows).findLast(
          entry => entry.startsAt <= laterInstant,
        );

        expect({ ...shownEntry, startsAt: 0 }).toEqual(
          getEntries(rows, laterInstant)[0],
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('a snapshot has exactly the fields of its schema', () => {
  const snapshot = buildWidgetSnapshot(
    buildGlanceState({ usageWindows, weeklyLimits: buildWeekRows(18, MONDAY) }),
    NOON,
  );

  expect(widgetSnapshotSchema.parse(snapshot)).toEqual(snapshot);
});
