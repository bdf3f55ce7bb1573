import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { getLiveRows } from '../../src/domain/tables/tables';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { getTableKey } from '../../src/storage/createRepo';
import { selectCurrentAccount } from '../../src/store/accounts/accountSelectors';
import { deleteAccount } from '../../src/store/accounts/accountThunks';
import {
  selectLinkedItem,
  selectRunningChain,
} from '../../src/store/focus/focusSelectors';
import {
  chooseNoise,
  linkQueueItem,
  stopRunningChain,
} from '../../src/store/focus/focusThunks';
import { selectQueuedItems } from '../../src/store/queue/queueSelectors';
import { draftChanged } from '../../src/store/queue/queueSlice';
import { deleteItem } from '../../src/store/queue/queueThunks';
import { undoToastEdits } from '../../src/store/tables/tableThunks';
import { selectLatestWindow } from '../../src/store/usageWindow/windowSelectors';
import { discardWindow } from '../../src/store/usageWindow/windowThunks';
import { flushPromises, restartStore } from '../../test/launchStore';
import {
  createHost,
  launchSnapshot,
  runUserScript,
  takeSnapshot,
} from '../../test/faults/createDevice';
import {
  getOrphanRows,
  getSystemState,
} from '../../test/faults/expectConsistentState';
import {
  addIdea,
  getIdeaTexts,
  pasteUsage,
} from '../../test/faults/userScript';

const IDLE_SYSTEM_STATE = {
  alerts: [],
  alarmTimes: [],
  activities: [],
  noise: null,
};

/** A second account has a window, an alarm and a chain with noise. Sync is on. */
let snapshot;
let app;

beforeAll(async () => {
  const { host } = await runUserScript({ lastStepName: 'start its chain' });
  snapshot = takeSnapshot(host);
});

beforeEach(async () => {
  app = await launchSnapshot(snapshot);
});

const getState = () => app.store.getState();

/** Launches a copy of the phone, without its chain, that shares its iCloud and sends it no notification. */
function launchTablet() {
  const device = [...snapshot.device].filter(
    ([key]) => !key.startsWith(getTableKey('focusChains')),
  );
  const host = createHost({ ...snapshot, device: new Map(device) });
  return restartStore({
    ...host,
    deviceName: 'tablet',
    cloud: { ...host.cloud, storage: app.host.cloud.storage },
  });
}

/** Delivers iCloud's silent notification to the phone. */
async function notifyPhone() {
  await app.host.memoryCloud.listeners.get('phone')();
}

async function deleteAccountOnTablet() {
  const tablet = await launchTablet();
  await tablet.dispatch(deleteAccount(selectCurrentAccount(getState()).id));
  await notifyPhone();
}

test('the account starts with alerts, an alarm, two Live Activities and noise', () => {
  expect(getSystemState(app)).toMatchObject({
    alerts: expect.arrayContaining([expect.anything()]),
    alarmTimes: [expect.any(Number)],
    activities: [expect.anything(), expect.anything()],
    noise: 'rain',
  });
});

describe.each([
  [
    'deleting the account',
    () => app.dispatch(deleteAccount(selectCurrentAccount(getState()).id)),
  ],
  ['deleting the account on another device', deleteAccountOnTablet],
  [
    'a refund',
    async () => {
      app.services.billing.setOwned(false);
      await flushPromises();
    },
  ],
])('%s', (_, removeAccess) => {
  test('stops the chain', async () => {
    await removeAccess();

    expect(selectRunningChain(getState())).toBeNull();
  });

  test('ends its alerts, alarm, Live Activities and noise', async () => {
    const accountId = selectCurrentAccount(getState()).id;

    await removeAccess();

    const { alerts, ...systemState } = getSystemState(app);
    expect({
      ...systemState,
      alerts: alerts.filter(alert => alert.id.startsWith(accountId)),
    }).toMatchObject(IDLE_SYSTEM_STATE);
  });

  test('keeps the focus that had finished', async () => {
    await app.advanceClock(26 * MINUTE_MS);

    await removeAccess();

    expect(getLiveRows(getState().tables.focusSessions)).toMatchObject([
      { state: 'done' },
    ]);
  });
});

describe('Undo', () => {
  test.each([
    [
      'a discarded window',
      () => app.dispatch(discardWindow(selectLatestWindow(getState()).id)),
    ],
    ['a paste', () => pasteUsage(app)],
    ['Stop', () => app.dispatch(stopRunningChain())],
  ])('of %s restores everything that the system showed', async (_, act) => {
    await app.advanceClock(10 * MINUTE_MS);
    const expectedState = getSystemState(app);
    await act();

    await app.dispatch(undoToastEdits());

    expect(getSystemState(app)).toMatchObject({
      ...expectedState,
      widgetSnapshot: expect.anything(),
    });
  });

  test("of a deleted idea restores the chain's link", async () => {
    await app.dispatch(addIdea('Linked'));
    const { id } = selectQueuedItems(getState()).at(-1);
    await app.dispatch(linkQueueItem(id));
    await app.dispatch(deleteItem(id));

    await app.dispatch(undoToastEdits());

    expect(selectLinkedItem(getState())).toMatchObject({ text: 'Linked' });
  });

  test('restores no row of an account that another device has deleted since', async () => {
    await app.dispatch(discardWindow(selectLatestWindow(getState()).id));
    await deleteAccountOnTablet();
    app.services.network.update({ isOffline: true });

    await app.dispatch(undoToastEdits());

    expect(getOrphanRows(getState().tables)).toEqual([]);
  });
});

describe('in the background', () => {
  test('no timer runs without noise, even with a draft and failing storage and sync', async () => {
    await app.dispatch(chooseNoise('off'));
    app.services.network.update({ isOffline: true });
    app.services.keyValueStore.faults.isWriteFailing = true;
    await app.dispatch(addIdea('Unsent'));
    await app.dispatch(
      draftChanged({ id: 'draft', itemId: null, changes: { text: 'Re' } }),
    );

    await app.setForeground(false);

    expect(app.services.clock.getTimerCount()).toBe(0);
  });

  test('no timer runs for noise that failed to play', async () => {
    app = await launchSnapshot(snapshot, ({ noisePlayer }) => {
      noisePlayer.play = () => Promise.reject(new Error('No audio session'));
    });

    await app.setForeground(false);

    expect(app.services.clock.getTimerCount()).toBe(0);
  });

  test('noise and its timer end with the chain', async () => {
    await app.setForeground(false);

    await app.advanceClock(4 * HOUR_MS);

    expect(app.services.noisePlayer.getPlayingLoop()).toBeNull();
    expect(app.services.clock.getTimerCount()).toBe(0);
  });

  test('a launch by iCloud merges the change, and starts no timer or noise', async () => {
    await (await launchTablet()).dispatch(addIdea('From the tablet'));
    const services = createFakeServices(app.host);
    services.appLifecycle.setForeground(false);

    const backgroundApp = await restartStore(app.host, services);

    expect(getIdeaTexts(backgroundApp)).toContain('From the tablet');
    expect(services.noisePlayer.getPlayingLoop()).toBeNull();
    expect(services.clock.getTimerCount()).toBe(0);
  });
});
