import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlarmPermission } from '../../services/AlarmScheduler';

type GlanceSliceState = {
  alarmPermission: AlarmPermission;
  hasAlarmError: boolean;
  /** The system's switch for Live Activities, which overrides the app's. */
  areActivitiesEnabled: boolean;
};

const initialState: GlanceSliceState = {
  alarmPermission: 'unsupported',
  hasAlarmError: false,
  areActivitiesEnabled: true,
};

const glanceSlice = createSlice({
  name: 'glance',
  initialState,
  reducers: {
    alarmPermissionRead(state, action: PayloadAction<AlarmPermission>) {
      state.alarmPermission = action.payload;
    },
    alarmsReconciled(state, action: PayloadAction<{ hasError: boolean }>) {
      state.hasAlarmError = action.payload.hasError;
    },
    activityPermissionRead(state, action: PayloadAction<boolean>) {
      state.areActivitiesEnabled = action.payload;
    },
  },
});

export const glanceReducer = glanceSlice.reducer;
export const { activityPermissionRead, alarmPermissionRead, alarmsReconciled } =
  glanceSlice.actions;
