import { createHash } from 'node:crypto';

/** Unsalted SHA-256, so only for random secrets: owner keys, share tokens and keep codes. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
