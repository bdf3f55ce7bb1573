import { buildWeeklyLimit } from '../dev/scenarios/weekRowBuilders';
import { getAccounts } from '../src/domain/accounts/accounts';
import { t } from '../src/i18n/i18n';
import { buildTables } from './tables';
import { parseTime } from './time';

export function buildGlanceState(rowsByTable = {}, faceId = 'classic') {
  const tables = buildTables(rowsByTable);
  return { tables, accounts: getAccounts(tables.accounts), faceId, t };
}

export function buildWeekRows(pct, resetsAt, fields = {}) {
  return [
    buildWeeklyLimit({ pct, resetsAt, readAt: parseTime('12:00'), ...fields }),
  ];
}
