import {
  getLatestWindow,
  getWindowState,
} from '../../domain/usageWindow/windowState';
import { selectUnlockedAccounts } from '../accounts/accountSelectors';
import { selectIsForeground } from '../environment/environmentSlice';
import { isAppActivation } from '../listenerPredicates';
import { selectDeviceSettings } from '../settings/settingsSelectors';
import { changeDeviceSettings } from '../settings/settingsThunks';
import type { ListenerContext } from '../storeTypes';

/** Acknowledges a reset when the user opens the app after it. */
export function startWindowListeners({
  dispatch,
  getState,
  services,
  startListening,
}: ListenerContext): void {
  startListening({
    predicate: (action, state) =>
      isAppActivation(action, state) && selectIsForeground(state),
    effect: () => {
      const state = getState();
      const now = services.clock.getNow();
      const { resetAcknowledgedAt } = selectDeviceSettings(state);
      const hasVisibleReset = selectUnlockedAccounts(state).some(
        account =>
          getWindowState(
            getLatestWindow(state.tables.usageWindows, account.id),
            now,
            resetAcknowledgedAt,
          ) === 'reset',
      );
      if (hasVisibleReset) {
        dispatch(changeDeviceSettings({ resetAcknowledgedAt: now }));
      }
    },
  });
}
