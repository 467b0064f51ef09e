import { doorIndexSchema, idSchema } from '@advent/domain/schemas/fields';
import { z } from 'zod';

const doorIndexParamSchema = z.coerce.number().pipe(doorIndexSchema);

export const calendarParamsSchema = z.object({ calendarId: idSchema });
export const calendarDoorParamsSchema = calendarParamsSchema.extend({ doorIndex: doorIndexParamSchema });
export const calendarMediaParamsSchema = calendarParamsSchema.extend({ mediaId: idSchema });

// Any string is accepted, so that a mistyped link is "not found" instead of "invalid".
export const sharedParamsSchema = z.object({ shareToken: z.string() });
export const sharedDoorParamsSchema = sharedParamsSchema.extend({ doorIndex: doorIndexParamSchema });
export const sharedMediaParamsSchema = sharedParamsSchema.extend({ mediaId: idSchema });

export const mediaQuerySchema = z.object({ size: z.enum(['thumbnail', 'medium']).optional() });
