import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TimeFormat } from '../../domain/time/formatTime';

type EnvironmentState = { isForeground: boolean; timeFormat: TimeFormat };

const initialState: EnvironmentState = {
  isForeground: false,
  timeFormat: { timeZone: 'UTC', is24Hour: false },
};

const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    foregroundEntered(state) {
      state.isForeground = true;
    },
    backgroundEntered(state) {
      state.isForeground = false;
    },
    clockChanged(state, { payload }: PayloadAction<TimeFormat>) {
      // Assigning each field keeps the identity of an unchanged `timeFormat`.
      state.timeFormat.timeZone = payload.timeZone;
      state.timeFormat.is24Hour = payload.is24Hour;
    },
  },
  selectors: {
    selectIsForeground: state => state.isForeground,
    selectTimeFormat: state => state.timeFormat,
  },
});

export const environmentReducer = environmentSlice.reducer;
export const { backgroundEntered, clockChanged, foregroundEntered } =
  environmentSlice.actions;
export const { selectIsForeground, selectTimeFormat } =
  environmentSlice.selectors;
