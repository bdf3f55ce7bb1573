import { createSelector } from '@reduxjs/toolkit';
import { getBurnForecast } from '../../domain/burn/burnForecast';
import { getWindowSeries } from '../../domain/burn/burnRate';
import { getPriceEntries } from '../../domain/cost/priceList';
import { getFirstWeekStart } from '../../domain/cost/usageRecords';
import { addWeeks, getWeekCost } from '../../domain/cost/weekCost';
import { getLiveRows } from '../../domain/tables/tables';
import {
  getAccountWindows,
  isStaleWindow,
} from '../../domain/usageWindow/windowState';
import { selectCurrentAccount } from '../accounts/accountSelectors';
import type { RootState } from '../storeTypes';
import { selectLatestWindow } from '../usageWindow/windowSelectors';

export const CHART_WEEK_COUNT = 8;

const selectAccountId = (state: RootState) => selectCurrentAccount(state).id;
const selectUsageWindows = (state: RootState) => state.tables.usageWindows;
const selectBurnSamples = (state: RootState) => state.tables.burnSamples;
const selectModelUsage = (state: RootState) => state.tables.modelUsage;
const selectCostArchives = (state: RootState) => state.tables.costArchives;
export const selectModelPrices = (state: RootState) => state.tables.modelPrices;

const selectLatestBurn = createSelector(
  [selectUsageWindows, selectBurnSamples, selectLatestWindow],
  (usageWindows, burnSamples, usageWindow) =>
    usageWindow && {
      usageWindow,
      series: getWindowSeries(burnSamples, usageWindow.id),
      forecast: getBurnForecast({ usageWindows, burnSamples }, usageWindow),
    },
);

export type WindowBurn = NonNullable<ReturnType<typeof selectLatestBurn>>;

/** The samples and the forecast of the current account's running window. */
export function selectRunningBurn(
  state: RootState,
  now: number,
): WindowBurn | null {
  const burn = selectLatestBurn(state);
  return burn !== null &&
    now < burn.usageWindow.end &&
    !isStaleWindow(burn.usageWindow, now)
    ? burn
    : null;
}

/** The current account's windows, newest first. */
export const selectAccountWindows = createSelector(
  [selectUsageWindows, selectAccountId],
  (usageWindows, accountId) =>
    getAccountWindows(usageWindows, accountId).sort((a, b) => b.end - a.end),
);

export const selectFirstWeekStart = createSelector(
  [selectModelUsage, selectCostArchives, selectAccountId],
  (modelUsage, costArchives, accountId) =>
    getFirstWeekStart({ modelUsage, costArchives }, accountId),
);

/** The costs of the eight weeks up to `lastWeekStart`, oldest first. */
export const selectWeekCosts = createSelector(
  [
    selectModelUsage,
    selectCostArchives,
    selectModelPrices,
    selectAccountId,
    (_state: RootState, lastWeekStart: string) => lastWeekStart,
  ],
  (modelUsage, costArchives, modelPrices, accountId, lastWeekStart) =>
    Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
      getWeekCost(
        { modelUsage, costArchives, modelPrices },
        accountId,
        addWeeks(lastWeekStart, index + 1 - CHART_WEEK_COUNT),
      ),
    ),
);

export const selectPriceEntries = createSelector(
  [selectModelPrices, selectModelUsage],
  (modelPrices, modelUsage) => getPriceEntries({ modelPrices, modelUsage }),
);

export function selectUserPriceCount(state: RootState): number {
  return getLiveRows(selectModelPrices(state)).length;
}
