import { screen } from '@testing-library/react-native';
import { sheetOpened } from '../../src/store/ui/uiSlice';
import { pressControl, renderApp, typeText } from '../../test/renderApp';
import { STAND_IN_TEXT } from '../../test/usageTexts';

async function openPasteSheet(options) {
  const app = await renderApp('fresh', options);
  await pressControl('Paste usage');
  return app;
}

test('the clipboard is read only on a tap', async () => {
  const app = await renderApp('fresh');
  const readText = jest.spyOn(app.services.clipboard, 'readText');

  await pressControl('Paste usage');

  expect(readText).not.toHaveBeenCalled();
});

test.each([
  ['empty', ' ', /no text to paste/],
  ['over-long', 'x'.repeat(100_001), /more than 100,000 characters/],
  ['out-of-range', 'Current session 142% used', /outside 0 to 100/],
])('%s clipboard text has its own message', async (_name, text, expected) => {
  const app = await openPasteSheet();
  await app.services.clipboard.writeText(text);

  await pressControl('Read from clipboard');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('pasted text never reaches the store, storage or a log', async () => {
  const app = await openPasteSheet();
  const setItem = jest.spyOn(app.services.keyValueStore, 'setItem');
  const logError = jest.spyOn(app.services.logger, 'logError');
  await typeText('Usage text', 'SECRET without numbers');
  await app.services.clipboard.writeText(`SECRET\n${STAND_IN_TEXT}\nSECRET`);

  await pressControl('Read from clipboard');
  await pressControl('Save');

  const recorded = JSON.stringify([setItem.mock.calls, app.store.getState()]);
  expect(JSON.stringify(setItem.mock.calls)).toContain('sessionPct');
  expect(recorded).not.toMatch(/SECRET|Current session/);
  expect(logError).not.toHaveBeenCalled();
});

test('"Save weekly only" stores no window from old text', async () => {
  const app = await openPasteSheet({ time: '18:00' });
  await typeText('Usage text', STAND_IN_TEXT);

  await pressControl('Save weekly only');

  expect(screen.getByText('No window running')).toBeOnTheScreen();
  expect(Object.values(app.store.getState().tables.weeklyLimits)).toMatchObject(
    [{ pct: 18 }],
  );
});

test('a percent without a reset asks for the time when no window runs', async () => {
  await openPasteSheet({ time: '12:00' });
  await typeText('Usage text', '5-hour limit\n47%');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await pressControl('Set time');
  await typeText('Resets at', '14:30');
  await pressControl('Save');

  expect(screen.getByText('2:30:00')).toBeOnTheScreen();
});

test('the text parameter prefills the sheet and saves nothing', async () => {
  const app = await renderApp('fresh');

  await app.dispatch(sheetOpened({ name: 'pasteUsage', text: STAND_IN_TEXT }));

  expect(screen.getByLabelText(/^This window, 42% used/)).toBeOnTheScreen();
  expect(app.store.getState().tables.usageWindows).toEqual({});
});
