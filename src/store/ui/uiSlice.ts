import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Edit } from '../../domain/tables/edits';
import type { SheetRequest } from './sheetRequests';

type ToastContent = { message: string; undoEdits?: Edit[] };

export type Toast = ToastContent & { key: number };

export type OpenSheet = { key: number; request: SheetRequest };

export type TabName = 'Home' | 'Queue' | 'Focus' | 'Analytics' | 'Settings';

type SheetExit = 'close' | 'back';

type UiState = {
  tab: TabName;
  sheet: OpenSheet | null;
  hasUnsavedChanges: boolean;
  /** The exit that waits for the user to confirm discarding the sheet's changes. */
  pendingExit: SheetExit | null;
  toast: Toast | null;
  lastKey: number;
};

const initialState: UiState = {
  tab: 'Home',
  sheet: null,
  hasUnsavedChanges: false,
  pendingExit: null,
  toast: null,
  lastKey: 0,
};

const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    /** Replaces the open sheet. The toast goes too, because it would cover the sheet's title. */
    sheetOpened(state, action: PayloadAction<SheetRequest>) {
      state.sheet = { key: ++state.lastKey, request: action.payload };
      state.toast = null;
    },
    sheetClosed(state) {
      state.sheet = null;
    },
    /** The user asked to close the sheet without saving. */
    sheetCloseRequested(state) {
      if (state.hasUnsavedChanges) {
        state.pendingExit = 'close';
      } else {
        state.sheet = null;
      }
    },
    unsavedChangesReported(state, action: PayloadAction<boolean>) {
      state.hasUnsavedChanges = action.payload;
      state.pendingExit = null;
    },
    discardRequested(state, action: PayloadAction<SheetExit>) {
      state.pendingExit = action.payload;
    },
    discardCancelled(state) {
      state.pendingExit = null;
    },
    /** The sheet with this key has left the screen. Another one may have opened since. */
    sheetDismissed(state, action: PayloadAction<number>) {
      if (state.sheet?.key === action.payload) {
        state.sheet = null;
      }
    },
    tabSelected(state, action: PayloadAction<TabName>) {
      state.tab = action.payload;
    },
    toastShown(state, action: PayloadAction<ToastContent>) {
      state.toast = { ...action.payload, key: ++state.lastKey };
    },
    toastDismissed(state) {
      state.toast = null;
    },
  },
});

export const uiReducer = uiSlice.reducer;
export const {
  discardCancelled,
  discardRequested,
  sheetClosed,
  sheetCloseRequested,
  sheetDismissed,
  sheetOpened,
  tabSelected,
  toastDismissed,
  toastShown,
  unsavedChangesReported,
} = uiSlice.actions;
