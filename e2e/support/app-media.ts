import { createDemoPhoto } from '../../apps/server/dev/demos/demo-images';
import { readVoiceFixture } from '../../apps/server/dev/voice-fixture';

export function createPhoto(variant: number, width = 900, height = 900) {
  return createDemoPhoto(variant, width, height);
}

export async function createPhotoUri(variant: number, width?: number, height?: number) {
  return `data:image/jpeg;base64,${(await createPhoto(variant, width, height)).toString('base64')}`;
}

export async function readVoiceNoteUri() {
  return `data:audio/mp4;base64,${(await readVoiceFixture()).toString('base64')}`;
}
