import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { startAlertListeners } from './alerts/alertListeners';
import { startAnalyticsListeners } from './analytics/analyticsListeners';
import { startEnvironmentListeners } from './environment/environmentListeners';
import { startFocusListeners } from './focus/focusListeners';
import { startActivityListener } from './glance/activityListener';
import { startAlarmListener } from './glance/alarmListener';
import { startLinkListener } from './glance/linkListener';
import { startWidgetListener } from './glance/widgetListener';
import { startPairingListeners } from './pairing/pairingListeners';
import { startEntitlementListeners } from './pro/entitlementListeners';
import { startGateListeners } from './pro/gateListeners';
import { startQueueListeners } from './queue/queueListeners';
import { rootReducer } from './rootReducer';
import { startRetentionListeners } from './storage/retentionListeners';
import { startStorageListeners } from './storage/storageListeners';
import type { AppDispatch, ListenerContext, RootState } from './storeTypes';
import { startSyncListeners } from './sync/syncListeners';
import { trackEffects } from './trackEffects';
import { startWindowListeners } from './usageWindow/windowListeners';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and starts its listeners, which run with or without a rendered app. */
export function createAppStore(services: Services): AppStore {
  const listenerMiddleware = createListenerMiddleware({
    onError: error =>
      services.logger.logError('A store listener failed', error),
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The two checks walk every row on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  const context: ListenerContext = {
    dispatch: store.dispatch,
    getState: store.getState,
    services,
    ...trackEffects(
      listenerMiddleware.startListening.withTypes<RootState, AppDispatch>(),
    ),
  };
  startEnvironmentListeners(context);
  startStorageListeners(context);
  startWindowListeners(context);
  startAlertListeners(context);
  startEntitlementListeners(context);
  startGateListeners(context);
  startQueueListeners(context);
  startFocusListeners(context);
  startAnalyticsListeners(context);
  startRetentionListeners(context);
  startWidgetListener(context);
  startActivityListener(context);
  startAlarmListener(context);
  startLinkListener(context);
  startSyncListeners(context);
  startPairingListeners(context);
  return store;
}
