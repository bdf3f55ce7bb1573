import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../../test/renderApp';
import { PARSE_ERROR, STAND_IN_TEXT } from '../../test/usageTexts';

test.each([
  ['00:30', 'Save anyway'],
  ['10:04', 'Save anyway'],
  ['10:05', 'Save'],
  ['12:41', 'Save'],
  ['15:15', 'Save anyway'],
  ['23:59', 'Save anyway'],
])(
  'check 3: at %s, the stand-in text gives 42 percent until 3:15 PM and 18 percent until Monday',
  async (time, saveLabel) => {
    await renderApp('fresh', { time });
    await pressControl('Paste usage');

    await typeText('Usage text', STAND_IN_TEXT);
    await pressControl(saveLabel);

    expect(
      screen.getByLabelText(/^This window, 42% used.*Pasted/),
    ).toBeOnTheScreen();
    expect(screen.getByText('3:15 PM')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^This week, 18% used, Resets Mon 9:00\sAM ·/),
    ).toBeOnTheScreen();
  },
);

test('check 4: pasting "hello" shows the parse error and saves nothing', async () => {
  const app = await renderApp('fresh');
  const { tables } = app.store.getState();
  await pressControl('Paste usage');

  await typeText('Usage text', 'hello');
  await pressControl('Save');

  expect(screen.getByText(PARSE_ERROR)).toBeOnTheScreen();
  expect(app.store.getState().tables).toBe(tables);
});
