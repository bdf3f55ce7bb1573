import fc from 'fast-check';
import {
  createPairingCode,
  formatPairingCode,
  parsePairingCode,
} from '../../../src/domain/pairing/pairingCode';

test.each([
  'K7QM-20P1',
  'k7qm20p1',
  ' k7qm 2op1\n',
  'K7QM–2OPl',
  'K7QM — 2oPI',
  'Ｋ７ＱＭ－２０Ｐ１',
  'K7\u200bQM\u00a020P|',
])('reads %j as K7QM20P1', text => {
  expect(parsePairingCode(text)).toEqual({ ok: true, code: 'K7QM20P1' });
});

test.each([
  ['', 'wrong_length'],
  ['K7QM-20P', 'wrong_length'],
  ['K7QM-20P11', 'wrong_length'],
  ['K7QM-20P?', 'invalid_character'],
  ['K7QM-20P🦇', 'invalid_character'],
])('refuses %j as %s', (text, error) => {
  expect(parsePairingCode(text)).toEqual({ ok: false, error });
});

test('reads back every code as the Mac shows it', () => {
  fc.assert(
    fc.property(fc.uuid(), id => {
      const code = createPairingCode(id);

      expect(parsePairingCode(formatPairingCode(code).toLowerCase())).toEqual({
        ok: true,
        code,
      });
    }),
    { seed: 1 },
  );
});
