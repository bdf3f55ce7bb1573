import { SECOND_MS } from '../src/domain/time/durations';
import { MIXED_KICKOFF_TEXT, UNUSUAL_TEXTS } from '../test/queue';
import {
  advanceClock,
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';

async function openQueue(page, scenario) {
  await openScenario(page, scenario);
  await openTab(page, 'Queue');
}

function readClipboard(page) {
  return page.evaluate(() => window.preview.services.clipboard.readText());
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name });
}

test('check 6: composing copies the grouped text and the items show as sent', async ({
  page,
}) => {
  await openQueue(page, 'queue-mixed');
  await expect(getButton(page, 'Compose')).toBeDisabled();

  await tapButton(page, 'Select all');
  await tapButton(page, 'Compose 3 ideas');
  await expect(page.getByRole('dialog')).toContainText(MIXED_KICKOFF_TEXT);
  expect(await readClipboard(page)).toBe(MIXED_KICKOFF_TEXT);

  await tapButton(page, 'Close');
  await expect(
    page.getByText('Nothing queued — jot ideas while you wait.'),
  ).toBeVisible();
  await tapButton(page, 'Sent');
  await expect(getButton(page, 'Requeue')).toHaveCount(3);
});

test('check 10: offline, adding an idea and starting a window both succeed', async ({
  page,
  context,
}) => {
  await openQueue(page, 'fresh');
  await page.evaluate(() =>
    window.preview.services.network.update({ isOffline: true }),
  );
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);

  await tapButton(page, 'Add idea');
  await getField(page, 'Idea').fill('Fix login');
  await tapButton(page, 'Save');
  await expect(getCheckbox(page, 'Fix login')).toBeVisible();

  await openTab(page, 'Home');
  await tapButton(page, 'Start');
  await tapButton(page, 'Start window');
  await expect(page.getByRole('timer')).toHaveText('5:00:00');
});

test('two taps lead from the reset alert to a window with the kickoff copied', async ({
  page,
}) => {
  await openQueue(page, 'queue-before-reset');
  await advanceClock(page, 10 * SECOND_MS);
  await expect(page.getByTestId('notification')).toContainText('3 ideas');

  await page.getByTestId('notification').click();
  await tapButton(page, 'Copy kickoff and start');

  await expect(page.getByRole('timer')).toHaveText('5:00:00');
  expect(await readClipboard(page)).toBe(MIXED_KICKOFF_TEXT);
});

test('a group header ticks its items', async ({ page }) => {
  await openQueue(page, 'queue-mixed');

  await getCheckbox(page, 'A, ~/a · main, 2 unchecked').click();

  await expect(getButton(page, 'Compose 2 ideas')).toBeEnabled();
  await expect(getCheckbox(page, 'Read docs')).not.toBeChecked();
});

test('a suggestion fills in the project, and "Save and add another" keeps it', async ({
  page,
}) => {
  await openQueue(page, 'queue-mixed');
  await tapButton(page, 'Add idea');
  await getField(page, 'Idea').fill('Third');

  await tapButton(page, 'A');
  await tapButton(page, 'Save and add another');
  await expect(getField(page, 'Idea')).toBeFocused();
  await page.keyboard.type('Fourth');
  await tapButton(page, 'Save');

  await expect(getCheckbox(page, 'A, ~/a · main, 4 unchecked')).toBeVisible();
  await expect(getCheckbox(page, /^Fourth$/)).toBeVisible();
});

test('text past the limit is refused and kept', async ({ page }) => {
  await openQueue(page, 'fresh');
  await tapButton(page, 'Add idea');

  await getField(page, 'Idea').fill('a'.repeat(2001));
  await tapButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('2,000 characters');
  await expect(page.getByText('2,001 / 2,000')).toBeVisible();
  await expect(getField(page, 'Idea')).toHaveValue('a'.repeat(2001));
});

test('a draft survives a tap on the backdrop', async ({ page }) => {
  await openQueue(page, 'fresh');
  await tapButton(page, 'Add idea');
  await getField(page, 'Idea').fill('Half an idea');
  await expect(getButton(page, 'Save')).toBeInViewport();

  await page.mouse.click(200, 120);
  await tapButton(page, 'Add idea');

  await expect(getField(page, 'Idea')).toHaveValue('Half an idea');
  await expect(getButton(page, 'Discard draft')).toBeVisible();
});

test('an edit shows in the list', async ({ page }) => {
  await openQueue(page, 'queue-mixed');

  await tapButton(page, 'Read docs');
  await getField(page, 'Idea').fill('Read the changelog');
  await tapButton(page, 'Save');

  await expect(getCheckbox(page, 'Read the changelog')).toBeVisible();
});

test('unusual text is stored, shown and composed unchanged', async ({
  page,
}) => {
  await openQueue(page, 'fresh');
  await tapButton(page, 'Add idea');
  for (const text of UNUSUAL_TEXTS) {
    await getField(page, 'Idea').fill(text);
    await tapButton(page, 'Save and add another');
  }
  await page.reload();
  await openTab(page, 'Queue');

  for (const text of UNUSUAL_TEXTS) {
    expect(await getButton(page, text).textContent()).toBe(text);
  }
  await tapButton(page, 'Select all');
  await tapButton(page, 'Compose 4 ideas');
  const kickoffText = await readClipboard(page);
  for (const text of UNUSUAL_TEXTS) {
    expect(kickoffText).toContain(text.replace('\n', '\n   '));
  }
});

test.describe('the Sent list', () => {
  test.beforeEach(async ({ page }) => {
    await openQueue(page, 'queue-projects');
    await tapButton(page, 'Sent');
  });

  test('copies an idea again', async ({ page }) => {
    await getButton(page, 'Copy again').last().click();

    expect(await readClipboard(page)).toContain(
      'General\n1. Draft the release notes',
    );
  });

  test('requeues an idea', async ({ page }) => {
    await getButton(page, 'Requeue').last().click();
    await tapButton(page, 'Close');

    await expect(getCheckbox(page, 'Draft the release notes')).toBeVisible();
  });

  test('deletes an idea, with Undo', async ({ page }) => {
    await getButton(page, 'Delete').last().click();
    await expect(page.getByText('Draft the release notes')).toBeHidden();

    await tapButton(page, 'Undo');
    await expect(page.getByText('Draft the release notes')).toBeVisible();
  });
});
