import {
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';

const getRadio = (page, name) => page.getByRole('radio', { name });
const getPaywall = page => page.getByRole('dialog', { name: 'Batnap Pro' });

async function buyWithOutcome(page, purchaseOutcome) {
  await openScenario(page, 'fresh');
  await page.evaluate(
    value =>
      window.preview.services.billing.state.update({ purchaseOutcome: value }),
    purchaseOutcome,
  );
  await openTab(page, 'Analytics');
  await tapButton(page, 'Buy for $9.99');
}

test('check 7: a free user who taps a Pro face gets the paywall', async ({
  page,
}) => {
  await openScenario(page, 'fresh');
  await tapButton(page, 'Faces');

  await getRadio(page, 'Luna, needs Pro').click();

  await expect(getPaywall(page)).toContainText(
    'One purchase, no subscription, shared with your family.',
  );
});

test('check 11: deleting an account removes its windows and keeps the other account', async ({
  page,
}) => {
  await openScenario(page, 'pro-two-accounts');
  await tapButton(page, /^Switch account/);
  await getRadio(page, /^Work/).click();
  await expect(page.getByRole('timer')).toHaveText(['0:48:00']);
  await tapButton(page, /^Switch account/);
  await tapButton(page, 'Manage accounts');
  await tapButton(page, 'Work');

  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Close');

  await expect(page.getByRole('heading', { name: 'Batnap' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(['2:34:00']);
});

test('buying from a locked face selects it', async ({ page }) => {
  await openScenario(page, 'fresh');
  await tapButton(page, 'Faces');
  await getRadio(page, 'Zar, needs Pro').click();

  await tapButton(page, 'Buy for $9.99');

  await expect(getRadio(page, 'Zar')).toBeChecked();
});

test('a failed purchase shows the store’s message inline', async ({ page }) => {
  await buyWithOutcome(page, 'error');

  await expect(getPaywall(page).getByRole('alert')).toContainText(
    'Your payment method was declined.',
  );
});

test('a cancelled purchase shows no error', async ({ page }) => {
  await buyWithOutcome(page, 'cancelled');

  await expect(getButton(page, 'Buy for $9.99')).toBeEnabled();
  await expect(getPaywall(page).getByRole('alert')).toHaveCount(0);
});

test('an approved purchase continues to the tab that was tapped', async ({
  page,
}) => {
  await buyWithOutcome(page, 'pending');
  await expect(getPaywall(page)).toContainText('Waiting for approval');

  await page.evaluate(() => window.preview.services.billing.setOwned(true));

  await expect(
    page.getByRole('tab', { name: 'Analytics', selected: true }),
  ).toBeVisible();
});

test('a second account brings the switcher to Home', async ({ page }) => {
  await openScenario(page, 'pro');
  await openTab(page, 'Settings');
  await tapButton(page, 'Accounts, 1');
  await tapButton(page, 'Add account');
  await page.getByRole('textbox', { name: 'Name' }).fill('Work');
  await tapButton(page, 'Save');
  await tapButton(page, 'Close');
  await openTab(page, 'Home');

  await tapButton(page, 'Switch account, Personal selected');

  await expect(getRadio(page, /^Work/)).toContainText('Ready now');
});

test('a double tap on Delete account deletes nothing', async ({ page }) => {
  await openScenario(page, 'pro-two-accounts');
  await openTab(page, 'Settings');
  await tapButton(page, 'Accounts, 2');
  await tapButton(page, 'Work');

  await getButton(page, 'Delete account').dblclick({ delay: 150 });

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Work');
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a poke makes Luna shed stars', async ({ page }) => {
    await openScenario(page, 'pro-three-accounts');
    const stars = page.getByTestId('bat-outerParticles');
    await expect(stars).toHaveCSS('opacity', '0');

    await getButton(page, 'Bat, Asleep').tap();

    await expect
      .poll(
        () => stars.evaluate(element => getComputedStyle(element).opacity),
        { intervals: [50] },
      )
      .not.toBe('0');
  });
});
