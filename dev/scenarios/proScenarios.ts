import { DAY_MS, MINUTE_MS } from '../../src/domain/time/durations';
import type { WeeklyLimit } from '../../src/domain/weeklyLimit/weeklyLimitSchema';
import type { Scenario, ScenarioRows } from './applyScenario';
import { grantPro } from './grantPro';
import {
  ACCOUNT_ID,
  buildAccount,
  buildPastedWindow,
  buildRow,
  buildSettings,
} from './rowBuilders';

export const WORK_ACCOUNT_ID = 'account-2';

function buildAccountWeek(
  accountId: string,
  pct: number,
  now: number,
): WeeklyLimit {
  return {
    ...buildRow(accountId),
    accountId,
    pct,
    resetsAt: now + 3 * DAY_MS,
    isResetApproximate: false,
    source: 'paste',
    readAt: now - 12 * MINUTE_MS,
  };
}

function buildTwoAccountRows(now: number): ScenarioRows {
  const readAt = now - 12 * MINUTE_MS;
  return {
    accounts: [
      buildAccount(),
      buildAccount({
        id: WORK_ACCOUNT_ID,
        name: 'Work',
        createdAt: 1,
        isDefault: false,
      }),
    ],
    usageWindows: [
      buildPastedWindow(now + 154 * MINUTE_MS, 42, readAt),
      {
        ...buildPastedWindow(now + 48 * MINUTE_MS, 100, readAt),
        id: 'window-2',
        accountId: WORK_ACCOUNT_ID,
      },
    ],
    weeklyLimits: [
      buildAccountWeek(ACCOUNT_ID, 18, now),
      buildAccountWeek(WORK_ACCOUNT_ID, 84, now),
    ],
  };
}

export const PRO_SCENARIOS: Record<string, Scenario> = {
  pro: async (_now, services) => {
    await grantPro(services);
    return {};
  },
  'pro-two-accounts': async (now, services) => {
    await grantPro(services);
    return buildTwoAccountRows(now);
  },
  'pro-three-accounts': async (now, services) => {
    await grantPro(services);
    const { accounts = [], ...rows } = buildTwoAccountRows(now);
    const name = 'Northwind research and design';
    return {
      ...rows,
      accounts: [
        ...accounts,
        buildAccount({ id: 'account-3', name, createdAt: 2, isDefault: false }),
      ],
      settings: [buildSettings({ faceId: 'luna' })],
    };
  },
  'pro-refunded': now => ({
    ...buildTwoAccountRows(now),
    settings: [buildSettings({ faceId: 'luna' })],
  }),
};
