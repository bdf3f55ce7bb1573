import { appStarted } from '../storage/storageSlice';
import type { ListenerContext } from '../storeTypes';
import { startActivityListener } from './activityListener';
import { startAlarmListener } from './alarmListener';
import { openLink } from './openLink';
import { startWidgetListener } from './widgetListener';

/** Subscribes once the tables are loaded. The link source holds earlier links until then. */
function startLinkListener({
  dispatch,
  services,
  startListening,
}: ListenerContext): void {
  startListening({
    actionCreator: appStarted,
    effect: () => {
      services.linkSource.subscribe(link => dispatch(openLink(link)));
    },
  });
}

export function startGlanceListeners(context: ListenerContext): void {
  startWidgetListener(context);
  startActivityListener(context);
  startAlarmListener(context);
  startLinkListener(context);
}
