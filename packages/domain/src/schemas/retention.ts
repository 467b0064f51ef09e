import { z } from 'zod';
import { ownerKeySchema } from './fields';

export const recipientKeepRequestSchema = z.object({ allowed: z.boolean() });

export const keepCodeRequestSchema = z.object({
  keepCode: z
    .string()
    .regex(/^[0-9A-HJKMNP-TV-Za-hjkmnp-tv-z]{20}$/, 'must be 20 characters of Crockford base32')
    .toUpperCase(),
});

export const keptCopyLinkSchema = z.object({ url: z.string() });

export const adoptOwnerRequestSchema = z.object({ recoveredOwnerKey: ownerKeySchema });
