import { MINUTE_MS } from '../../../src/domain/time/durations';
import {
  allowCalendarAccess,
  refreshBusyBlocks,
  turnCalendarOn,
} from '../../../src/store/focus/calendarThunks';
import { selectChain } from '../../../src/store/focus/focusSelectors';
import { changeDeviceSettings } from '../../../src/store/settings/settingsThunks';
import { launchChain } from '../../../test/focus';
import { launchStore } from '../../../test/launchStore';
import { parseTime } from '../../../test/time';

const MEETING = { start: parseTime('10:40'), end: parseTime('11:10') };

const getReading = app => app.store.getState().focus.calendar;

test('a free user gets the paywall and no system prompt', async () => {
  const app = await launchStore('started');

  await app.dispatch(turnCalendarOn());

  expect(app.store.getState().ui.sheet.request.name).toBe('paywall');
  expect(app.services.calendar.state.get().permission).toBe('undetermined');
});

test('declining the prompt gives no busy blocks and the denied note', async () => {
  const app = await launchChain();
  app.services.calendar.state.update({
    promptAnswer: 'denied',
    busyBlocks: [MEETING],
  });

  await app.dispatch(turnCalendarOn());

  expect(getReading(app)).toEqual({ busyBlocks: [], error: 'denied' });
});

test('Allow opens the system settings once access is denied', async () => {
  const app = await launchStore('focus-calendar-denied');
  const openSettings = jest.spyOn(app.services, 'openSystemSettings');

  await app.dispatch(allowCalendarAccess());

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('an event added during a chain holds the next focus', async () => {
  const app = await launchChain();
  await app.dispatch(turnCalendarOn());

  await app.setForeground(false);
  app.services.calendar.state.update({ busyBlocks: [MEETING] });
  await app.setForeground(true);
  await app.advanceClock(30 * MINUTE_MS);

  expect(selectChain(app.store.getState()).currentPhase).toMatchObject({
    kind: 'wait',
    end: MEETING.end,
  });
});

test('turning the setting off removes the busy blocks', async () => {
  const app = await launchStore('focus-calendar');

  await app.dispatch(changeDeviceSettings({ calendarOn: false }));

  expect(getReading(app).busyBlocks).toEqual([]);
});

test('a failed read keeps the last busy blocks and shows a note', async () => {
  const app = await launchStore('focus-calendar', { time: '10:00' });
  jest.spyOn(app.services.logger, 'logError').mockImplementation(() => {});
  app.services.calendar.state.update({ isFailing: true });

  await app.dispatch(refreshBusyBlocks());

  expect(getReading(app)).toEqual({ busyBlocks: [MEETING], error: 'failed' });
});
