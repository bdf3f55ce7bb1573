import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { BusyBlock } from '../../domain/focus/focusChainSchema';

export type CalendarError = 'denied' | 'failed';

type CalendarReading = { busyBlocks: BusyBlock[]; error: CalendarError | null };

type FocusState = {
  calendar: CalendarReading;
  /** The queue item that the next chain is linked to. */
  nextQueueItemId: string | null;
};

const initialState: FocusState = {
  calendar: { busyBlocks: [], error: null },
  nextQueueItemId: null,
};

/** The user tapped a noise. `isReselected` is true if it was already the setting. */
export const noiseChosen = createAction<{ isReselected: boolean }>(
  'focus/noiseChosen',
);

const focusSlice = createSlice({
  name: 'focus',
  initialState,
  reducers: {
    calendarRead(state, action: PayloadAction<CalendarReading>) {
      state.calendar = action.payload;
    },
    nextQueueItemChosen(state, action: PayloadAction<string | null>) {
      state.nextQueueItemId = action.payload;
    },
  },
});

export const focusReducer = focusSlice.reducer;
export const { calendarRead, nextQueueItemChosen } = focusSlice.actions;
