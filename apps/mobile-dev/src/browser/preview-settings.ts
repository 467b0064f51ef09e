import { z } from 'zod';

const PREVIEW_SETTINGS_KEY = 'preview/settings';

const previewSettingsSchema = z.object({
  apiUrl: z.string().optional(),
  clockOffsetMs: z.number().default(0),
});
type PreviewSettings = z.infer<typeof previewSettingsSchema>;

/** The end-to-end tests write these settings to localStorage. */
export function readPreviewSettings(): PreviewSettings {
  return previewSettingsSchema.parse(JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}'));
}
