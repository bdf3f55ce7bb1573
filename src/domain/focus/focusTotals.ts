import { compareStrings } from '../collections/compare';
import { groupBy } from '../collections/groupBy';
import { getDeviceSettings } from '../settings/settings';
import { purgeRow, upsertRow, type Edit } from '../tables/edits';
import {
  getLiveRow,
  getLiveRows,
  type Table,
  type Tables,
} from '../tables/tables';
import { DAY_MS } from '../time/durations';
import { moment } from '../time/moment';
import type { FocusSession } from './focusSessionSchema';
import type { FocusTotals } from './focusTotalsSchema';

const SESSION_RETENTION_MS = 90 * DAY_MS;

/** The done focuses of one local date (YYYY-MM-DD). */
export type DayTotal = { date: string; focusCount: number; minutes: number };

export function getLocalDate(instant: number, timeZone: string): string {
  return moment.tz(instant, timeZone).format('YYYY-MM-DD');
}

function getYear({ localDate }: FocusSession): number {
  return Number(localDate.slice(0, 4));
}

function getTotalsId(deviceId: string, year: number): string {
  return `${deviceId}:${year}`;
}

/** Returns true if a totals row already counts `session`, which must then be ignored and purged. */
export function isFocusSessionFolded(
  focusTotals: Table<FocusTotals>,
  session: FocusSession,
): boolean {
  const totalsId = getTotalsId(session.deviceId, getYear(session));
  const totals = getLiveRow(focusTotals, totalsId);
  return totals !== null && session.endedAt <= totals.foldedThrough;
}

function unpackDays({ year, packedDays }: FocusTotals): DayTotal[] {
  return packedDays
    .split(';')
    .slice(0, -1)
    .map(entry => {
      const [monthDay, focusCount, minutes] = entry.split(':');
      return {
        date: `${year}-${monthDay}`,
        focusCount: Number(focusCount),
        minutes: Number(minutes),
      };
    });
}

function packDays(days: readonly DayTotal[]): string {
  return days
    .map(day => `${day.date.slice(5)}:${day.focusCount}:${day.minutes};`)
    .join('');
}

/** Sums `totalsRows` and the done `sessions` into one total per date, oldest first. */
function sumDays(
  totalsRows: readonly FocusTotals[],
  sessions: readonly FocusSession[],
): DayTotal[] {
  const sessionDays = sessions
    .filter(session => session.state === 'done')
    .map(({ localDate, plannedMin }) => ({
      date: localDate,
      focusCount: 1,
      minutes: plannedMin,
    }));
  const daysByDate = new Map<string, DayTotal>();
  for (const day of [...totalsRows.flatMap(unpackDays), ...sessionDays]) {
    const sum = daysByDate.get(day.date);
    if (sum === undefined) {
      daysByDate.set(day.date, day);
    } else {
      sum.focusCount += day.focusCount;
      sum.minutes += day.minutes;
    }
  }
  return [...daysByDate.values()].sort((a, b) =>
    compareStrings(a.date, b.date),
  );
}

/** Returns every date with a done focus on any device, oldest first. */
export function getDayTotals(
  focusTotals: Table<FocusTotals>,
  focusSessions: Table<FocusSession>,
): DayTotal[] {
  return sumDays(
    getLiveRows(focusTotals),
    getLiveRows(focusSessions).filter(
      session => !isFocusSessionFolded(focusTotals, session),
    ),
  );
}

/** Folds this device's sessions past their retention into totals, and purges every folded session. */
export function foldOldSessions(tables: Tables, now: number): Edit[] {
  const { deviceId } = getDeviceSettings(tables);
  const oldSessions: FocusSession[] = [];
  const foldedSessions: FocusSession[] = [];
  for (const session of getLiveRows(tables.focusSessions)) {
    if (isFocusSessionFolded(tables.focusTotals, session)) {
      foldedSessions.push(session);
    } else if (
      session.deviceId === deviceId &&
      now - session.endedAt > SESSION_RETENTION_MS
    ) {
      oldSessions.push(session);
    }
  }
  const totalsEdits = groupBy(oldSessions, getYear).flatMap(
    ([year, sessions]) => {
      const id = getTotalsId(deviceId, year);
      const totals = getLiveRow(tables.focusTotals, id);
      return upsertRow(tables, 'focusTotals', id, {
        deviceId,
        year,
        packedDays: packDays(
          sumDays(totals === null ? [] : [totals], sessions),
        ),
        foldedThrough: Math.max(...sessions.map(session => session.endedAt)),
      });
    },
  );
  return [
    ...totalsEdits,
    ...[...foldedSessions, ...oldSessions].map(session =>
      purgeRow('focusSessions', session.id),
    ),
  ];
}
