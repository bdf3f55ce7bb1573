import {
  getModelUsageId,
  getWeekStart,
  type ModelUsage,
} from '../../src/domain/cost/modelUsageSchema';
import { findNextWeekdayOccurrence } from '../../src/domain/time/timeOfDay';
import type { WeeklyLimit } from '../../src/domain/weeklyLimit/weeklyLimitSchema';
import type { FakeServices } from '../fakes/createFakeServices';
import { ACCOUNT_ID, buildRow } from './rowBuilders';

/** Returns the next Monday at 9:00 in the fake device's time zone. */
export function getNextMonday({ clock }: FakeServices): number {
  return findNextWeekdayOccurrence(
    { hour: 9, minute: 0 },
    1,
    clock.getNow(),
    clock.getTimeFormat().timeZone,
  );
}

export function buildWeeklyLimit(
  fields: Partial<WeeklyLimit> &
    Pick<WeeklyLimit, 'pct' | 'resetsAt' | 'readAt'>,
): WeeklyLimit {
  return {
    ...buildRow(ACCOUNT_ID),
    accountId: ACCOUNT_ID,
    isResetApproximate: false,
    source: 'paste',
    ...fields,
  };
}

export function buildModelPercent(
  model: string,
  pct: number,
  readAt: number,
): ModelUsage {
  const key = {
    accountId: ACCOUNT_ID,
    model,
    weekStart: getWeekStart(readAt, 'UTC'),
    source: 'paste',
    deviceId: 'device-1',
  } as const;
  return {
    ...buildRow(getModelUsageId(key)),
    ...key,
    pct,
    tokens: null,
    readAt,
  };
}
