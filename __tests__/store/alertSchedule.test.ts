import { saveResetPlan } from '../../src/store/usageWindow/weekThunks';
import { startFocusChain } from '../../src/store/focus/focusThunks';
import { changeSettings } from '../../src/store/settings/settingsThunks';
import { launchStore } from '../../test/launchStore';

test('with several accounts, an alert names its account', async () => {
  const app = await launchStore('pro-two-accounts');

  expect(app.getPendingAlerts().map(alert => alert.title)).toEqual(
    expect.arrayContaining([
      'Personal · The bat is awake',
      'Work · The bat is awake',
    ]),
  );
});

describe('with more alerts than can be pending', () => {
  async function launchWithManyAlerts() {
    const app = await launchStore('pro-two-accounts');
    const limitAlertIds = app.getPendingAlerts().map(alert => alert.id);
    await app.dispatch(
      changeSettings({ focusMin: 1, shortBreakMin: 1, longBreakMin: 1 }),
    );
    await app.dispatch(startFocusChain());
    await app.dispatch(
      saveResetPlan({ hour: 11, minute: 0, weekdays: [0, 1, 2, 3, 4, 5, 6] }),
    );
    const pendingIds = app.getPendingAlerts().map(alert => alert.id);
    return { limitAlertIds, pendingIds };
  }

  test('60 are pending', async () => {
    const { pendingIds } = await launchWithManyAlerts();

    expect(pendingIds).toHaveLength(60);
  });

  test('every limit alert is among them', async () => {
    const { limitAlertIds, pendingIds } = await launchWithManyAlerts();

    expect(limitAlertIds).toHaveLength(6);
    expect(pendingIds).toEqual(expect.arrayContaining(limitAlertIds));
  });
});
