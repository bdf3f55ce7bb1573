import type { ScheduledAlert } from '../../domain/alerts/alertTypes';
import { buildAlertSchedule } from '../../domain/alerts/buildAlertSchedule';
import { t } from '../../i18n/i18n';
import { createAlertReconciler } from '../../notifications/createAlertReconciler';
import { createSerialRunner } from '../../services/createSerialRunner';
import { selectUnlockedAccounts } from '../accounts/accountSelectors';
import {
  selectIsForeground,
  selectTimeFormat,
} from '../environment/environmentSlice';
import { isDerivedStateOutdated } from '../listenerPredicates';
import type { ListenerContext, RootState } from '../storeTypes';
import { permissionRead } from './alertsSlice';

function selectAlertSchedule(state: RootState, now: number): ScheduledAlert[] {
  return buildAlertSchedule(
    {
      tables: state.tables,
      accounts: selectUnlockedAccounts(state),
      timeFormat: selectTimeFormat(state),
      t,
    },
    now,
  );
}

/** Keeps the pending notifications equal to the schedule, and asks for permission at the first alert. */
export function startAlertListeners({
  dispatch,
  getState,
  services,
  startListening,
}: ListenerContext): void {
  const { clock, logger, notifier } = services;
  const reconcileAlerts = createAlertReconciler(notifier, logger);

  function shouldRequestPermission(): boolean {
    const state = getState();
    return (
      selectIsForeground(state) &&
      selectAlertSchedule(state, clock.getNow()).length > 0
    );
  }

  const updateAlerts = createSerialRunner(async () => {
    let permission = await notifier.getPermission();
    if (permission === 'undetermined' && shouldRequestPermission()) {
      permission = await notifier.requestPermission();
    }
    dispatch(permissionRead(permission));
    const now = clock.getNow();
    await reconcileAlerts(
      permission === 'granted' ? selectAlertSchedule(getState(), now) : [],
      now,
    );
  });

  startListening({ predicate: isDerivedStateOutdated, effect: updateAlerts });
}
