import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../api-error';
import type { AppContext } from '../app-context';
import { formatInstant } from '../clock';

type SigningContext = Pick<AppContext, 'signingSecret' | 'clock'>;

/** `purpose` is part of the signature, so a token is valid for one type only. */
export interface TokenType<Payload> {
  purpose: string;
  payloadSchema: z.ZodType<Payload>;
}

const tokenBodySchema = z.tuple([z.number(), z.unknown()]);

export function signMessage(signingSecret: string, message: string): string {
  return createHmac('sha256', signingSecret).update(message).digest('base64url');
}

export function isSignatureValid(signingSecret: string, message: string, signature: string): boolean {
  const expected = Buffer.from(signMessage(signingSecret, message));
  const received = Buffer.from(signature);
  return expected.length === received.length && timingSafeEqual(expected, received);
}

/** Returns a URL-safe token. Its payload is signed, not encrypted. */
export function signToken<Payload>(
  { signingSecret }: SigningContext,
  type: TokenType<Payload>,
  payload: Payload,
  expiresAt: number,
): string {
  const body = Buffer.from(JSON.stringify([expiresAt, payload])).toString('base64url');
  return `${body}.${signMessage(signingSecret, `${type.purpose}:${body}`)}`;
}

/** Returns undefined if the signature is invalid, and throws `LINK_EXPIRED` after `expiresAt`. */
export function verifyToken<Payload>(
  { signingSecret, clock }: SigningContext,
  type: TokenType<Payload>,
  token: string,
): Payload | undefined {
  const separatorIndex = token.indexOf('.');
  const body = token.slice(0, separatorIndex);
  const signature = token.slice(separatorIndex + 1);
  if (!isSignatureValid(signingSecret, `${type.purpose}:${body}`, signature)) return undefined;

  const [expiresAt, payload] = tokenBodySchema.parse(JSON.parse(Buffer.from(body, 'base64url').toString()));
  if (expiresAt <= clock.getTime()) {
    throw new ApiError('LINK_EXPIRED', `the link expired at ${formatInstant(expiresAt)}`);
  }
  return type.payloadSchema.parse(payload);
}
