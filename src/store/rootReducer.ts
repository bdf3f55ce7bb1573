import { combineReducers } from '@reduxjs/toolkit';
import { alertsReducer } from './alerts/alertsSlice';
import { environmentReducer } from './environment/environmentSlice';
import { focusReducer } from './focus/focusSlice';
import { glanceReducer } from './glance/glanceSlice';
import { pairingReducer } from './pairing/pairingSlice';
import { proReducer } from './pro/proSlice';
import { queueReducer } from './queue/queueSlice';
import { storageReducer } from './storage/storageSlice';
import { syncReducer } from './sync/syncSlice';
import { tablesReducer } from './tables/tablesReducer';
import { uiReducer } from './ui/uiSlice';

export const rootReducer = combineReducers({
  alerts: alertsReducer,
  environment: environmentReducer,
  focus: focusReducer,
  glance: glanceReducer,
  pairing: pairingReducer,
  pro: proReducer,
  queue: queueReducer,
  sync: syncReducer,
  storage: storageReducer,
  tables: tablesReducer,
  ui: uiReducer,
});
