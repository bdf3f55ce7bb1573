import { getLiveRows } from '../../src/domain/tables/tables';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { undoToastEdits } from '../../src/store/tables/tableThunks';
import {
  selectLatestWindow,
  selectWindowState,
} from '../../src/store/usageWindow/windowSelectors';
import {
  discardWindow,
  editCurrentWindow,
  startCurrentWindow,
} from '../../src/store/usageWindow/windowThunks';
import { launchStore, restartStore } from '../../test/launchStore';
import { parseTime } from '../../test/time';

const getState = app =>
  selectWindowState(app.store.getState(), app.services.clock.getNow());

test('two fast taps make one window and no refusal', async () => {
  const app = await launchStore();

  await Promise.all([
    app.dispatch(startCurrentWindow(null)),
    app.dispatch(startCurrentWindow(null)),
  ]);

  expect(getLiveRows(app.store.getState().tables.usageWindows)).toHaveLength(1);
  expect(app.store.getState().ui.sheet).toBeNull();
});

test('a window survives a restart', async () => {
  const app = await launchStore('fresh', { time: '09:00' });
  await app.dispatch(startCurrentWindow(null));

  const restartedApp = await restartStore(app.host);

  expect(selectLatestWindow(restartedApp.store.getState()).end).toBe(
    parseTime('14:00'),
  );
});

test('an app that is open at zero shows the reset', async () => {
  const app = await launchStore('nearing');

  await app.advanceClock(12 * MINUTE_MS);

  expect(getState(app)).toBe('reset');
});

test('returning to the foreground after the end gives idle', async () => {
  const app = await launchStore('nearing');
  await app.setForeground(false);
  await app.advanceClock(12 * MINUTE_MS);

  await app.setForeground(true);

  expect(getState(app)).toBe('idle');
});

test('Undo restores a discarded window', async () => {
  const app = await launchStore('started');
  await app.dispatch(discardWindow('window-1'));

  await app.dispatch(undoToastEdits());

  expect(getState(app)).toBe('active');
});

test('Undo restores the end of an edited window', async () => {
  const app = await launchStore('started', { time: '10:00' });
  await app.dispatch(editCurrentWindow({ end: parseTime('13:00') }));

  await app.dispatch(undoToastEdits());

  expect(selectLatestWindow(app.store.getState()).end).toBe(parseTime('14:00'));
});

test('Start is refused with its sheet after the clock was set back', async () => {
  const app = await launchStore('fresh', { time: '12:00' });
  await app.dispatch(startCurrentWindow(null));
  app.services.clock.freezeAt(parseTime('11:00'));

  await app.dispatch(startCurrentWindow(null));

  expect(app.store.getState().ui.sheet?.request.name).toBe('startRefusal');
});
