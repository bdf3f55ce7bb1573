import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LoadFailure = 'unreadable' | 'newer_version';

type StorageState = {
  status: 'loading' | 'ready' | LoadFailure;
  hasWriteError: boolean;
  /** True from a load that found corrupt data until the user dismisses the notice. */
  hasRecoveredData: boolean;
};

const initialState: StorageState = {
  status: 'loading',
  hasWriteError: false,
  hasRecoveredData: false,
};

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    /** The tables are loaded and repaired. */
    appStarted(state, action: PayloadAction<{ hasRecoveredData: boolean }>) {
      state.status = 'ready';
      state.hasRecoveredData = action.payload.hasRecoveredData;
    },
    loadFailed(state, action: PayloadAction<LoadFailure>) {
      state.status = action.payload;
    },
    writeFinished(state, action: PayloadAction<{ hasError: boolean }>) {
      state.hasWriteError = action.payload.hasError;
    },
    recoveryNoticeDismissed(state) {
      state.hasRecoveredData = false;
    },
    storageRetryRequested() {},
  },
});

export const storageReducer = storageSlice.reducer;
export const {
  appStarted,
  loadFailed,
  recoveryNoticeDismissed,
  storageRetryRequested,
  writeFinished,
} = storageSlice.actions;
