import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../services/Notifier';

type AlertsState = { permission: NotificationPermission };

const initialState: AlertsState = { permission: 'undetermined' };

const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    permissionRead(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
  },
});

export const alertsReducer = alertsSlice.reducer;
export const { permissionRead } = alertsSlice.actions;
