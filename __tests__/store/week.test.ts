import { getLiveRows } from '../../src/domain/tables/tables';
import { DAY_MS } from '../../src/domain/time/durations';
import { parseUsageText } from '../../src/domain/usageText/parseUsageText';
import { changeDeviceSettings } from '../../src/store/settings/settingsThunks';
import {
  commitEdits,
  undoToastEdits,
} from '../../src/store/tables/tableThunks';
import { insertRow } from '../../src/domain/tables/edits';
import {
  selectIsWeeklyOnly,
  selectModelPercents,
  selectWeeklyLimit,
} from '../../src/store/usageWindow/weekSelectors';
import {
  clearWeek,
  removeResetPlan,
  savePastedReading,
  saveResetPlan,
} from '../../src/store/usageWindow/weekThunks';
import { selectLatestWindow } from '../../src/store/usageWindow/windowSelectors';
import {
  editCurrentWindow,
  startCurrentWindow,
} from '../../src/store/usageWindow/windowThunks';
import { launchStore, restartStore } from '../../test/launchStore';
import { parseTime, TIME_ZONE } from '../../test/time';
import { STAND_IN_TEXT } from '../../test/usageTexts';

const MONDAY = parseTime('2027-01-18 09:00');

function pasteText(app, text) {
  const now = app.services.clock.getNow();
  return app.dispatch(
    savePastedReading(parseUsageText(text, { now, timeZone: TIME_ZONE }), now),
  );
}

function getAlerts(app, kind) {
  return app.getPendingAlerts().filter(alert => alert.id.includes(`:${kind}`));
}

const getFireTimes = (app, kind = '') =>
  getAlerts(app, kind).map(alert => alert.fireAt);

describe('paste', () => {
  test.each(
    Array.from(
      { length: 24 },
      (_item, hour) => `${String(hour).padStart(2, '0')}:20`,
    ),
  )('check 3: at %s, the stand-in text is stored as read', async time => {
    const app = await launchStore('fresh', { time });

    await pasteText(app, STAND_IN_TEXT);

    const state = app.store.getState();
    const end = parseTime(time < '15:15' ? '15:15' : '2027-01-14 15:15');
    expect(selectLatestWindow(state)).toMatchObject({ sessionPct: 42, end });
    expect(selectWeeklyLimit(state)).toMatchObject({
      pct: 18,
      resetsAt: MONDAY,
    });
  });

  test('schedules the heads-up, the reset and the weekly reset', async () => {
    const app = await launchStore();

    await pasteText(app, STAND_IN_TEXT);

    expect(getFireTimes(app)).toEqual([
      parseTime('15:00'),
      parseTime('15:15'),
      MONDAY,
    ]);
  });

  test('survives a restart', async () => {
    const app = await launchStore();
    await pasteText(app, `${STAND_IN_TEXT}\nOpus only 31% used`);

    const { tables } = (await restartStore(app.host)).store.getState();

    expect(tables).toEqual(app.store.getState().tables);
  });

  test('Undo restores the replaced window and the week', async () => {
    const app = await launchStore('nearing');
    await pasteText(app, STAND_IN_TEXT);

    await app.dispatch(undoToastEdits());

    expect(selectLatestWindow(app.store.getState())).toMatchObject({
      id: 'window-1',
      sessionPct: 91,
    });
    expect(selectWeeklyLimit(app.store.getState()).pct).toBe(27);
  });

  test.each([
    ['fresh', 'This week 46% used', true],
    ['fresh', 'Current session 0% used\nThis week 46% used', false],
    ['started', 'This week 46% used', false],
  ])('in %s, %j makes weekly-only %s', async (scenario, text, expected) => {
    const app = await launchStore(scenario);

    await pasteText(app, text);

    expect(selectIsWeeklyOnly(app.store.getState())).toBe(expected);
  });
});

