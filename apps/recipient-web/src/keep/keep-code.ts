const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 5 bits a character, so 100 bits in all. */
const KEEP_CODE_LENGTH = 20;

export function generateKeepCode(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(KEEP_CODE_LENGTH));
  return Array.from(bytes, (byte) => CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length)).join('');
}

/** "ABCD-EFGH-JKMN-PQRS-TVWX" */
export function formatKeepCode(keepCode: string): string {
  return keepCode.replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case, spaces and hyphens, and reads O as 0 and I or L as 1, as Crockford base32 specifies. */
export function normalizeKeepCode(input: string): string {
  return input.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export function isKeepCode(keepCode: string): boolean {
  return new RegExp(`^[${CROCKFORD_ALPHABET}]{${KEEP_CODE_LENGTH}}$`).test(keepCode);
}
