import { DEVICES } from '../scripts/browser/devices';
import { loadShots } from '../scripts/screenshots/loadShots';
import { openShot } from '../scripts/screenshots/openShot';
import { SECOND_MS } from '../src/domain/time/durations';
import { findAccessibilityProblems } from './support/findAccessibilityProblems';
import {
  advanceClock,
  expect,
  openScenario,
  openTab,
  test,
} from './support/test';

const SHOTS = { home: { scenario: 'pro-three-accounts' }, ...loadShots() };

/** Every tab and sheet, in the state that shows the most controls. */
const SHOT_NAMES = [
  'home',
  'window-start-sheet',
  'window-started-toast',
  'window-refusal',
  'window-edit-sheet',
  'week-paste-preview',
  'week-plan-sheet',
  'queue-tab-long-text',
  'queue-form-add',
  'queue-preview',
  'queue-sent',
  'focus-setup-denied',
  'focus-running',
  'focus-settings',
  'focus-stats',
  'focus-link',
  'analytics-eight-models',
  'analytics-prices',
  'analytics-price-discard',
  'pro-settings-owned',
  'pro-paywall',
  'pro-faces-locked',
  'pro-switcher',
  'pro-account-delete',
  'mac-sheet',
];

// Targets are smallest with normal text, and overflow is likeliest with large text.
for (const deviceName of ['small', 'large-text']) {
  for (const shotName of SHOT_NAMES) {
    test(`${shotName} is accessible on ${deviceName}`, async ({ page }) => {
      await openShot(page, SHOTS[shotName], DEVICES[deviceName]);

      expect(await findAccessibilityProblems(page)).toEqual([]);
    });
  }
}

for (const [tabName, scenario] of [
  ['Home', 'active'],
  ['Focus', 'focus-running'],
]) {
  test(`the spoken countdown on ${tabName} does not change each second`, async ({
    page,
  }) => {
    await openScenario(page, scenario);
    await openTab(page, tabName);
    await advanceClock(page, SECOND_MS);
    const timer = page.getByRole('timer').first();
    const text = await timer.textContent();
    const label = await timer.getAttribute('aria-label');

    await advanceClock(page, 5 * SECOND_MS);

    await expect(timer).not.toHaveText(text);
    await expect(timer).toHaveAccessibleName(label);
  });
}

test('with Reduce Motion, Home stands still', async ({ page }) => {
  await openShot(page, { scenario: 'active' }, DEVICES.phone);
  const screenshot = await page.screenshot();

  await page.evaluate(() => window.preview.services.tiltSensor.emit(0.3));
  await page.waitForTimeout(500);

  expect((await page.screenshot()).equals(screenshot)).toBe(true);
});
