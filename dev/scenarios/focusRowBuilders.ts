import {
  createFocusChain,
  type ChainOptions,
} from '../../src/domain/focus/focusChain';
import type { FocusChain } from '../../src/domain/focus/focusChainSchema';
import { focusLengthsSchema } from '../../src/domain/focus/focusLengths';
import type { FocusSession } from '../../src/domain/focus/focusSessionSchema';
import { getLocalDate } from '../../src/domain/focus/focusTotals';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { ACCOUNT_ID, buildRow } from './rowBuilders';

export const FOCUS_DEVICE_ID = 'device-1';
export const DEFAULT_LENGTHS = focusLengthsSchema.parse({});

export function buildFocusChain(
  options: Partial<ChainOptions> & Pick<ChainOptions, 'start' | 'end'>,
): FocusChain {
  return {
    ...buildRow('chain-1'),
    ...createFocusChain({
      accountId: ACCOUNT_ID,
      queueItemId: null,
      lengths: DEFAULT_LENGTHS,
      busyBlocks: [],
      isEndAtReset: true,
      ...options,
    }),
  };
}

export function buildFocusSession(
  fields: Partial<FocusSession> & { endedAt: number },
  timeZone: string = 'America/New_York',
): FocusSession {
  const { endedAt, deviceId = FOCUS_DEVICE_ID, plannedMin = 25 } = fields;
  return {
    ...buildRow(`${deviceId}:${endedAt}`),
    chainId: 'past-chain',
    deviceId,
    queueItemId: null,
    plannedMin,
    startedAt: endedAt - plannedMin * MINUTE_MS,
    localDate: getLocalDate(endedAt, timeZone),
    state: 'done',
    ...fields,
  };
}

/** Returns done sessions: `dailyCounts` has one entry per day, and its last day ends at `end`. */
export function buildFocusHistory(
  dailyCounts: readonly number[],
  end: number,
  { deviceId = FOCUS_DEVICE_ID, timeZone = 'America/New_York' } = {},
): FocusSession[] {
  return dailyCounts.flatMap((focusCount, dayIndex) => {
    const dayEnd = end - (dailyCounts.length - 1 - dayIndex) * DAY_MS;
    return Array.from({ length: focusCount }, (_, index) =>
      buildFocusSession(
        { deviceId, endedAt: dayEnd - index * 30 * MINUTE_MS },
        timeZone,
      ),
    );
  });
}
