import { z } from 'zod';
import { MEDIA_KINDS } from '../options';
import { idSchema } from './fields';

export const mediaSchema = z.object({
  id: idSchema,
  kind: z.enum(MEDIA_KINDS),
  /** Path of the full-size file, valid for the viewer that received it. */
  url: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  bytes: z.int(),
  durationSec: z.int().nullable(),
  /** CSS color to show while an image loads. */
  placeholderColor: z.string().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;
