import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { normalizeAnswer } from './normalize-answer';

const SALT_BYTES = 16;
const KEY_BYTES = 32;

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** Returns the salt followed by the scrypt key, in base64. */
export async function hashAnswer(answer: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const key = await deriveKey(normalizeAnswer(answer), salt, KEY_BYTES);
  return Buffer.concat([salt, key]).toString('base64');
}

export async function isAnswerCorrect(answer: string, answerHash: string): Promise<boolean> {
  const storedBytes = Buffer.from(answerHash, 'base64');
  const key = await deriveKey(normalizeAnswer(answer), storedBytes.subarray(0, SALT_BYTES), KEY_BYTES);
  return timingSafeEqual(key, storedBytes.subarray(SALT_BYTES));
}
