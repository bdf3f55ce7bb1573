import { MINUTE_MS } from '../src/domain/time/durations';
import {
  advanceClock,
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';

async function openFocus(page, scenario) {
  await openScenario(page, scenario);
  await openTab(page, 'Focus');
}

test('check 7: Focus opens the paywall for a free user', async ({ page }) => {
  await openFocus(page, 'started');

  await expect(page.getByRole('dialog', { name: /Pro/ })).toBeVisible();
});

test('check 8: four focuses fit in the 2 hours left', async ({ page }) => {
  await openFocus(page, 'pro-two-hours-left');

  await expect(page.getByText('4 focuses fit before reset')).toBeVisible();
});

test('check 9: the chain stops at the reset', async ({ page }) => {
  await openFocus(page, 'pro-two-hours-left');
  await tapButton(page, 'Start chain');

  await advanceClock(page, 120 * MINUTE_MS);

  await expect(page.getByText('4 focuses done')).toBeVisible();
  await expect(page.getByText('Your window reset at 2:41 PM.')).toBeVisible();
});

test('the countdown stands still during a pause', async ({ page }) => {
  await openFocus(page, 'focus-running');

  await tapButton(page, 'Pause');
  await advanceClock(page, 7 * MINUTE_MS);
  await tapButton(page, 'Resume');

  await expect(page.getByRole('timer')).toHaveText('15:30');
  await expect(page.getByText('Break at 1:03 PM')).toBeVisible();
});

test('Undo brings back a stopped chain', async ({ page }) => {
  await openFocus(page, 'focus-running');

  await tapButton(page, 'Stop');
  await tapButton(page, 'Undo');

  await expect(page.getByRole('timer')).toHaveText('15:30');
});

test('after a reload Home shows the chain and opens it', async ({ page }) => {
  await openFocus(page, 'pro-two-hours-left');
  await tapButton(page, 'Start chain');
  await advanceClock(page, 70 * MINUTE_MS);

  await page.reload();
  await tapButton(page, /^Focus 3 of 4/);

  await expect(page.getByRole('timer')).toHaveText('15:00');
});

test('saved lengths change the fit', async ({ page }) => {
  await openFocus(page, 'pro-two-hours-left');

  await tapButton(page, 'Focus settings');
  await page.getByLabel('Focus (minutes)').fill('35');
  await tapButton(page, 'Save');

  await expect(page.getByText('3 focuses fit before reset')).toBeVisible();
});

test('a length out of range is refused with its limits', async ({ page }) => {
  await openFocus(page, 'pro-two-hours-left');

  await tapButton(page, 'Focus settings');
  await page.getByLabel('Focus (minutes)').fill('200');
  await tapButton(page, 'Save');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Use a whole number, 1 to 180.',
  );
});

test('the linked idea stays with the chain', async ({ page }) => {
  await openFocus(page, 'focus-calendar');

  await tapButton(page, 'Link an idea from the queue');
  await page.getByRole('radio', { name: 'Split the cart reducer' }).click();
  await tapButton(page, 'Start chain');

  await expect(getButton(page, 'Split the cart reducer')).toBeVisible();
});

test('an event leaves room for two focuses', async ({ page }) => {
  await openFocus(page, 'focus-calendar');

  await expect(page.getByText('2 focuses fit before reset')).toBeVisible();
});

test('denied calendar access gives unfitted focuses and a note', async ({
  page,
}) => {
  await openFocus(page, 'focus-calendar-denied');

  await expect(page.getByText('4 focuses fit before reset')).toBeVisible();
  await expect(page.getByText(/^Calendar access is off/)).toBeVisible();
});

test('a finished focus appears in the stats', async ({ page }) => {
  await openFocus(page, 'pro-two-hours-left');
  await tapButton(page, 'Start chain');
  await advanceClock(page, 25 * MINUTE_MS);
  await page.getByTestId('notification').click();

  await tapButton(page, 'Focus stats');

  await expect(page.getByLabel('Current streak, 1 day')).toBeVisible();
});

test('the control panel loads the playing loop', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 950 });

  await page.goto('/?scenario=focus-running');

  await expect(page.locator('audio')).toHaveJSProperty('duration', 22);
});
