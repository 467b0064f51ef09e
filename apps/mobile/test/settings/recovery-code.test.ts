import fc from 'fast-check';
import { formatRecoveryCode, parseRecoveryCode } from '../../src/features/settings/recovery-code';

const OWNER_KEY = '00112233445566778899aabbccddeeff';
const CODE = '008J-4CT4-ANK7-F24S-NAXW-SQFE-ZX80';
const CHARACTERS = CODE.replaceAll('-', '');

test('formats a key as seven groups of four characters', () => {
  expect(formatRecoveryCode(OWNER_KEY)).toBe(CODE);
});

test('parses every formatted key back', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9a-f]{32}$/), (ownerKey) => {
      expect(parseRecoveryCode(formatRecoveryCode(ownerKey))).toEqual({ ownerKey });
    }),
    { seed: 24 },
  );
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and line breaks', ` ${CODE.replaceAll('-', ' \n')} `],
  ['no separators', CHARACTERS],
  ['O for 0', CODE.replaceAll('0', 'O')],
  ['I for 1', CODE.replaceAll('1', 'I')],
  ['l for 1', CODE.replaceAll('1', 'l')],
])('accepts %s', (_variant, input) => {
  expect(parseRecoveryCode(input)).toEqual({ ownerKey: OWNER_KEY });
});

test('rejects a code with a missing character', () => {
  expect(parseRecoveryCode(CODE.slice(1))).toEqual({ error: 'length' });
});

test('rejects every code with one wrong character', () => {
  const mistypedCodes = Array.from(CHARACTERS).flatMap((_, index) =>
    Array.from(
      '0123456789ABCDEFGHJKMNPQRSTVWXYZ',
      (character) => CHARACTERS.slice(0, index) + character + CHARACTERS.slice(index + 1),
    ),
  );

  const acceptedCodes = new Set(mistypedCodes.filter((code) => 'ownerKey' in parseRecoveryCode(code)));

  expect(acceptedCodes).toEqual(new Set([CHARACTERS]));
});
