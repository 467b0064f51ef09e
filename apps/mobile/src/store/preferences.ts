import { z } from 'zod';

export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  notificationsEnabled: z.boolean().default(true),
  hasRequestedNotifications: z.boolean().default(false),
  hasViewedRecoveryCode: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
