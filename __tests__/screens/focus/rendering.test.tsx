import { recordRenders } from '../../../test/recordRenders';
import { SECOND_MS } from '../../../src/domain/time/durations';
import { pressControl, renderApp } from '../../../test/renderApp';

test('a second of a running chain renders the countdown and not the screen', async () => {
  const app = await renderApp('focus-running');
  await pressControl(/^Focus/, 'tab');

  const componentNames = await recordRenders(() => app.advanceClock(SECOND_MS));

  expect(componentNames).toContain('PhaseCountdown');
  expect(componentNames).not.toContain('RunningChain');
});
