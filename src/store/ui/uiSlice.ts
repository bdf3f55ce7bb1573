import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Edit } from '../../domain/tables/edits';
import type { SheetRequest } from './sheetRequests';

type ToastContent = { message: string; undoEdits?: Edit[] };

export type Toast = ToastContent & { key: number };

export type OpenSheet = { key: number; request: SheetRequest };

export type TabName = 'Home' | 'Queue' | 'Focus' | 'Analytics' | 'Settings';

type UiState = {
  tab: TabName;
  sheet: OpenSheet | null;
  toast: Toast | null;
  lastKey: number;
};

const initialState: UiState = {
  tab: 'Home',
  sheet: null,
  toast: null,
  lastKey: 0,
};

const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    /** Replaces the open sheet. The toast goes too, because it would cover the sheet's button. */
    sheetOpened(state, action: PayloadAction<SheetRequest>) {
      state.sheet = { key: ++state.lastKey, request: action.payload };
      state.toast = null;
    },
    sheetClosed(state) {
      state.sheet = null;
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
  sheetClosed,
  sheetDismissed,
  sheetOpened,
  tabSelected,
  toastDismissed,
  toastShown,
} = uiSlice.actions;
