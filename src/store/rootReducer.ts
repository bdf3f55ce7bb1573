import { combineReducers } from '@reduxjs/toolkit';
import { alertsReducer } from './alerts/alertsSlice';
import { environmentReducer } from './environment/environmentSlice';
import { storageReducer } from './storage/storageSlice';
import { tablesReducer } from './tables/tablesReducer';
import { uiReducer } from './ui/uiSlice';

export const rootReducer = combineReducers({
  alerts: alertsReducer,
  environment: environmentReducer,
  storage: storageReducer,
  tables: tablesReducer,
  ui: uiReducer,
});
