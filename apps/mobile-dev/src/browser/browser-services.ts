import type { Services } from '@advent/mobile/src/services/services';
import { createSheetDialogs } from '@advent/mobile/src/services/sheet-dialogs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeBilling } from '../fake-billing';
import { getDevApiUrl } from '../get-dev-api-url';
import { browserAudioPlayer } from './browser-audio-player';
import { installColorSchemeOverride } from './browser-color-scheme';
import { BrowserDateTimePicker, BrowserWebView } from './browser-controls';
import { browserImageEncoder } from './browser-image-encoder';
import { createBrowserMediaFiles } from './browser-media-files';
import { browserBackgroundTask, browserNotifications } from './browser-notifications';
import { browserPhotoPicker } from './browser-photo-picker';
import { browserPlaceSearch } from './browser-place-search';
import { createBrowserSharing } from './browser-sharing';
import { browserVoiceRecorder } from './browser-voice-recorder';
import { readPreviewSettings } from './preview-settings';

function createSignal(eventNames: string[], getValue: () => boolean): Services['online'] {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      for (const name of eventNames)
        addEventListener(name, () => listener(getValue()), { signal: controller.signal });
      listener(getValue());
      return () => controller.abort();
    },
  };
}

export async function createBrowserServices(): Promise<Services> {
  const dialogs = createSheetDialogs();
  const createId = (): string => crypto.randomUUID();
  const { apiUrl, clockOffsetMs } = readPreviewSettings();
  return {
    apiUrl: apiUrl ?? getDevApiUrl(location.hostname),
    fetch: (url, init) => fetch(url, init),
    clock: {
      now: () => Date.now() + clockOffsetMs,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    createId,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    secureStorage: AsyncStorage,
    storage: AsyncStorage,
    online: createSignal(['online', 'offline'], () => navigator.onLine),
    foreground: createSignal(['visibilitychange'], () => !document.hidden),
    mediaFiles: await createBrowserMediaFiles(),
    imageEncoder: browserImageEncoder,
    photoPicker: browserPhotoPicker,
    dialogs,
    billing: createFakeBilling({ dialogs, storage: AsyncStorage, createId }),
    notifications: browserNotifications,
    backgroundTask: browserBackgroundTask,
    sharing: createBrowserSharing(dialogs),
    voiceRecorder: browserVoiceRecorder,
    audioPlayer: browserAudioPlayer,
    placeSearch: browserPlaceSearch,
    openSettings: () => dialogs.showAlert({ title: 'On a phone, this opens Settings.' }),
    setColorScheme: installColorSchemeOverride(),
    DateTimePicker: BrowserDateTimePicker,
    WebView: BrowserWebView,
  };
}
