import { SECOND_MS } from '../../domain/time/durations';
import { t } from '../../i18n/i18n';
import { TEST_ALERT_ID } from '../../notifications/createAlertReconciler';
import type { AppThunk } from '../storeTypes';
import { toastShown } from '../ui/uiSlice';
import { permissionRead } from './alertsSlice';

/** Long enough for the user to lock the phone and see the alert there. */
const TEST_ALERT_DELAY_SECONDS = 5;

export function sendTestAlert(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock, logger, notifier }) => {
    try {
      const permission = await notifier.requestPermission();
      dispatch(permissionRead(permission));
      if (permission !== 'granted') {
        dispatch(toastShown({ message: t('alerts.test.denied') }));
        return;
      }
      const fireAt = clock.getNow() + TEST_ALERT_DELAY_SECONDS * SECOND_MS;
      await notifier.schedule(
        TEST_ALERT_ID,
        fireAt,
        t('alerts.test.title'),
        t('alerts.test.body'),
        { isTimeSensitive: true },
      );
      dispatch(
        toastShown({
          message: t('alerts.test.scheduled', {
            seconds: TEST_ALERT_DELAY_SECONDS,
          }),
        }),
      );
    } catch (error) {
      logger.logError('Scheduling the test alert failed', error);
      dispatch(toastShown({ message: t('alerts.test.failed') }));
    }
  };
}
