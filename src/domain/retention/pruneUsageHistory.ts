import { getFinalRate, getWindowSeries } from '../burn/burnRate';
import { purgeRow, updateRow, type Edit } from '../tables/edits';
import type { Row } from '../tables/rowSchema';
import { getLiveRow, getLiveRows, type Tables } from '../tables/tables';
import { archiveModelUsage } from './archiveModelUsage';
import { isPastRetention } from './isPastRetention';

const PRUNED_TABLE_NAMES = [
  'usageWindows',
  'burnSamples',
  'costArchives',
  'modelUsage',
] as const;

/** Stores the final rate of each window that is about to lose its first samples. */
function storeFinalRates(tables: Tables, now: number): Edit[] {
  const windowIds = new Set(
    getLiveRows(tables.burnSamples)
      .filter(sample => isPastRetention('burnSamples', sample, now))
      .map(sample => sample.windowId),
  );
  return [...windowIds].flatMap(windowId => {
    const usageWindow = getLiveRow(tables.usageWindows, windowId);
    const finalRate =
      usageWindow?.finalRate ??
      getFinalRate(getWindowSeries(tables.burnSamples, windowId));
    return usageWindow === null || finalRate === null
      ? []
      : [updateRow('usageWindows', windowId, { finalRate })];
  });
}

/**
 * Returns the edits that bound the growth of windows, samples and model usage. Final rates and
 * archives are in tables that are written before the purged ones, so a kill between two writes loses nothing.
 */
export function pruneUsageHistory(tables: Tables, now: number): Edit[] {
  const purges = PRUNED_TABLE_NAMES.flatMap(name =>
    Object.values<Row>(tables[name])
      .filter(row => isPastRetention(name, row, now))
      .map(row => purgeRow(name, row.id)),
  );
  return [
    ...storeFinalRates(tables, now),
    ...purges,
    ...archiveModelUsage(tables, now),
  ];
}
