import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SECOND_MS } from '../../src/domain/time/durations';
import { toastShown } from '../../src/store/ui/uiSlice';
import { pressControl, renderApp } from '../../test/renderApp';

const MESSAGE = 'Idea deleted';

async function showUndoToast({ hasScreenReader = false } = {}) {
  const app = await renderApp('fresh');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(hasScreenReader);
  await app.dispatch(toastShown({ message: MESSAGE, undoEdits: [] }));
  return app;
}

test('a toast with Undo leaves after 7 seconds', async () => {
  const app = await showUndoToast();

  await app.advanceClock(7 * SECOND_MS);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('with VoiceOver, Undo is still there after 25 seconds', async () => {
  const app = await showUndoToast({ hasScreenReader: true });

  await app.advanceClock(25 * SECOND_MS);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a tap on the message dismisses the toast', async () => {
  await showUndoToast();

  await pressControl(MESSAGE);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
