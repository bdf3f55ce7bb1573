import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  getStoredChain,
  type ChainOptions,
} from '../../domain/focus/focusChain';
import type { FocusChain } from '../../domain/focus/focusChainSchema';
import { focusLengthsSchema } from '../../domain/focus/focusLengths';
import { getChainEnd } from '../../domain/focus/focusPlan';
import { getFocusStats } from '../../domain/focus/focusStats';
import { getDayTotals, getLocalDate } from '../../domain/focus/focusTotals';
import type { QueueItem } from '../../domain/queue/queueItemSchema';
import { getLiveRow } from '../../domain/tables/tables';
import { selectCurrentAccount } from '../accounts/accountSelectors';
import { selectTimeFormat } from '../environment/environmentSlice';
import { selectIsPro } from '../pro/proSlice';
import {
  selectDeviceSettings,
  selectSettings,
} from '../settings/settingsSelectors';
import type { RootState } from '../storeTypes';

/** The chain, running or ended. The focus listeners keep it advanced while the app runs. */
export function selectChain(state: RootState): FocusChain | null {
  return getStoredChain(state.tables);
}

export function selectRunningChain(state: RootState): FocusChain | null {
  const chain = selectChain(state);
  return chain?.currentPhase ? chain : null;
}

export const selectFocusLengths = createSelector([selectSettings], settings =>
  focusLengthsSchema.parse(settings),
);

export function selectIsCalendarOn(state: RootState): boolean {
  return selectIsPro(state) && selectDeviceSettings(state).calendarOn;
}

/** The running chain's item, or else the next chain's while that is still queued. */
export function selectLinkedItem(state: RootState): QueueItem | null {
  const chain = selectRunningChain(state);
  const id = chain === null ? state.focus.nextQueueItemId : chain.queueItemId;
  const item = id === null ? null : getLiveRow(state.tables.queueItems, id);
  return chain !== null || item?.status === 'queued' ? item : null;
}

/** The options of a chain that starts at `now`. */
export function selectChainOptions(
  state: RootState,
  now: number,
): ChainOptions {
  const origin = { accountId: selectCurrentAccount(state).id, start: now };
  return {
    ...origin,
    ...getChainEnd(state.tables.usageWindows, origin, now),
    queueItemId: selectLinkedItem(state)?.id ?? null,
    lengths: selectFocusLengths(state),
    busyBlocks: state.focus.calendar.busyBlocks,
  };
}

const selectDayTotals = createSelector(
  [
    (state: RootState) => state.tables.focusTotals,
    (state: RootState) => state.tables.focusSessions,
  ],
  getDayTotals,
);

export const selectFocusStats = createSelector(
  [
    selectDayTotals,
    (state: RootState, now: number) =>
      getLocalDate(now, selectTimeFormat(state).timeZone),
  ],
  getFocusStats,
  // The default cache would keep one entry for every `now`.
  { argsMemoize: lruMemoize },
);
