import type { ComponentType } from 'react';
import type { AudioPlayer } from './audio-player';
import type { BackgroundTask } from './background-task';
import type { Billing } from './billing';
import type { DateTimePickerProps, WebViewProps } from './control-props';
import type { Dialogs } from './dialogs';
import type { ImageEncoder, MediaFiles, PhotoPicker } from './media';
import type { Notifications } from './notifications';
import type { PlaceSearch } from './place-search';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { VoiceRecorder } from './voice-recorder';

/** A device condition. `subscribe` reports the current value and every change, and returns `unsubscribe`. */
interface DeviceSignal {
  subscribe: (listener: (value: boolean) => void) => () => void;
}

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: { now: () => number; getTimeZone: () => string };
  /** Returns a cryptographically random UUID. */
  createId: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  online: DeviceSignal;
  foreground: DeviceSignal;
  mediaFiles: MediaFiles;
  imageEncoder: ImageEncoder;
  photoPicker: PhotoPicker;
  voiceRecorder: VoiceRecorder;
  audioPlayer: AudioPlayer;
  placeSearch: PlaceSearch;
  dialogs: Dialogs;
  billing: Billing;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  sharing: Sharing;
  openSettings: () => Promise<void>;
  /** Overrides the color scheme of native controls. */
  setColorScheme: (scheme: 'light' | 'dark' | 'system') => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
