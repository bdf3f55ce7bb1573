import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncProblem, SyncStatus } from '../../sync/createSyncEngine';

type SyncSliceState = SyncStatus & {
  isDeleting: boolean;
  /** Why the last attempt to delete the iCloud data failed. */
  deleteProblem: SyncProblem | null;
};

const initialState: SyncSliceState = {
  isRunning: false,
  problem: null,
  isDeleting: false,
  deleteProblem: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, { payload }: PayloadAction<SyncStatus>) {
      state.isRunning = payload.isRunning;
      state.problem = payload.problem;
    },
    syncRequested() {},
    /** The user agreed to upload to a different iCloud user, or again after a deletion. */
    syncRestartRequested() {},
    cloudDeletionRequested(state) {
      state.isDeleting = true;
      state.deleteProblem = null;
    },
    cloudDeletionFinished(state, action: PayloadAction<SyncProblem | null>) {
      state.isDeleting = false;
      state.deleteProblem = action.payload;
    },
    deleteProblemDismissed(state) {
      state.deleteProblem = null;
    },
  },
});

export const syncReducer = syncSlice.reducer;
export const {
  cloudDeletionFinished,
  cloudDeletionRequested,
  deleteProblemDismissed,
  syncRequested,
  syncRestartRequested,
  syncStatusChanged,
} = syncSlice.actions;
