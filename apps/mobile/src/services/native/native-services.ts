import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Appearance, AppState, Linking } from 'react-native';
import type { Services } from '../services';
import { nativeAudioPlayer } from './native-audio-player';
import { nativeBackgroundTask } from './native-background-task';
import { NativeDateTimePicker } from './native-date-time-picker';
import { nativeDialogs } from './native-dialogs';
import { nativeImageEncoder } from './native-image-encoder';
import { nativeMediaFiles } from './native-media-files';
import { nativeNotifications } from './native-notifications';
import { nativePhotoPicker } from './native-photo-picker';
import { nativePlaceSearch } from './native-place-search';
import { nativeSharing } from './native-sharing';
import { nativeVoiceRecorder } from './native-voice-recorder';
import { NativeWebView } from './native-web-view';

// NetInfo would otherwise probe a Google address, and the app contacts no third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

// The background task reads the owner key while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** The entry point adds the server's address and the billing. */
export const nativeServices: Omit<Services, 'apiUrl' | 'billing'> = {
  fetch: (url, init) => fetch(url, init),
  clock: { now: Date.now, getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC' },
  createId: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  secureStorage: {
    getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  },
  storage: AsyncStorage,
  online: {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  },
  foreground: {
    subscribe(listener) {
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  },
  mediaFiles: nativeMediaFiles,
  imageEncoder: nativeImageEncoder,
  photoPicker: nativePhotoPicker,
  dialogs: nativeDialogs,
  openSettings: () => Linking.openSettings(),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  DateTimePicker: NativeDateTimePicker,
  WebView: NativeWebView,
  voiceRecorder: nativeVoiceRecorder,
  audioPlayer: nativeAudioPlayer,
  placeSearch: nativePlaceSearch,
  notifications: nativeNotifications,
  backgroundTask: nativeBackgroundTask,
  sharing: nativeSharing,
};
