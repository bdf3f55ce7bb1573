import fc from 'fast-check';
import {
  ACCOUNT_ID,
  buildAccount,
  buildPastedWindow,
  buildRow,
  buildUsageWindow,
} from '../../../dev/scenarios/rowBuilders';
import { getWeekUsage } from '../../../src/domain/cost/usageRecords';
import {
  applyDirectoryReport,
  applyPairedReports,
} from '../../../src/domain/pairing/applyReports';
import { signReport } from '../../../src/domain/pairing/signedReports';
import { archiveModelUsage } from '../../../src/domain/retention/archiveModelUsage';
import { applyEdits } from '../../../src/domain/tables/applyEdits';
import { deleteRow } from '../../../src/domain/tables/edits';
import {
  createTable,
  EMPTY_TABLES,
  getLiveRows,
} from '../../../src/domain/tables/tables';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { parseTime } from '../../../test/time';

const NOW = parseTime('12:00');

const buildTables = (...usageWindows) => ({
  ...EMPTY_TABLES,
  accounts: createTable([buildAccount()]),
  usageWindows: createTable(usageWindows),
});

const buildReport = fields => ({
  directoryId: 'directory-1',
  accountId: ACCOUNT_ID,
  windows: [],
  week: null,
  totals: [],
  ...fields,
});

function buildExact(end, time, pct = 40, isEstimated = false) {
  const readAt = parseTime(time);
  return {
    end: parseTime(end),
    isEstimate: false,
    readAt,
    usage: { pct, isEstimated, readAt },
    samples: [{ at: readAt, pct }],
  };
}

const buildEstimate = (end, time) => ({
  end: parseTime(end),
  isEstimate: true,
  readAt: parseTime(time),
  usage: null,
  samples: [],
});

const buildTotal = (output, weekStart = '2027-01-11') => ({
  weekStart,
  model: 'claude-opus-4-6',
  tokens: { input: 0, output, cacheRead: 0, cacheWrite5m: 0, cacheWrite1h: 0 },
});

const applyReport = (tables, fields, now = NOW) =>
  applyEdits(
    tables,
    applyDirectoryReport(tables, buildReport(fields), now, now),
    now,
  );
const applyWindow = (tables, reported, now) =>
  applyReport(tables, { windows: [reported] }, now);
const getWindows = tables => getLiveRows(tables.usageWindows);
const discardWindow = tables =>
  applyEdits(
    tables,
    [deleteRow('usageWindows', getWindows(tables)[0].id)],
    NOW,
  );

describe('the end of the window', () => {
  const manualWindow = buildUsageWindow({ end: parseTime('14:00') });

  test.each([
    ['a manual start', manualWindow],
    ['a paste', buildPastedWindow(parseTime('14:00'), 10, parseTime('09:30'))],
  ])('an estimate never overrides %s', (_name, usageWindow) => {
    const tables = buildTables(usageWindow);

    expect(applyWindow(tables, buildEstimate('14:20', '09:25'))).toBe(tables);
    expect(applyWindow(tables, buildEstimate('16:00', '11:05'))).toBe(tables);
  });

  test('an exact reading corrects a manual start and keeps its id', () => {
    const tables = applyWindow(
      buildTables(manualWindow),
      buildExact('13:40', '11:00'),
    );

    expect(getWindows(tables)).toMatchObject([
      {
        id: manualWindow.id,
        end: parseTime('13:40'),
        source: 'desktop',
        sessionPct: 40,
      },
    ]);
  });

  test('an exact reading replaces a manual start that was made while it was under way', () => {
    const lateStart = buildUsageWindow({ end: parseTime('16:45') });

    const tables = applyWindow(
      buildTables(lateStart),
      buildExact('14:00', '11:00'),
    );

    expect(getWindows(tables)).toMatchObject([{ end: parseTime('14:00') }]);
  });

  test('an older reading leaves a newer paste alone', () => {
    const tables = buildTables(
      buildPastedWindow(parseTime('14:10'), 55, parseTime('11:30')),
    );

    expect(applyWindow(tables, buildExact('14:00', '11:00')).usageWindows).toBe(
      tables.usageWindows,
    );
  });

  test('an ended window leaves the next one alone', () => {
    const tables = buildTables(buildUsageWindow({ end: parseTime('16:30') }));

    expect(applyWindow(tables, buildExact('11:40', '11:00'))).toBe(tables);
  });

  test.each([
    ['the earlier estimate', buildEstimate('14:00', '09:05')],
    ['the exact reading', buildExact('14:00', '10:00')],
  ])('of two Macs, %s wins in either order', (_name, better) => {
    const worse = buildEstimate('16:30', '11:35');

    for (const [first, second] of [
      [better, worse],
      [worse, better],
    ]) {
      const tables = applyWindow(applyWindow(buildTables(), first), second);

      expect(getWindows(tables)).toMatchObject([{ end: parseTime('14:00') }]);
    }
  });
});

