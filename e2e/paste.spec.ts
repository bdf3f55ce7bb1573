import { HOUR_MS } from '../src/domain/time/durations';
import { PARSE_ERROR, STAND_IN_TEXT } from '../test/usageTexts';
import {
  advanceClock,
  expect,
  getButton,
  openScenario,
  tapButton,
  test,
} from './support/test';

async function pasteText(page, text, options = {}) {
  await openScenario(page, 'fresh', options);
  await tapButton(page, 'Paste usage');
  await page.getByLabel('Usage text').fill(text);
}

async function saveSheet(page, label = 'Save') {
  await tapButton(page, label);
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
}

for (const [time, saveLabel] of [
  ['12:41', 'Save'],
  ['22:00', 'Save anyway'],
]) {
  test(`check 3: at ${time}, the stand-in text sets the window and the week`, async ({
    page,
  }) => {
    await pasteText(page, STAND_IN_TEXT, {
      now: `2027-01-13T${time}:00-05:00`,
    });

    await saveSheet(page, saveLabel);

    await expect(page.getByLabel(/^This window, 42% used/)).toBeVisible();
    await expect(page.getByText('resets at 3:15 PM')).toBeVisible();
    await expect(
      page.getByLabel(/^This week, 18% used, Resets Mon 9:00\sAM/),
    ).toBeVisible();
  });
}

test('check 4: pasting "hello" shows the parse error and cannot be saved', async ({
  page,
}) => {
  await pasteText(page, 'hello');

  await expect(page.getByText(PARSE_ERROR)).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('unreadable text leads to entering the numbers by hand', async ({
  page,
}) => {
  await pasteText(page, 'hello');
  await tapButton(page, 'Enter the numbers by hand');

  await tapButton(page, 'Set time');
  await page.getByLabel('Resets at', { exact: true }).fill('14:41');
  await tapButton(page, 'Set day and time');
  await page
    .getByLabel('Week resets', { exact: true })
    .fill('2027-01-18T09:00');
  await page.getByLabel('Weekly percent used').fill('18');
  await saveSheet(page);

  await expect(page.getByRole('timer')).toHaveText('2:00:00');
  await expect(
    page.getByLabel(/^This week, 18% used, Resets Mon 9:00\sAM/),
  ).toBeVisible();
});

test('a planned reset sends its reminder 5 hours earlier', async ({ page }) => {
  await openScenario(page, 'fresh', { now: '2027-01-13T05:00:00-05:00' });
  await tapButton(page, 'Plan a reset');
  await page.getByLabel('Reset time').fill('11:00');
  await saveSheet(page, 'Set reminder');

  await advanceClock(page, HOUR_MS);

  await expect(page.getByTestId('notification')).toContainText(
    'your window resets at 11:00 AM',
  );
});

test('a tap outside the sheet asks before it discards pasted text', async ({
  page,
}) => {
  await pasteText(page, STAND_IN_TEXT);
  await getButton(page, 'Save').click({ trial: true });

  await page.mouse.click(200, 40);
  await tapButton(page, 'Keep editing');

  await expect(page.getByLabel('Usage text')).toHaveValue(STAND_IN_TEXT);
});
