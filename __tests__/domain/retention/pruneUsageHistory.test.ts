import fc from 'fast-check';
import {
  buildBurnSample,
  buildModelPrice,
  buildModelUsage,
  buildTokenCounts,
} from '../../../dev/scenarios/analyticsRowBuilders';
import {
  ACCOUNT_ID,
  buildUsageWindow,
} from '../../../dev/scenarios/rowBuilders';
import { getFirstWeekStart } from '../../../src/domain/cost/usageRecords';
import { addWeeks, getWeekCost } from '../../../src/domain/cost/weekCost';
import { isPastRetention } from '../../../src/domain/retention/isPastRetention';
import { pruneUsageHistory } from '../../../src/domain/retention/pruneUsageHistory';
import { applyEdits } from '../../../src/domain/tables/applyEdits';
import { createTable } from '../../../src/domain/tables/tables';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { buildTables } from '../../../test/tables';
import { parseTime } from '../../../test/time';

const NOW = parseTime('12:00');
const OLD_WEEK_START = '2026-03-02';

const pruneTables = (tables, now = NOW) =>
  applyEdits(tables, pruneUsageHistory(tables, now), now);

const getOldWeekCost = tables =>
  getWeekCost(tables, ACCOUNT_ID, OLD_WEEK_START).totalCost;

const buildOldUsage = (millionCount, fields = {}) =>
  buildModelUsage({
    weekStart: OLD_WEEK_START,
    tokens: buildTokenCounts({ input: millionCount * 1e6 }),
    readAt: millionCount,
    ...fields,
  });

const addUsage = (tables, rows) => ({
  ...tables,
  modelUsage: { ...tables.modelUsage, ...createTable(rows) },
});

const archiveUsage = (...rows) =>
  pruneTables(buildTables({ modelUsage: rows }));

describe('samples and windows', () => {
  const cutoff = NOW - 7 * DAY_MS;
  const tables = buildTables({
    usageWindows: [buildUsageWindow({ end: cutoff + 2 * HOUR_MS })],
    burnSamples: [
      buildBurnSample(cutoff - HOUR_MS, 10),
      buildBurnSample(cutoff, 60),
      buildBurnSample(cutoff + HOUR_MS, 70),
    ],
  });

  test('a sample goes after 7 days, without a tombstone', () => {
    const samples = Object.values(pruneTables(tables).burnSamples);

    expect(samples.map(sample => sample.pct)).toEqual([60, 70]);
  });

  test('the final rate is stored from all samples, and a later pruning keeps it', () => {
    const { usageWindows } = pruneTables(pruneTables(tables), NOW + DAY_MS);

    expect(usageWindows['window-1'].finalRate).toBe(30);
  });

  test('a window goes 90 days after its end', () => {
    const usageWindows = [
      buildUsageWindow({ id: 'kept', end: NOW - 90 * DAY_MS }),
      buildUsageWindow({ id: 'pruned', end: NOW - 90 * DAY_MS - 1 }),
    ];

    expect(
      Object.keys(pruneTables(buildTables({ usageWindows })).usageWindows),
    ).toEqual(['kept']);
  });

  test('the tombstone of a discarded window outlives its live copy', () => {
    const liveCopy = buildUsageWindow({ end: NOW + 5 * HOUR_MS });
    const tombstone = { ...liveCopy, deletedAt: NOW };
    const lastLiveInstant = liveCopy.end + 90 * DAY_MS;

    expect(isPastRetention('usageWindows', tombstone, lastLiveInstant)).toBe(
      false,
    );
  });

  test.each(['usageWindows', 'burnSamples', 'modelUsage', 'costArchives'])(
    'an old tombstone of %s goes',
    name => {
      const tombstone = { id: 'row', updatedAt: 0, deletedAt: 0 };

      expect(pruneTables(buildTables({ [name]: [tombstone] }))[name]).toEqual(
        {},
      );
    },
  );

  test('a queue item is never past retention', () => {
    const tombstone = { id: 'row', updatedAt: 0, deletedAt: 0 };

    expect(isPastRetention('queueItems', tombstone, NOW)).toBe(false);
  });
});

describe('model usage', () => {
  test('only old rows leave the table', () => {
    const recentRow = buildModelUsage({ weekStart: '2026-11-02' });

    expect(
      Object.values(archiveUsage(buildOldUsage(1), recentRow).modelUsage),
    ).toEqual([recentRow]);
  });

  test('a second pruning changes nothing', () => {
    expect(pruneUsageHistory(archiveUsage(buildOldUsage(1)), NOW)).toEqual([]);
  });

  test('a price edit reprices an archived week', () => {
    const modelPrices = createTable([
      buildModelPrice('claude-opus-5-6', { input: 10 }),
    ]);

    expect(
      getOldWeekCost({ ...archiveUsage(buildOldUsage(2)), modelPrices }),
    ).toBe(20);
  });

  test('the first week is found in the archives', () => {
    const tables = archiveUsage(
      buildOldUsage(1),
      buildOldUsage(1, { weekStart: '2025-06-02' }),
    );

    expect(getFirstWeekStart(tables, ACCOUNT_ID)).toBe('2025-06-02');
  });

  test.each([
    ['the same row, as after a kill between two writes', buildOldUsage(2), 8],
    ['an older version of the row', buildOldUsage(1), 8],
    ['a newer version of the row', buildOldUsage(3), 12],
    ['the row of another Mac', buildOldUsage(1, { deviceId: 'mac-2' }), 12],
  ])('an archived row counts once beside %s', (_name, row, expectedCost) => {
    const tables = addUsage(archiveUsage(buildOldUsage(2)), [row]);

    expect(getOldWeekCost(tables)).toBe(expectedCost);
    expect(getOldWeekCost(pruneTables(tables))).toBe(expectedCost);
  });

  test('devices that archive in different orders show the costs of the original rows', () => {
    const weekStarts = [-10, -9, 0].map(count =>
      addWeeks(OLD_WEEK_START, count),
    );
    const rowArbitrary = fc
      .record({
        weekStart: fc.constantFrom(...weekStarts),
        model: fc.constantFrom('claude-opus-5-6', 'gpt-5.5', 'a,b;c'),
        deviceId: fc.constantFrom('mac-1', 'mac-2'),
        pct: fc.option(fc.constantFrom(0, 12.5)),
        tokens: fc.option(
          fc.nat().map(count => buildTokenCounts({ output: count * 1e6 })),
        ),
      })
      .map(buildModelUsage);
    const getModelsByWeek = tables =>
      weekStarts.map(
        weekStart => new Set(getWeekCost(tables, ACCOUNT_ID, weekStart).models),
      );
    const archiveOneByOne = rows =>
      rows.reduce(
        (tables, row) => pruneTables(addUsage(tables, [row])),
        buildTables(),
      );

    fc.assert(
      fc.property(
        fc.uniqueArray(rowArbitrary, { selector: row => row.id }),
        generatedRows => {
          const rows = generatedRows.map((row, readAt) => ({ ...row, readAt }));
          const expected = getModelsByWeek(buildTables({ modelUsage: rows }));

          expect(getModelsByWeek(archiveOneByOne(rows))).toEqual(expected);
          expect(
            getModelsByWeek(archiveOneByOne([...rows, ...rows].reverse())),
          ).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});
