import {
  ACCOUNT_ID,
  buildPastedWindow,
  buildUsageWindow,
} from '../../../dev/scenarios/rowBuilders';
import { buildWeeklyLimit } from '../../../dev/scenarios/weekRowBuilders';
import { applyEdits } from '../../../src/domain/tables/applyEdits';
import { getLiveRows } from '../../../src/domain/tables/tables';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { applyReading } from '../../../src/domain/usageText/applyReading';
import { getRunningWindow } from '../../../src/domain/usageWindow/windowState';
import { buildEditContext, buildTables } from '../../../test/tables';
import { parseTime, TIME_ZONE } from '../../../test/time';

const NOON = parseTime('12:00');
const MONDAY = parseTime('2027-01-18 09:00');
const startedTables = buildTables({
  usageWindows: [buildUsageWindow({ end: parseTime('14:00') })],
});
const weekTables = buildTables({
  weeklyLimits: [
    buildWeeklyLimit({ pct: 18, resetsAt: MONDAY, readAt: NOON - HOUR_MS }),
  ],
});

function storeReading(tables, reading, options = {}) {
  const edits = applyReading(
    tables,
    { session: null, weekly: null, models: [], ...reading },
    {
      accountId: ACCOUNT_ID,
      source: 'paste',
      readAt: NOON,
      timeZone: TIME_ZONE,
      ...options,
    },
    buildEditContext(NOON),
  );
  return applyEdits(tables, edits, NOON);
}

function storeSession(tables, pct, resetTime, fields = {}, options = {}) {
  const resetsAt = resetTime && parseTime(resetTime);
  return storeReading(
    tables,
    { session: { pct, resetsAt, ...fields } },
    options,
  );
}

const getWindows = tables => getLiveRows(tables.usageWindows);
const getWeek = tables => tables.weeklyLimits[ACCOUNT_ID];

describe('session', () => {
  test('a new window starts 5 hours before the reset', () => {
    expect(getWindows(storeSession(buildTables(), 42, '15:15'))).toMatchObject([
      {
        start: parseTime('10:15'),
        end: parseTime('15:15'),
        sessionPct: 42,
        endBasis: 'exact',
        endSetAt: NOON,
      },
    ]);
  });

  test('the percent is stored as a sample', () => {
    const tables = storeSession(startedTables, 42, '14:10');

    expect(getLiveRows(tables.burnSamples)).toMatchObject([
      { windowId: 'window-1', at: NOON, pct: 42 },
    ]);
  });

  test('an end within 60 minutes updates the running window', () => {
    expect(getWindows(storeSession(startedTables, 42, '15:00'))).toMatchObject([
      { id: 'window-1', end: parseTime('15:00') },
    ]);
  });

  test.each(['12:30', '15:01', '2027-01-14 11:00'])(
    'an end at %s replaces the running window',
    resetTime => {
      expect(
        getWindows(storeSession(startedTables, 42, resetTime)),
      ).toMatchObject([{ id: 'id-1', end: parseTime(resetTime) }]);
    },
  );

  test('a reset 5 h 10 min ahead gives a window that is already running', () => {
    const tables = storeSession(buildTables(), 1, '17:10');

    expect(
      getRunningWindow(tables.usageWindows, ACCOUNT_ID, NOON),
    ).not.toBeNull();
  });

  test('old text gives no sample', () => {
    expect(storeSession(buildTables(), 42, '17:11').burnSamples).toEqual({});
  });

  test('a percent without a reset updates the running window', () => {
    expect(getWindows(storeSession(startedTables, 42, null))).toMatchObject([
      { end: parseTime('14:00'), endBasis: 'start', sessionPct: 42 },
    ]);
  });

  test('an idle session creates no window', () => {
    expect(
      getWindows(storeSession(buildTables(), 0, null, { isIdle: true })),
    ).toEqual([]);
  });

  test('an idle session ends the running window', () => {
    expect(
      getWindows(storeSession(startedTables, 0, null, { isIdle: true })),
    ).toMatchObject([{ end: NOON }]);
  });

  test('an approximate reset keeps a more exact end that agrees with it', () => {
    const tables = storeSession(startedTables, 42, '15:00', {
      resetToleranceMs: HOUR_MS,
    });

    expect(getWindows(tables)).toMatchObject([
      { end: parseTime('14:00'), sessionPct: 42 },
    ]);
  });

  test('an approximate reset replaces an end that it contradicts', () => {
    const tables = storeSession(startedTables, 42, '16:00', {
      resetToleranceMs: HOUR_MS,
    });

    expect(getWindows(tables)).toMatchObject([
      { end: parseTime('16:00'), endBasis: 'approximate' },
    ]);
  });

  test('a desktop estimate keeps a manual end and adds its percent', () => {
    const estimates = { isResetEstimated: true, isPctEstimated: true };

    const tables = storeSession(startedTables, 55, '14:20', estimates, {
      source: 'desktop',
    });

    expect(getWindows(tables)).toMatchObject([
      {
        end: parseTime('14:00'),
        sessionPct: 55,
        pctSource: 'desktop',
        isPctEstimated: true,
      },
    ]);
  });

  test('an older desktop reading does not overwrite a paste', () => {
    const tables = buildTables({
      usageWindows: [buildPastedWindow(parseTime('14:00'), 42, NOON)],
    });

    expect(
      storeSession(
        tables,
        30,
        '14:20',
        {},
        { source: 'desktop', readAt: NOON - HOUR_MS },
      ),
    ).toBe(tables);
  });
});

describe('week', () => {
  test('a session reading leaves the week as it is', () => {
    expect(storeSession(weekTables, 42, '15:15').weeklyLimits).toBe(
      weekTables.weeklyLimits,
    );
  });

  test('a percent without a reset keeps the stored reset', () => {
    const tables = storeReading(weekTables, {
      weekly: { pct: 26, resetsAt: null },
    });

    expect(getWeek(tables)).toMatchObject({
      pct: 26,
      resetsAt: MONDAY,
      readAt: NOON,
    });
  });

  test('a reset without a percent keeps the stored percent and its age', () => {
    const tables = storeReading(weekTables, {
      weekly: { pct: null, resetsAt: MONDAY },
    });

    expect(getWeek(tables)).toMatchObject({ pct: 18, readAt: NOON - HOUR_MS });
  });

  test('an approximate reset keeps an exact one that agrees with it', () => {
    const weekly = {
      pct: 26,
      resetsAt: NOON + 4 * DAY_MS,
      resetToleranceMs: DAY_MS,
    };

    expect(getWeek(storeReading(weekTables, { weekly }))).toMatchObject({
      resetsAt: MONDAY,
      isResetApproximate: false,
    });
  });

  test('a second paste in one week updates the model’s row', () => {
    const tables = storeReading(buildTables(), {
      models: [{ model: 'Opus', pct: 31 }],
    });

    const { modelUsage } = storeReading(tables, {
      models: [{ model: 'Opus', pct: 40 }],
    });

    expect(getLiveRows(modelUsage)).toMatchObject([
      { model: 'Opus', pct: 40, weekStart: '2027-01-11', source: 'paste' },
    ]);
  });
});

test('old text keeps the ended windows that began after its reset', () => {
  const tables = buildTables({
    usageWindows: [buildUsageWindow({ end: NOON - DAY_MS })],
  });

  const { usageWindows } = storeSession(tables, 40, '2027-01-10 14:00');

  expect(usageWindows['window-1']).toEqual(tables.usageWindows['window-1']);
});
