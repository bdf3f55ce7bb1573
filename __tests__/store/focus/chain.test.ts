import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildFocusSession } from '../../../dev/scenarios/focusRowBuilders';
import {
  ACCOUNT_ID,
  buildAccount,
  buildDeviceSettings,
} from '../../../dev/scenarios/rowBuilders';
import { getChainProgress } from '../../../src/domain/focus/chainProgress';
import {
  pauseFocusChain,
  resumeFocusChain,
} from '../../../src/domain/focus/focusChain';
import { deleteRow } from '../../../src/domain/tables/edits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import {
  selectChain,
  selectRunningChain,
} from '../../../src/store/focus/focusSelectors';
import {
  changeChain,
  startFocusChain,
  stopRunningChain,
} from '../../../src/store/focus/focusThunks';
import { entitlementRead } from '../../../src/store/pro/proSlice';
import { changeSettings } from '../../../src/store/settings/settingsThunks';
import {
  commitEdits,
  undoToastEdits,
} from '../../../src/store/tables/tableThunks';
import {
  discardWindow,
  editCurrentWindow,
  startCurrentWindow,
} from '../../../src/store/usageWindow/windowThunks';
import { getSessionStates, launchChain } from '../../../test/focus';
import { launchStore, restartStore } from '../../../test/launchStore';
import { parseTime } from '../../../test/time';

const getChain = app => selectChain(app.store.getState());
const isRunning = app => selectRunningChain(app.store.getState()) !== null;
const getFocusAlerts = app =>
  app.getPendingAlerts().filter(alert => alert.link === 'batnap://focus');

async function relaunchAt(app, time) {
  await app.setForeground(false);
  const services = createFakeServices(app.host);
  services.clock.freezeAt(parseTime(time));
  return restartStore(app.host, services);
}

describe('after a kill', () => {
  test('at 11:10 two focuses are done and 15:00 is left of the third', async () => {
    const app = await relaunchAt(await launchChain(), '11:10');

    expect(getSessionStates(app)).toEqual(['done', 'done']);
    expect(
      getChainProgress(app.store.getState().tables, parseTime('11:10')),
    ).toMatchObject({ focusNumber: 3, phase: { end: parseTime('11:25') } });
  });

  test('a second launch adds no rows', async () => {
    const firstLaunch = await relaunchAt(await launchChain(), '11:10');

    const app = await relaunchAt(firstLaunch, '11:10');

    expect(getSessionStates(app)).toHaveLength(2);
  });

  test('between the writes of the sessions and the chain, no session is added twice', async () => {
    const app = await launchChain();
    const outdatedChain = getChain(app);
    await app.advanceClock(70 * MINUTE_MS);
    await app.services.repo.saveTable('focusChains', [outdatedChain]);

    expect(getSessionStates(await relaunchAt(app, '11:10'))).toHaveLength(2);
  });
});

test('a free user gets the paywall instead of a chain', async () => {
  const app = await launchStore('started');

  await app.dispatch(startFocusChain());

  expect(getChain(app)).toBeNull();
  expect(app.store.getState().ui.sheet.request.name).toBe('paywall');
});

test('a second start leaves the running chain', async () => {
  const app = await launchChain();
  const chain = getChain(app);

  await app.dispatch(startFocusChain());

  expect(getChain(app)).toBe(chain);
});

test('a chain keeps the lengths that it started with', async () => {
  const app = await launchChain();

  await app.dispatch(changeSettings({ focusMin: 50 }));
  await app.advanceClock(30 * MINUTE_MS);

  expect(getChain(app).currentPhase.end).toBe(parseTime('10:55'));
});

test('a chain follows an edit of its window', async () => {
  const app = await launchChain();

  await app.dispatch(editCurrentWindow({ end: parseTime('11:00') }));

  expect(getChain(app).end).toBe(parseTime('11:00'));
});

test('discarding the window leaves the chain 5 hours', async () => {
  const app = await launchChain();

  await app.dispatch(discardWindow('window-1'));

  expect(getChain(app).end).toBe(parseTime('15:00'));
});

test('without a window a chain stops after 5 hours', async () => {
  const app = await launchChain({ usageWindows: [] });

  await app.advanceClock(5 * HOUR_MS);

  expect(isRunning(app)).toBe(false);
});

test('a window started after the reset does not revive a suspended chain', async () => {
  const app = await launchChain();
  await app.setForeground(false);
  await app.advanceClock(3 * HOUR_MS);

  await app.dispatch(startCurrentWindow(null));

  expect(getChain(app)).toMatchObject({
    currentPhase: null,
    end: parseTime('12:00'),
  });
});

test('deleting its account stops the chain and keeps the history', async () => {
  const app = await launchChain({
    accounts: [
      buildAccount(),
      buildAccount({ id: 'work', isDefault: false, createdAt: 1 }),
    ],
  });
  await app.advanceClock(26 * MINUTE_MS);

  await app.dispatch(commitEdits([deleteRow('accounts', ACCOUNT_ID)]));

  expect(isRunning(app)).toBe(false);
  expect(getSessionStates(app)).toEqual(['done']);
});

test('losing Pro stops the chain', async () => {
  const app = await launchChain();

  await app.dispatch(entitlementRead(false));

  expect(isRunning(app)).toBe(false);
});

test('after Stop and Undo the focus can still finish', async () => {
  const app = await launchChain();
  await app.dispatch(stopRunningChain());

  await app.dispatch(undoToastEdits());
  await app.advanceClock(25 * MINUTE_MS);

  expect(getSessionStates(app)).toEqual(['done']);
});

test('a focus counts on the local date on which it finished', async () => {
  const app = await launchStore('focus-no-window', { time: '23:50' });
  await app.dispatch(startFocusChain());

  await app.advanceClock(25 * MINUTE_MS);

  expect(
    Object.values(app.store.getState().tables.focusSessions),
  ).toMatchObject([{ localDate: '2027-01-14' }]);
});

test('a launch folds this device’s old sessions', async () => {
  const session = buildFocusSession({
    endedAt: parseTime('10:00') - 91 * DAY_MS,
  });

  const app = await launchChain({
    focusSessions: [session],
    deviceSettings: [buildDeviceSettings({ deviceId: session.deviceId })],
  });

  expect(getSessionStates(app)).toEqual([]);
});

describe('alerts', () => {
  test('each phase change has one', async () => {
    const app = await launchChain();

    expect(getFocusAlerts(app).map(alert => alert.fireAt)).toEqual(
      ['10:25', '10:30', '10:55', '11:00', '11:25', '11:30', '11:55'].map(
        parseTime,
      ),
    );
  });

  test('a pause cancels them', async () => {
    const app = await launchChain();

    await app.dispatch(changeChain(pauseFocusChain));

    expect(getFocusAlerts(app)).toEqual([]);
  });

  test('resuming schedules them later by the length of the pause', async () => {
    const app = await launchChain();
    await app.dispatch(changeChain(pauseFocusChain));
    await app.advanceClock(7 * MINUTE_MS);

    await app.dispatch(changeChain(resumeFocusChain));

    expect(getFocusAlerts(app)[0]).toMatchObject({
      fireAt: parseTime('10:32'),
      body: 'Take a break until 10:37\u00a0AM.',
    });
  });

  test('the end has one when no reset alert marks it', async () => {
    const app = await launchChain({ usageWindows: [] });

    expect(getFocusAlerts(app).at(-1)).toMatchObject({
      fireAt: parseTime('15:00'),
      title: 'Focus chain finished',
    });
  });
});
