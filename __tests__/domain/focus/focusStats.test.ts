import fc from 'fast-check';
import {
  buildFocusHistory,
  buildFocusSession,
  FOCUS_DEVICE_ID,
} from '../../../dev/scenarios/focusRowBuilders';
import { buildDeviceSettings } from '../../../dev/scenarios/rowBuilders';
import { getFocusStats } from '../../../src/domain/focus/focusStats';
import {
  foldOldSessions,
  getDayTotals,
} from '../../../src/domain/focus/focusTotals';
import { focusTotalsSchema } from '../../../src/domain/focus/focusTotalsSchema';
import { applyEdits } from '../../../src/domain/tables/applyEdits';
import { insertRow } from '../../../src/domain/tables/edits';
import { DAY_MS } from '../../../src/domain/time/durations';
import { buildTables } from '../../../test/tables';
import { parseTime } from '../../../test/time';

const TODAY = '2027-01-13';
const NOW = parseTime('18:00');

function buildHistoryTables(focusSessions) {
  return buildTables({
    focusSessions,
    deviceSettings: [buildDeviceSettings({ deviceId: FOCUS_DEVICE_ID })],
  });
}

function getStats(tables, today = TODAY) {
  return getFocusStats(
    getDayTotals(tables.focusTotals, tables.focusSessions),
    today,
  );
}

function foldTables(tables, now = NOW) {
  return applyEdits(tables, foldOldSessions(tables, now), now);
}

test.each([
  ['Wednesday', '2027-01-13', 2],
  ['Thursday', '2027-01-14', 0],
])(
  'after focuses on Monday and Tuesday, the streak on %s (%s) is %i',
  (_weekday, today, currentStreak) => {
    const tables = buildHistoryTables(buildFocusHistory([1, 1, 0], NOW));

    expect(getStats(tables, today)).toMatchObject({
      currentStreak,
      bestStreak: 2,
    });
  },
);

test('a streak continues across the start of daylight saving time', () => {
  const sessions = buildFocusHistory([1, 1, 1], parseTime('2027-03-15 12:00'));

  expect(
    getStats(buildHistoryTables(sessions), '2027-03-15').currentStreak,
  ).toBe(3);
});

test('a skipped focus counts for nothing', () => {
  const session = buildFocusSession({ endedAt: NOW, state: 'skipped' });

  expect(getStats(buildHistoryTables([session]))).toMatchObject({
    currentStreak: 0,
    totalMinutes: 0,
  });
});

test('the recent days are the last 14, empty ones included', () => {
  const counts = [9, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 3, 0, 2];
  const { recentDays } = getStats(
    buildHistoryTables(buildFocusHistory(counts, NOW)),
  );

  expect(recentDays.map(day => day.focusCount)).toEqual(counts.slice(1));
});

describe('folding', () => {
  const oldSession = buildFocusSession({ endedAt: NOW - 91 * DAY_MS });

  test('five years, folded month by month, keep their streaks and minutes', () => {
    const [dailyCounts] = fc.sample(
      fc.array(fc.integer({ min: 0, max: 4 }), {
        minLength: 5 * 365,
        maxLength: 5 * 365,
      }),
      { seed: 6, numRuns: 1 },
    );
    const sessions = buildFocusHistory(dailyCounts, NOW);
    let tables = buildHistoryTables([]);

    for (let monthsAgo = 61; monthsAgo >= 0; monthsAgo--) {
      const now = NOW - monthsAgo * 30 * DAY_MS;
      const edits = sessions
        .filter(({ endedAt }) => endedAt <= now && endedAt > now - 30 * DAY_MS)
        .map(session => insertRow('focusSessions', session.id, session));
      tables = foldTables(applyEdits(tables, edits, now), now);
    }

    expect(getStats(tables)).toEqual(getStats(buildHistoryTables(sessions)));
    expect(Object.keys(tables.focusTotals)).toHaveLength(5);
    expect(Object.keys(tables.focusSessions).length).toBeLessThan(4 * 91);
  });

  test('a totals row passes its schema', () => {
    const { focusTotals } = foldTables(buildHistoryTables([oldSession]));

    expect(
      focusTotalsSchema.parse(focusTotals['device-1:2026']).packedDays,
    ).toBe('10-14:1:25;');
  });

  test('another device’s sessions are left to that device', () => {
    const tables = buildHistoryTables([{ ...oldSession, deviceId: 'ipad' }]);

    expect(foldOldSessions(tables, NOW)).toEqual([]);
  });

  describe('after a kill between the writes of the totals and the sessions', () => {
    const tables = buildHistoryTables([oldSession]);
    const interrupted = {
      ...tables,
      focusTotals: foldTables(tables).focusTotals,
    };

    test('the session counts once', () => {
      expect(getStats(interrupted).totalMinutes).toBe(25);
    });

    test('the next fold only purges the session', () => {
      expect(foldOldSessions(interrupted, NOW)).toEqual([
        { kind: 'purge', table: 'focusSessions', id: oldSession.id },
      ]);
    });
  });
});
