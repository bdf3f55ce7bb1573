import { MINUTE_MS } from '../src/domain/time/durations';
import {
  advanceClock,
  expect,
  getButton,
  openScenario,
  test,
} from './support/test';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function getRotation(page, joint) {
  return page.getByTestId(`bat-${joint}`).evaluate(element => {
    const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
    return Math.round((Math.atan2(b, a) * 180) / Math.PI) + 0;
  });
}

test('the bat hangs plumb when the phone tilts', async ({ page }) => {
  await openScenario(page, 'active');
  await expect(getButton(page, 'Bat, Asleep')).toBeVisible();

  await page.evaluate(() =>
    window.preview.services.tiltSensor.emit(Math.PI / 12),
  );

  await expect
    .poll(() => getRotation(page, 'pendulum'), { intervals: [100] })
    .toBe(-15);
});

test('a poke swings the bat', async ({ page }) => {
  await openScenario(page, 'active');

  await getButton(page, 'Bat, Asleep').tap();

  await expect
    .poll(() => getRotation(page, 'pendulum'), { intervals: [50] })
    .not.toBe(0);
});

test('the bat flips upright at the reset', async ({ page }) => {
  await openScenario(page, 'nearing');
  expect(Math.abs(await getRotation(page, 'figure'))).toBe(180);

  await advanceClock(page, 12 * MINUTE_MS);

  await expect.poll(() => getRotation(page, 'figure')).toBe(0);
});