describe('a discarded window', () => {
  test('does not return with a later reading of it', () => {
    const tables = discardWindow(
      applyWindow(buildTables(), buildExact('14:00', '11:00')),
    );

    expect(
      getWindows(
        applyWindow(tables, buildExact('14:00', '12:05'), parseTime('12:05')),
      ),
    ).toEqual([]);
  });

  test('does not return as an estimate', () => {
    const estimate = buildEstimate('14:00', '09:05');
    const tables = discardWindow(applyWindow(buildTables(), estimate));

    expect(getWindows(applyWindow(tables, estimate))).toEqual([]);
  });

  test('that was only an estimate gives way to a later exact reading', () => {
    const tables = discardWindow(
      applyWindow(buildTables(), buildEstimate('14:00', '09:05')),
    );

    expect(
      getWindows(
        applyWindow(tables, buildExact('14:00', '12:05'), parseTime('12:05')),
      ),
    ).toMatchObject([{ endBasis: 'exact' }]);
  });

  test('does not block the next window', () => {
    const tables = discardWindow(
      applyWindow(buildTables(), buildExact('14:00', '11:00')),
    );

    expect(
      getWindows(
        applyWindow(
          tables,
          buildEstimate('19:10', '14:15'),
          parseTime('14:15'),
        ),
      ),
    ).toHaveLength(1);
  });
});

test('a window that another reading replaced returns with a newer reading', () => {
  const readings = [
    buildExact('14:00', '11:00'),
    buildExact('16:20', '11:20'),
    buildExact('14:00', '11:40'),
  ];

  const tables = readings.reduce(
    (current, reading) => applyWindow(current, reading, reading.readAt),
    buildTables(),
  );

  expect(getWindows(tables).filter(({ end }) => end > NOW)).toMatchObject([
    { end: parseTime('14:00') },
  ]);
});

test('a scaled percent never lowers a pasted one', () => {
  const tables = buildTables(
    buildPastedWindow(parseTime('14:00'), 60, parseTime('11:00')),
  );

  expect(
    getWindows(applyWindow(tables, buildExact('14:00', '11:30', 45, true))),
  ).toMatchObject([{ sessionPct: 60 }]);
});

test('a cleared week does not return with the same reading', () => {
  const week = {
    pct: 31,
    resetsAt: parseTime('2027-01-18 09:00'),
    readAt: parseTime('11:00'),
  };
  const tables = applyEdits(
    applyReport(buildTables(), { week }),
    [deleteRow('weeklyLimits', ACCOUNT_ID)],
    NOW,
  );

  expect(applyReport(tables, { week })).toBe(tables);
});

test('a lower total never replaces a higher one', () => {
  const tables = applyReport(buildTables(), { totals: [buildTotal(900)] });

  expect(applyReport(tables, { totals: [buildTotal(100)] })).toBe(tables);
});

test('an archived total is not written again', () => {
  const totals = [buildTotal(900, '2026-06-01')];
  const stored = applyReport(buildTables(), { totals });
  const tables = applyEdits(stored, archiveModelUsage(stored, NOW), NOW);

  expect(getWeekUsage(tables, ACCOUNT_ID, '2026-06-01')).toHaveLength(1);
  expect(applyReport(tables, { totals })).toBe(tables);
});

test('a report for a deleted account is ignored', () => {
  const tables = buildTables();

  expect(
    applyReport(tables, { accountId: 'deleted', totals: [buildTotal(1)] }),
  ).toBe(tables);
});

test('a report whose payload was changed after signing is ignored', () => {
  const report = {
    macName: 'Mac',
    sentAt: NOW,
    directories: [buildReport({ totals: [buildTotal(900)] })],
  };
  const row = {
    ...buildRow('mac/current'),
    ...signReport(report, 'mac', 'K7QM20P1'),
  };
  const getEdits = storedRow =>
    applyPairedReports(
      { ...buildTables(), desktopReports: createTable([storedRow]) },
      [{ macId: 'mac', name: 'Mac', code: 'K7QM20P1' }],
      NOW,
    );

  expect(getEdits(row)).toHaveLength(1);
  expect(
    getEdits({
      ...row,
      payload: row.payload.replace('"output":900', '"output":901'),
    }),
  ).toEqual([]);
});

test('any readings leave at most one running window, and repeating the last changes nothing', () => {
  const readingArbitrary = fc
    .record({
      age: fc.nat(600),
      lead: fc.integer({ min: 1, max: 300 }),
      isEstimate: fc.boolean(),
      pct: fc.nat(100),
    })
    .map(({ age, lead, isEstimate, pct }) => {
      const readAt = NOW - age * MINUTE_MS;
      return {
        end: readAt + (isEstimate ? 295 : lead) * MINUTE_MS,
        isEstimate,
        readAt,
        usage: isEstimate ? null : { pct, isEstimated: false, readAt },
        samples: isEstimate ? [] : [{ at: readAt, pct }],
      };
    });
  fc.assert(
    fc.property(
      fc.array(readingArbitrary, { minLength: 1, maxLength: 6 }),
      readings => {
        const tables = readings.reduce(
          (current, reading) => applyWindow(current, reading),
          buildTables(),
        );

        expect(
          getWindows(tables).filter(({ end }) => end > NOW).length,
        ).toBeLessThanOrEqual(1);
        expect(applyWindow(tables, readings.at(-1))).toBe(tables);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
