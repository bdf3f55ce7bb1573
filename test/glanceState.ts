import { ACCOUNT_ID, buildRow } from '../dev/scenarios/rowBuilders';
import { getAccounts } from '../src/domain/accounts/accounts';
import { t } from '../src/i18n/i18n';
import { buildTables } from './tables';

export function buildGlanceState(rowsByTable = {}, faceId = 'classic') {
  const tables = buildTables(rowsByTable);
  return { tables, accounts: getAccounts(tables.accounts), faceId, t };
}

export function buildWeekRows(pct, resetsAt) {
  return [
    {
      ...buildRow(ACCOUNT_ID),
      accountId: ACCOUNT_ID,
      pct,
      resetsAt,
      isResetApproximate: false,
      source: 'paste',
      readAt: 0,
    },
  ];
}
