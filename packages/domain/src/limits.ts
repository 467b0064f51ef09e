/** Maximum lengths in Unicode code points. */
export const TEXT_LIMITS = {
  calendarTitle: 60,
  recipientName: 40,
  doorTitle: 80,
  doorText: 1000,
  placeName: 120,
  songUrl: 500,
  reply: 1000,
  secretQuestion: 200,
  secretAnswer: 100,
  reportReason: 1000,
} as const;

export const MAX_DOOR_COUNT = 30;
export const MAX_IMAGE_SIDE_PIXELS = 2048;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_AUDIO_BYTES = 2 * 1024 * 1024;
export const MAX_VOICE_SECONDS = 60;
export const MAX_GATE_ATTEMPTS = 5;
export const GATE_PAUSE_MINUTES = 10;
export const RETENTION_DAYS = 30;
export const REQUEST_TIMEOUT_MS = 8000;
