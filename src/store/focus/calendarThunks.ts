import { setChainBusyBlocks } from '../../domain/focus/focusChain';
import { DAY_MS } from '../../domain/time/durations';
import type { BusyBlocksResult } from '../../services/Calendar';
import { requirePro } from '../pro/requirePro';
import {
  changeDeviceSettings,
  openSystemSettings,
} from '../settings/settingsThunks';
import type { AppThunk } from '../storeTypes';
import { selectIsCalendarOn, selectRunningChain } from './focusSelectors';
import { calendarRead } from './focusSlice';
import { changeChain } from './focusThunks';

const NO_BUSY_BLOCKS: BusyBlocksResult = { ok: true, busyBlocks: [] };

/** Reads the coming day's busy blocks into the plan and the running chain. */
export function refreshBusyBlocks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { calendar, clock, logger }) => {
    const now = clock.getNow();
    const from = selectRunningChain(getState())?.start ?? now;
    try {
      const isCalendarOn = selectIsCalendarOn(getState());
      const result = isCalendarOn
        ? await calendar.getBusyBlocks(from, now + DAY_MS)
        : NO_BUSY_BLOCKS;
      if (isCalendarOn !== selectIsCalendarOn(getState())) {
        // The change of the setting has started a newer refresh.
        return;
      }
      const busyBlocks = result.ok ? result.busyBlocks : [];
      dispatch(
        calendarRead({ busyBlocks, error: result.ok ? null : result.error }),
      );
      dispatch(
        changeChain((chain, time) =>
          setChainBusyBlocks(chain, busyBlocks, time),
        ),
      );
    } catch (error) {
      logger.logError('Calendar.getBusyBlocks failed', error);
      const { busyBlocks } = getState().focus.calendar;
      dispatch(calendarRead({ busyBlocks, error: 'failed' }));
    }
  };
}

/** Resolves to true if access is granted. A failed request is logged and counts as a denial. */
function requestCalendarAccess(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { calendar, logger }) =>
    calendar.requestAccess().catch(error => {
      logger.logError('Calendar.requestAccess failed', error);
      return false;
    });
}

/** Asks for access first. The setting turns on whatever the answer, so that a denial shows its note. */
export function turnCalendarOn(): AppThunk {
  return requirePro(async dispatch => {
    await dispatch(requestCalendarAccess());
    dispatch(changeDeviceSettings({ calendarOn: true }));
  });
}

/** Shows the system prompt, or the system settings once the prompt has been declined. */
export function allowCalendarAccess(): AppThunk<Promise<void>> {
  return async dispatch => {
    const isGranted = await dispatch(requestCalendarAccess());
    await dispatch(isGranted ? refreshBusyBlocks() : openSystemSettings());
  };
}
