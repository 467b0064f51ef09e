import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { PhotoPicker } from '../../src/services/media';
import type { Services } from '../../src/services/services';
import { createSheetDialogs } from '../../src/services/sheet-dialogs';
import { TestBilling } from './test-billing';
import { TestDateTimePicker, TestWebView } from './test-controls';
import { createTestImageEncoder, createTestMediaFiles, createTestPhoto } from './test-media';
import type { TestNetwork } from './test-network';
import { TestBackgroundTask, TestNotifications } from './test-notifications';
import { createTestPlaceSearch } from './test-place-search';
import { createTestSharing } from './test-sharing';
import { TestSignal } from './test-signal';
import { createTestStorage } from './test-storage';
import { createTestAudioPlayer, createTestVoiceRecorder } from './test-voice';

interface TestServicesOptions {
  apiUrl: string;
  clock: Services['clock'];
  directory: string;
  network: TestNetwork;
  storedItems: Map<string, string>;
}

export function createTestServices({ apiUrl, clock, directory, network, storedItems }: TestServicesOptions) {
  const pickOnePhoto: PhotoPicker['takePhoto'] = async () => ({
    status: 'picked',
    rawUris: [await createTestPhoto(directory)],
  });
  return {
    apiUrl,
    fetch: network.fetch,
    clock,
    createId: (): string => randomUUID(),
    getRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    secureStorage: createTestStorage(new Map()),
    storage: createTestStorage(storedItems),
    online: network.online,
    foreground: new TestSignal(),
    mediaFiles: createTestMediaFiles(join(directory, 'media'), network.fetch),
    imageEncoder: createTestImageEncoder(directory),
    photoPicker: {
      pickPhotos: jest.fn((_selectionLimit: number) => pickOnePhoto()),
      takePhoto: jest.fn(pickOnePhoto),
    },
    dialogs: createSheetDialogs(),
    billing: new TestBilling(),
    notifications: new TestNotifications(),
    backgroundTask: new TestBackgroundTask(),
    sharing: createTestSharing(),
    voiceRecorder: createTestVoiceRecorder(),
    audioPlayer: createTestAudioPlayer(),
    placeSearch: createTestPlaceSearch(),
    openSettings: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
    DateTimePicker: TestDateTimePicker,
    WebView: TestWebView,
  } satisfies Services;
}
