import fc from 'fast-check';
import { buildAccount } from '../../../dev/scenarios/rowBuilders';
import {
  getAccountNameError,
  normalizeAccountName,
} from '../../../src/domain/accounts/accountName';

const ACCOUNTS = [buildAccount({ id: 'cafe', name: 'Café' })];

test.each([
  ['', 'empty'],
  [' \u00a0\u200b\n', 'empty'],
  ['x'.repeat(30), null],
  ['x'.repeat(31), 'tooLong'],
  ['🦇'.repeat(30), null],
  [' CAFE\u0301 ', 'duplicate'],
])('the name %j has the error %s', (text, expectedError) => {
  expect(getAccountNameError(text, ACCOUNTS, null)).toBe(expectedError);
});

test('an account can change the case of its own name', () => {
  expect(getAccountNameError('CAFÉ', ACCOUNTS, 'cafe')).toBeNull();
});

test('pasted text gives the same name as typed text', () => {
  expect(normalizeAccountName('\ufeffSide\u00a0\n project\u200e ')).toBe(
    'Side project',
  );
});

test('an emoji sequence stays joined', () => {
  expect(normalizeAccountName('👩‍💻')).toBe('👩‍💻');
});

test('a stored name is unchanged by saving it again', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const name = normalizeAccountName(text);
      expect(normalizeAccountName(name)).toBe(name);
    }),
    { seed: 5 },
  );
});
