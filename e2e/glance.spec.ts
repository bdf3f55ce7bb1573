import { MINUTE_MS } from '../src/domain/time/durations';
import {
  advanceClock,
  DEFAULT_TIME,
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';

function openLink(page, link) {
  return page.evaluate(
    value => window.preview.services.linkSource.open(value),
    link,
  );
}

function setAlarmPermission(page, permission) {
  return page.evaluate(value => {
    const { alarmScheduler, appLifecycle } = window.preview.services;
    alarmScheduler.state.update({ permission: value });
    appLifecycle.setForeground(true);
  }, permission);
}

test('the chip sets an alarm for the reset', async ({ page }) => {
  await openScenario(page, 'active');

  await page.getByRole('checkbox', { name: 'Wake me for this reset' }).click();

  await expect(
    page.getByRole('checkbox', { name: 'Alarm set for 3:15 PM' }),
  ).toBeChecked();
});

test('the chip is hidden on a system without alarms', async ({ page }) => {
  await openScenario(page, 'active');
  const chip = page.getByRole('checkbox', { name: 'Wake me for this reset' });
  await expect(chip).toBeVisible();

  await setAlarmPermission(page, 'unsupported');

  await expect(chip).toBeHidden();
});

test('a denied alarm says so and offers the system settings', async ({
  page,
}) => {
  await openScenario(page, 'alarm-denied');

  await expect(page.getByText('alarms are off for Batnap')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test("the reset alert's Start starts a window from another tab", async ({
  page,
}) => {
  await openScenario(page, 'nearing');
  await openTab(page, 'Settings');
  await advanceClock(page, 12 * MINUTE_MS);

  await tapButton(page, 'Start from the alert');

  await expect(page.getByRole('timer')).toHaveText('5:00:00');
  await expect(getButton(page, 'Undo')).toBeVisible();
});

for (const path of ['paste', 'queue/add']) {
  test(`the ${path} link fills in its sheet`, async ({ page }) => {
    await openScenario(page, 'fresh');

    await openLink(page, `batnap://${path}?text=Q%26A%20%3Cb%3E`);

    await expect(page.getByRole('textbox').first()).toHaveValue('Q&A <b>');
  });
}

test('the control panel shows the published timeline', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto(
    `/?${new URLSearchParams({ scenario: 'started', now: DEFAULT_TIME })}`,
  );

  await expect(
    page.getByRole('region', { name: 'Widget timeline' }).getByRole('listitem'),
  ).toHaveText([
    /Asleep/,
    /4:26\sPM: Stirring/,
    /4:41\sPM: Window reset/,
    /5:11\sPM: No window/,
  ]);
});
