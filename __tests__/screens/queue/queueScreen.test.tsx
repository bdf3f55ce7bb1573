import { recordRenders } from '../../../test/recordRenders';
import { fireEvent, screen } from '@testing-library/react-native';
import { selectQueuedItems } from '../../../src/store/queue/queueSelectors';
import { pressControl, renderApp, runAndFlush } from '../../../test/renderApp';

/** The shared components that a checkbox, a header or a button is made of. */
const PRIMITIVE_PATTERN =
  /^(AppText|Button|Icon|Pressable|SpringPressable|Text|View|Animated|Pressability)/;

async function renderQueue(scenario) {
  const app = await renderApp(scenario);
  await pressControl('Queue', 'tab');
  return app;
}

function runAccessibilityAction(name, actionName) {
  return runAndFlush(() =>
    fireEvent(screen.getByRole('checkbox', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

function getTexts(app) {
  return selectQueuedItems(app.store.getState()).map(item => item.text);
}

test('with 2,000 items only the first rows are mounted', async () => {
  await renderQueue('queue-2000');

  expect(screen.getAllByText(/^Idea \d+$/).length).toBeLessThan(50);
});

test('with 2,000 items a tick renders its checkbox, its group header and the Compose button', async () => {
  await renderQueue('queue-2000');

  const componentNames = await recordRenders(() =>
    pressControl('Idea 1', 'checkbox'),
  );

  expect(
    componentNames.filter(name => name && !PRIMITIVE_PATTERN.test(name)),
  ).toEqual([
    'QueueGroupHeader',
    'QueueCheckbox',
    'SelectionIcon',
    'ComposeButton',
  ]);
});

test('a row moves down by an accessibility action', async () => {
  const app = await renderQueue('queue-mixed');

  await runAccessibilityAction('Fix login', 'moveDown');

  expect(getTexts(app)).toEqual(['Read docs', 'Add tests', 'Fix login']);
});

test('a row is deleted by an accessibility action', async () => {
  const app = await renderQueue('queue-mixed');

  await runAccessibilityAction('Fix login', 'delete');

  expect(getTexts(app)).toEqual(['Read docs', 'Add tests']);
});

test('the first row of a group offers no move up', async () => {
  await renderQueue('queue-mixed');

  const { accessibilityActions } = screen.getByRole('checkbox', {
    name: 'Fix login',
  }).props;

  expect(accessibilityActions.map(action => action.label)).toEqual([
    'Move down',
    'Delete',
  ]);
});
