import {
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';
import { dragByTouch } from './support/touch';

/** The part of a 375x667 phone that its keyboard leaves free. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 375, height: 407 };

function getModelField(page) {
  return page.getByRole('textbox', { name: 'Model ID' });
}

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'pro');
  await openTab(page, 'Analytics');
  await tapButton(page, 'Model prices');
  await tapButton(page, 'Add a model');
});

test('a tap outside closes an unchanged form', async ({ page }) => {
  await page.touchscreen.tap(200, 10);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the focused field stays above the primary button when the sheet shrinks', async ({
  page,
}) => {
  const field = page.getByRole('textbox').last();
  await field.click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const fieldBox = await field.boundingBox();
    const buttonBox = await getButton(page, 'Save').boundingBox();
    expect(fieldBox.y + fieldBox.height).toBeLessThan(buttonBox.y);
  }).toPass({ timeout: 15_000 });
  await expect(field).toBeInViewport({ ratio: 1 });
});

test.describe('with typed text', () => {
  test.beforeEach(({ page }) => getModelField(page).fill('gpt-7'));

  test('Keep editing returns to the text', async ({ page }) => {
    await tapButton(page, 'Close');
    await tapButton(page, 'Keep editing');

    await expect(getModelField(page)).toHaveValue('gpt-7');
    await expect(getButton(page, 'Save')).toBeVisible();
  });

  test('a tap outside asks, and Discard closes the sheet', async ({ page }) => {
    await page.touchscreen.tap(200, 10);
    await tapButton(page, 'Discard');

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('Back asks, and Discard returns to the list', async ({ page }) => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Discard');

    await expect(getButton(page, 'Add a model')).toBeVisible();
  });

  test('a drag does not close the sheet', async ({ page }) => {
    await getModelField(page).click();
    await dragByTouch(page, page.getByTestId('sheet-handle'), { y: 450 });

    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  });
});
