// A recovery code is the 128-bit owner key and a 12-bit checksum, in Crockford base32.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RADIX = 32n;
const CHECKSUM_BITS = 12n;
// Every valid code is a multiple of this prime, so any one wrong character or adjacent swap is detected.
const CHECKSUM_MODULUS = 4093n;
const OWNER_KEY_LENGTH = 32;

export const RECOVERY_CODE_LENGTH = 28;

export type RecoveryCodeError = 'length' | 'checksum';
type ParseResult = { ownerKey: string } | { error: RecoveryCodeError };

/** Returns seven groups of four characters, separated by hyphens. */
export function formatRecoveryCode(ownerKey: string): string {
  const payload = BigInt(`0x${ownerKey}`) << CHECKSUM_BITS;
  const checksum = (CHECKSUM_MODULUS - (payload % CHECKSUM_MODULUS)) % CHECKSUM_MODULUS;
  const digits = (payload + checksum).toString(32).padStart(RECOVERY_CODE_LENGTH, '0');
  const characters = Array.from(digits, (digit) => ALPHABET[parseInt(digit, 32)]).join('');
  return characters.replace(/(.{4})(?=.)/g, '$1-');
}

/** Ignores case, spaces and punctuation, and reads O as 0, I and L as 1, and U as V. */
export function parseRecoveryCode(input: string): ParseResult {
  const characters = input
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
  if (characters.length !== RECOVERY_CODE_LENGTH) return { error: 'length' };

  const value = Array.from(characters).reduce(
    (total, character) => total * RADIX + BigInt(ALPHABET.indexOf(character)),
    0n,
  );
  if (value % CHECKSUM_MODULUS !== 0n) return { error: 'checksum' };
  return { ownerKey: (value >> CHECKSUM_BITS).toString(16).padStart(OWNER_KEY_LENGTH, '0') };
}
