import { appStarted } from '../storage/storageSlice';
import type { ListenerContext } from '../storeTypes';
import { openLink } from './openLink';

/** Subscribes once the tables are loaded. The link source holds earlier links until then. */
export function startLinkListener({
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
