import { is24HourPattern } from '../../domain/time/is24HourPattern';
import { createSystemNotifier } from '../../notifications/createSystemNotifier';
import { createStoreKitBilling } from '../../services/createStoreKitBilling';
import type { Unsubscribe } from '../../services/Subscription';
import { createCloudSyncStore } from '../../sync/createCloudSyncStore';
import type { CompanionServices } from '../CompanionServices';
import type { NativeEventName, NativeHost } from './NativeHost';

export type SubscribeToEvent = (
  name: NativeEventName,
  listener: (values: string[]) => void,
) => Unsubscribe;

export function createNativeServices(
  host: NativeHost,
  subscribe: SubscribeToEvent,
): CompanionServices {
  /** Returns a function that sends its arguments to the host's `method`. */
  function bindRequest<Result>(
    method: string,
  ): (...requestArguments: unknown[]) => Promise<Result> {
    return (...requestArguments) =>
      new Promise<Result>((resolve, reject) =>
        host.sendRequest(method, requestArguments, (errorMessage, result) =>
          errorMessage === null
            ? resolve(result as Result)
            : reject(new Error(errorMessage)),
        ),
      );
  }

  return {
    appVersion: host.appVersion,
    macName: host.macName,
    recorderPath: host.recorderPath,
    transcriptHost: host,
    createId: () => host.createId(),
    copyText: bindRequest('system.copyText'),
    showPanel: panel => host.showPanel(JSON.stringify(panel)),
    logger: {
      logError: (message, error) => host.writeLog(`${message}: ${error}`),
    },
    clock: {
      getNow: () => Date.now(),
      getTimeFormat: () => ({
        timeZone: host.getTimeZone(),
        is24Hour: is24HourPattern(host.getHourPattern()),
      }),
      startTimer(delayMs, onTimeout) {
        const timerId = host.startTimer(delayMs, onTimeout);
        return () => host.cancelTimer(timerId);
      },
      subscribe: onChange => subscribe('timeChanged', onChange),
    },
    keyValueStore: {
      getItem: bindRequest('storage.getItem'),
      setItem: bindRequest('storage.setItem'),
    },
    keychain: {
      getSecret: bindRequest('keychain.getSecret'),
      setSecret: bindRequest('keychain.setSecret'),
      deleteSecret: bindRequest('keychain.deleteSecret'),
    },
    directoryAccess: {
      choose: bindRequest('directories.choose'),
      open: bindRequest('directories.open'),
      close: bindRequest('directories.close'),
      subscribe: onChange => subscribe('filesChanged', onChange),
    },
    loginItem: {
      isEnabled: bindRequest('system.isLoginItemEnabled'),
      setEnabled: bindRequest('system.setLoginItemEnabled'),
    },
    notifier: createSystemNotifier({
      schedule: bindRequest('notifier.schedule'),
      cancel: bindRequest('notifier.cancel'),
      getPendingIds: bindRequest('notifier.getPendingIds'),
      getAuthorizationStatus: bindRequest('notifier.getAuthorizationStatus'),
      requestAuthorization: bindRequest('notifier.requestAuthorization'),
    }),
    billing: createStoreKitBilling(
      {
        getDisplayPrice: bindRequest('billing.getDisplayPrice'),
        buy: bindRequest('billing.buy'),
        syncTransactions: bindRequest('billing.syncTransactions'),
        isOwned: bindRequest('billing.isOwned'),
      },
      listener => subscribe('transactionUpdated', listener),
    ),
    syncStore: createCloudSyncStore({
      getAccountStatus: bindRequest('cloud.getAccountStatus'),
      getUserId: bindRequest('cloud.getUserId'),
      createZone: bindRequest('cloud.createZone'),
      deleteZone: bindRequest('cloud.deleteZone'),
      fetchChanges: bindRequest('cloud.fetchChanges'),
      saveRecords: bindRequest('cloud.saveRecords'),
      deleteRecords: bindRequest('cloud.deleteRecords'),
      subscribe: onChange => subscribe('cloudChanged', onChange),
    }),
  };
}
