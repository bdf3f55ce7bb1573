import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { systemKeychain } from '../../src/platform/systemKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test.each([
  [false, null],
  [{ username: 'key', password: 'secret' }, 'secret'],
])('the library result %j reads as %j', async (result, expectedSecret) => {
  getGenericPassword.mockResolvedValue(result);

  expect(await systemKeychain.getSecret('key')).toBe(expectedSecret);
});

test('stores a secret so that a locked phone can read it', async () => {
  await systemKeychain.setSecret('key', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('key', 'secret', {
    service: 'app.batnap.key',
    accessible: 'AccessibleAfterFirstUnlock',
  });
});
