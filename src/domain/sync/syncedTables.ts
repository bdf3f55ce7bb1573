import { TABLE_NAMES, type TableName } from '../tables/tables';

/** Whether the later write wins per `field` or per `row`. A `local` table stays on its device. */
export const MERGE_POLICIES: Record<TableName, 'field' | 'row' | 'local'> = {
  accounts: 'row',
  usageWindows: 'row',
  weeklyLimits: 'row',
  burnSamples: 'row',
  costArchives: 'local',
  modelUsage: 'row',
  modelPrices: 'row',
  resetPlans: 'row',
  queueArchives: 'local',
  queueItems: 'field',
  queueDrafts: 'local',
  focusTotals: 'row',
  focusSessions: 'row',
  focusChains: 'local',
  desktopReports: 'row',
  settings: 'field',
  deviceSettings: 'local',
  syncState: 'local',
};

/** Parents come first. */
export const SYNCED_TABLE_NAMES = TABLE_NAMES.filter(
  name => MERGE_POLICIES[name] !== 'local',
);
