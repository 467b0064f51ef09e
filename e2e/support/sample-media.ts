import type { MediaKind } from '@advent/domain/options';
import {
  createDemoHandwriting,
  createDemoPhoto,
  createDemoPhotoStrip,
} from '../../apps/server/dev/demos/demo-images';
import { readVoiceFixture } from '../../apps/server/dev/voice-fixture';

// Media ids are scoped to a calendar, so every test calendar uses the same ones.
export const MEDIA_IDS = {
  square: 'e2e00000-0000-4000-8000-000000000001',
  landscape: 'e2e00000-0000-4000-8000-000000000002',
  portrait: 'e2e00000-0000-4000-8000-000000000003',
  panorama: 'e2e00000-0000-4000-8000-000000000004',
  strip: 'e2e00000-0000-4000-8000-000000000005',
  handwriting: 'e2e00000-0000-4000-8000-000000000006',
  voice: 'e2e00000-0000-4000-8000-000000000007',
};

const SAMPLES: Record<string, { kind: MediaKind; createBytes: () => Promise<Buffer> }> = {
  [MEDIA_IDS.square]: { kind: 'image', createBytes: () => createDemoPhoto(0, 900, 900) },
  [MEDIA_IDS.landscape]: { kind: 'image', createBytes: () => createDemoPhoto(1, 1200, 900) },
  [MEDIA_IDS.portrait]: { kind: 'image', createBytes: () => createDemoPhoto(2, 720, 1280) },
  [MEDIA_IDS.panorama]: { kind: 'image', createBytes: () => createDemoPhoto(3, 2048, 512) },
  [MEDIA_IDS.strip]: { kind: 'image', createBytes: createDemoPhotoStrip },
  [MEDIA_IDS.handwriting]: { kind: 'drawing', createBytes: createDemoHandwriting },
  [MEDIA_IDS.voice]: { kind: 'audio', createBytes: readVoiceFixture },
};

export async function getSampleMedia(mediaId: string): Promise<{ kind: MediaKind; bytes: Buffer }> {
  const sample = SAMPLES[mediaId];
  if (!sample) throw new Error(`mediaId must be one of MEDIA_IDS, received ${mediaId}`);
  return { kind: sample.kind, bytes: await sample.createBytes() };
}