describe('edit', () => {
  test('a typed percent is a sample', async () => {
    const app = await launchStore('started');

    await app.dispatch(editCurrentWindow({ pct: 30 }));

    expect(getLiveRows(app.store.getState().tables.burnSamples)).toMatchObject([
      { pct: 30 },
    ]);
  });

  test('a typed end creates a window when none runs', async () => {
    const app = await launchStore();

    await app.dispatch(editCurrentWindow({ end: parseTime('14:00'), pct: 30 }));

    expect(selectLatestWindow(app.store.getState())).toMatchObject({
      end: parseTime('14:00'),
      sessionPct: 30,
      source: 'manual',
    });
  });

  test('a typed weekly percent keeps the reset', async () => {
    const app = await launchStore('active');

    await app.dispatch(editCurrentWindow({ week: { pct: 50 } }));

    expect(selectWeeklyLimit(app.store.getState())).toMatchObject({
      pct: 50,
      resetsAt: MONDAY,
      source: 'manual',
    });
  });
});

describe('alerts', () => {
  test('starting a window keeps the weekly alert', async () => {
    const app = await launchStore('week-only');

    await app.dispatch(startCurrentWindow(null));

    expect(getFireTimes(app, 'weekly')).toEqual([MONDAY]);
  });

  test('turning the weekly alert off cancels it', async () => {
    const app = await launchStore('week-only');

    await app.dispatch(changeDeviceSettings({ weeklyAlert: false }));

    expect(getFireTimes(app)).toEqual([]);
  });

  test('a reset during an exhausted week says so and has no Start button', async () => {
    const app = await launchStore('week-exhausted');

    expect(getAlerts(app, 'reset')).toMatchObject([
      {
        body: 'Window reset. Weekly limit reached until Mon 9:00\u00a0AM.',
        hasStartAction: false,
      },
    ]);
  });

  test('the reset alert counts the queued ideas and has a Start button', async () => {
    const app = await launchStore('started');
    const item = {
      text: 'Fix login',
      status: 'queued',
      order: 0,
      createdAt: 0,
    };

    await app.dispatch(commitEdits([insertRow('queueItems', 'item-1', item)]));

    expect(getAlerts(app, 'reset')).toMatchObject([
      {
        body: 'Your window has reset. 1 idea is waiting in your queue.',
        hasStartAction: true,
      },
    ]);
  });
});

describe('reset plan', () => {
  const AT_ELEVEN = { hour: 11, minute: 0, weekdays: [] };

  test.each([
    ['05:59', '06:00'],
    ['06:00', '2027-01-14 06:00'],
  ])(
    'at %s, a reset at 11:00 gives one reminder at %s',
    async (time, expected) => {
      const app = await launchStore('fresh', { time });

      await app.dispatch(saveResetPlan(AT_ELEVEN));

      expect(getFireTimes(app)).toEqual([parseTime(expected)]);
    },
  );

  test('a reset early on a chosen weekday has its reminder the evening before', async () => {
    const app = await launchStore();

    await app.dispatch(saveResetPlan({ hour: 2, minute: 0, weekdays: [5] }));

    expect(getFireTimes(app)).toEqual([
      parseTime('2027-01-14 21:00'),
      parseTime('2027-01-21 21:00'),
    ]);
  });

  test('the reminder is 5 real hours early across a DST change', async () => {
    const app = await launchStore('fresh', { time: '2027-03-13 12:00' });

    await app.dispatch(saveResetPlan({ hour: 6, minute: 30, weekdays: [] }));

    expect(getFireTimes(app)).toEqual([parseTime('2027-03-14 00:30')]);
  });

  test('no reminder fires while a window runs', async () => {
    const app = await launchStore('fresh', { time: '05:00' });
    await app.dispatch(saveResetPlan(AT_ELEVEN));

    await app.dispatch(startCurrentWindow(null));

    expect(getFireTimes(app, 'plan')).toEqual([]);
  });

  test('removing the plan cancels its reminders', async () => {
    const app = await launchStore('reset-planned');
    expect(getFireTimes(app)).not.toEqual([]);

    await app.dispatch(removeResetPlan());

    expect(getFireTimes(app)).toEqual([]);
  });
});

test('clearing the week removes the model percents of earlier pastes too', async () => {
  const app = await launchStore('fresh', { time: '2027-01-10 12:00' });
  const text = `${STAND_IN_TEXT}\nCurrent week (Opus) · 30% used`;
  await pasteText(app, text);
  await app.advanceClock(3 * DAY_MS);
  await pasteText(app, text);

  await app.dispatch(clearWeek());

  expect(
    selectModelPercents(app.store.getState(), app.services.clock.getNow()),
  ).toEqual([]);
});
