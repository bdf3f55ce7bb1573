import { createSelector } from '@reduxjs/toolkit';
import {
  getAccountReminders,
  getPlanReminders,
} from '../../domain/resetPlan/resetPlans';
import type { ResetPlan } from '../../domain/resetPlan/resetPlanSchema';
import { getLiveRow } from '../../domain/tables/tables';
import {
  getLatestModelPercents,
  getLimitWeekStart,
  type ModelPercent,
} from '../../domain/weeklyLimit/modelPercents';
import type { WeeklyLimit } from '../../domain/weeklyLimit/weeklyLimitSchema';
import {
  getWeekStatus,
  isWeekExhausted,
  isWeeklyOnlyPlan,
  type WeekStatus,
} from '../../domain/weeklyLimit/weekStatus';
import { selectCurrentAccount } from '../accounts/accountSelectors';
import { selectTimeFormat } from '../environment/environmentSlice';
import type { RootState } from '../storeTypes';
import { selectLatestWindow } from './windowSelectors';

export function selectWeeklyLimit(state: RootState): WeeklyLimit | null {
  return getLiveRow(state.tables.weeklyLimits, selectCurrentAccount(state).id);
}

export function selectWeekStatus(
  state: RootState,
  now: number,
): WeekStatus | null {
  const weeklyLimit = selectWeeklyLimit(state);
  return weeklyLimit && getWeekStatus(weeklyLimit, now);
}

export function selectIsWeekExhausted(state: RootState, now: number): boolean {
  return isWeekExhausted(selectWeeklyLimit(state), now);
}

export function selectIsWeeklyOnly(state: RootState): boolean {
  return isWeeklyOnlyPlan(selectWeeklyLimit(state), selectLatestWindow(state));
}

const selectLatestModelPercents = createSelector(
  [
    (state: RootState) => state.tables.modelUsage,
    (state: RootState) => selectCurrentAccount(state).id,
  ],
  getLatestModelPercents,
);

/** The model percents that were read in the current limit week. */
export function selectModelPercents(
  state: RootState,
  now: number,
): ModelPercent[] {
  const weekStart = getLimitWeekStart(selectWeeklyLimit(state), now);
  return selectLatestModelPercents(state).filter(
    row => row.readAt >= weekStart,
  );
}

/** The current account's plan, or null if it has none or its single reminder has passed. */
export function selectResetPlan(
  state: RootState,
  now: number,
): ResetPlan | null {
  const plan = getLiveRow(
    state.tables.resetPlans,
    selectCurrentAccount(state).id,
  );
  return plan &&
    getPlanReminders(plan, now, selectTimeFormat(state).timeZone).length > 0
    ? plan
    : null;
}

export function selectNextReminderTime(
  state: RootState,
  now: number,
): number | null {
  const [reminder] = getAccountReminders(
    state.tables,
    selectCurrentAccount(state).id,
    now,
    selectTimeFormat(state).timeZone,
  );
  return reminder?.remindAt ?? null;
}
