import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import PQueue from 'p-queue';
import { normalizeAnswer } from './normalize-answer';

const SALT_BYTES = 16;
const KEY_BYTES = 32;

const computeScrypt = promisify<string, Buffer, number, Buffer>(scrypt);

// scrypt shares libuv's 4 threads with file I/O and compression, which a burst of answers would stall.
const scryptQueue = new PQueue({ concurrency: 2 });

function deriveKey(answer: string, salt: Buffer): Promise<Buffer> {
  return scryptQueue.add(() => computeScrypt(normalizeAnswer(answer), salt, KEY_BYTES));
}

/** Returns the salt followed by the scrypt key, in base64. */
export async function hashAnswer(answer: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const key = await deriveKey(answer, salt);
  return Buffer.concat([salt, key]).toString('base64');
}

export async function isAnswerCorrect(answer: string, answerHash: string): Promise<boolean> {
  const storedBytes = Buffer.from(answerHash, 'base64');
  const key = await deriveKey(answer, storedBytes.subarray(0, SALT_BYTES));
  return timingSafeEqual(key, storedBytes.subarray(SALT_BYTES));
}
