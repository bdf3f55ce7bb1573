import NativeBilling from '../../src/platform/specs/NativeBilling';
import { systemBilling } from '../../src/platform/systemBilling';

jest.mock('../../src/platform/specs/NativeBilling', () => ({
  buy: jest.fn(),
  syncTransactions: jest.fn(),
  isOwned: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each(['owned', 'pending', 'cancelled'])(
  'buy passes on the status %s',
  async status => {
    NativeBilling.buy.mockResolvedValue(status);

    expect(await systemBilling.buy()).toEqual({ status });
  },
);

test('buy turns a rejection into an error result', async () => {
  NativeBilling.buy.mockRejectedValue(new Error('Not allowed.'));

  expect(await systemBilling.buy()).toEqual({
    status: 'error',
    message: 'Not allowed.',
  });
});

test.each([
  [true, 'owned'],
  [false, 'notOwned'],
])('restore with ownership %s is %s', async (isOwned, status) => {
  NativeBilling.syncTransactions.mockResolvedValue('synced');
  NativeBilling.isOwned.mockResolvedValue(isOwned);

  expect(await systemBilling.restore()).toEqual({ status });
});

test('a cancelled sign-in cancels the restore', async () => {
  NativeBilling.syncTransactions.mockResolvedValue('cancelled');

  expect(await systemBilling.restore()).toEqual({ status: 'cancelled' });
});

test('reading the entitlements never asks for credentials', async () => {
  NativeBilling.isOwned.mockResolvedValue(true);

  expect(await systemBilling.getEntitlements()).toEqual({ isPro: true });
  expect(NativeBilling.syncTransactions).not.toHaveBeenCalled();
});
