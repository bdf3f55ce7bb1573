import { WORK_ACCOUNT_ID } from '../../../dev/scenarios/proScenarios';
import { pauseFocusChain } from '../../../src/domain/focus/focusChain';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { deleteAccount } from '../../../src/store/accounts/accountThunks';
import {
  changeChain,
  startFocusChain,
  stopRunningChain,
} from '../../../src/store/focus/focusThunks';
import { changeDeviceSettings } from '../../../src/store/settings/settingsThunks';
import { undoToastEdits } from '../../../src/store/tables/tableThunks';
import {
  discardWindow,
  editCurrentWindow,
  startCurrentWindow,
} from '../../../src/store/usageWindow/windowThunks';
import { launchStore, restartStore } from '../../../test/launchStore';
import { parseTime } from '../../../test/time';

function getHeadlines({ services: { liveActivities } }) {
  return liveActivities.state
    .get()
    .activities.map(
      activity => liveActivities.getVisibleFrame(activity).headline,
    );
}

describe('the window activity', () => {
  test('starts once with a window', async () => {
    const app = await launchStore();

    app.store.dispatch(startCurrentWindow(null));
    await app.dispatch(editCurrentWindow({ pct: 10 }));

    expect(getHeadlines(app)).toEqual(['Asleep']);
  });

  test('is not started again after a restart', async () => {
    const { host } = await launchStore('started');

    expect(getHeadlines(await restartStore(host))).toEqual(['Asleep']);
  });

  test('follows an edited end', async () => {
    const app = await launchStore('started');

    await app.dispatch(editCurrentWindow({ end: parseTime('14:00') }));

    expect(app.services.liveActivities.state.get().activities).toMatchObject([
      { staleAt: parseTime('14:00') },
    ]);
  });

  test('is not updated by an unrelated edit', async () => {
    const app = await launchStore('started');
    const update = jest.spyOn(app.services.liveActivities, 'update');

    await app.dispatch(changeDeviceSettings({ theme: 'dark' }));

    expect(update).not.toHaveBeenCalled();
  });

  test.each([
    [225, ['Stirring']],
    [240, ['Window reset']],
    [270, []],
  ])(
    'after %i minutes in the foreground shows %j',
    async (minutes, expected) => {
      const app = await launchStore('started');

      await app.advanceClock(minutes * MINUTE_MS);

      expect(getHeadlines(app)).toEqual(expected);
    },
  );

  test('keeps no timer in the background', async () => {
    const app = await launchStore('started');

    await app.setForeground(false);

    expect(app.services.clock.getTimerCount()).toBe(0);
  });

  test('ends when the user opens the app after the reset', async () => {
    const app = await launchStore('started');
    await app.setForeground(false);
    await app.advanceClock(4 * HOUR_MS + MINUTE_MS);

    await app.setForeground(true);

    expect(getHeadlines(app)).toEqual([]);
  });

  test('waits for the foreground to start', async () => {
    const app = await launchStore();
    await app.setForeground(false);

    await app.dispatch(startCurrentWindow(null));
    expect(getHeadlines(app)).toEqual([]);

    await app.setForeground(true);
    expect(getHeadlines(app)).toEqual(['Asleep']);
  });

  test('ends with a discarded window, and returns with Undo', async () => {
    const app = await launchStore('started');

    await app.dispatch(discardWindow('window-1'));
    expect(getHeadlines(app)).toEqual([]);

    await app.dispatch(undoToastEdits());
    expect(getHeadlines(app)).toEqual(['Asleep']);
  });

  test('ends with its deleted account', async () => {
    const app = await launchStore('pro-two-accounts');

    await app.dispatch(deleteAccount(WORK_ACCOUNT_ID));

    expect(await app.services.liveActivities.getKeys()).toEqual([
      'window:window-1',
    ]);
  });

  test('stays away after the user dismisses it', async () => {
    const app = await launchStore('started');
    await app.services.liveActivities.end('window:window-1');

    await app.dispatch(editCurrentWindow({ end: parseTime('14:00') }));

    expect(getHeadlines(app)).toEqual([]);
  });

  test('follows the switch in Settings', async () => {
    const app = await launchStore('started');

    await app.dispatch(changeDeviceSettings({ liveActivitiesOn: false }));
    expect(getHeadlines(app)).toEqual([]);

    await app.dispatch(changeDeviceSettings({ liveActivitiesOn: true }));
    expect(getHeadlines(app)).toEqual(['Asleep']);
  });

  test('does not start while the system forbids it', async () => {
    const app = await launchStore();
    app.services.liveActivities.state.update({ isEnabled: false });

    await app.dispatch(startCurrentWindow(null));

    expect(getHeadlines(app)).toEqual([]);
  });

  test('starts at the next foreground after a failed start', async () => {
    const app = await launchStore();
    const { liveActivities } = app.services;
    jest.spyOn(liveActivities, 'start').mockRejectedValue(new Error('No'));
    await app.dispatch(startCurrentWindow(null));
    liveActivities.start.mockRestore();

    await app.setForeground(true);

    expect(getHeadlines(app)).toEqual(['Asleep']);
  });
});

describe('the focus activity', () => {
  async function launchWithChain() {
    const app = await launchStore('pro');
    await app.dispatch(startFocusChain());
    return app;
  }

  test('starts with a chain', async () => {
    expect(getHeadlines(await launchWithChain())).toEqual(['Focus 1 of 9']);
  });

  test('follows the phases in the foreground', async () => {
    const app = await launchWithChain();

    await app.advanceClock(30 * MINUTE_MS);

    expect(getHeadlines(app)).toEqual(['Focus 2 of 9']);
  });

  test('reaches the next phase in the background', async () => {
    const app = await launchWithChain();
    await app.setForeground(false);

    await app.advanceClock(25 * MINUTE_MS);

    expect(getHeadlines(app)).toEqual(['Break']);
  });

  test('shows a pause', async () => {
    const app = await launchWithChain();

    await app.dispatch(changeChain(pauseFocusChain));

    expect(getHeadlines(app)).toEqual(['Paused']);
  });

  test('ends when the chain is stopped', async () => {
    const app = await launchWithChain();

    await app.dispatch(stopRunningChain());

    expect(getHeadlines(app)).toEqual([]);
  });

  test("ends at the chain's end", async () => {
    const app = await launchWithChain();

    await app.advanceClock(5 * HOUR_MS);

    expect(getHeadlines(app)).toEqual([]);
  });
});
