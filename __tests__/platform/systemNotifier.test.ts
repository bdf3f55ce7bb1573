import NativeNotifier from '../../src/platform/specs/NativeNotifier';
import { systemNotifier } from '../../src/platform/systemNotifier';

jest.mock('../../src/platform/specs/NativeNotifier', () => ({
  schedule: jest.fn(),
  cancel: jest.fn(),
  getPendingIds: jest.fn(),
  getAuthorizationStatus: jest.fn(),
}));

test.each([
  [0, 'undetermined'],
  [1, 'denied'],
  [2, 'granted'],
  [3, 'granted'],
])('authorization status %i is %s', async (status, expectedPermission) => {
  NativeNotifier.getAuthorizationStatus.mockResolvedValue(status);

  expect(await systemNotifier.getPermission()).toBe(expectedPermission);
});

test('schedules nothing while permission is denied', async () => {
  NativeNotifier.getAuthorizationStatus.mockResolvedValue(1);

  await systemNotifier.schedule('a:reset', 1000, 'Title', 'Body', {
    isTimeSensitive: true,
  });

  expect(NativeNotifier.schedule).not.toHaveBeenCalled();
});

test('cancelAll cancels only the alerts of the account', async () => {
  NativeNotifier.getPendingIds.mockResolvedValue(['a:reset', 'b:reset']);

  await systemNotifier.cancelAll('a');

  expect(NativeNotifier.cancel).toHaveBeenCalledWith(['a:reset']);
});

test.each([
  ['a:heads-up', {}, 'batnap://home?account=a', null],
  [
    'a:reset',
    { hasStartAction: true },
    'batnap://home?account=a',
    'batnap://start?account=a',
  ],
  ['a:focus:end', { link: 'batnap://focus' }, 'batnap://focus', null],
  ['test', {}, null, null],
])('passes the links of %s', async (id, options, tapLink, startLink) => {
  NativeNotifier.getAuthorizationStatus.mockResolvedValue(2);

  await systemNotifier.schedule(id, 1000, 'Title', 'Body', options);

  expect(NativeNotifier.schedule.mock.lastCall.slice(-2)).toEqual([
    tapLink,
    startLink,
  ]);
});
