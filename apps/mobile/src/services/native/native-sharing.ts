import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../sharing';

const IMAGE_MIME_TYPE = 'image/png';

// Expo reports a dismissed directory picker (iOS, Android) or print dialog (iOS) as an error.
const DISMISSAL_ERROR_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED', 'ERR_PRINT_INCOMPLETE'];

function ignoreDismissal(error: Error & { code?: string }): null {
  if (DISMISSAL_ERROR_CODES.includes(error.code ?? '')) return null;
  throw error;
}

/** The timestamp prevents a collision with a file that was saved earlier. */
function createImageFileName(): string {
  return `gift-card-${Date.now()}.png`;
}

export const nativeSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  captureView(viewRef) {
    return captureRef(viewRef, { format: 'png', result: 'base64' });
  },

  async shareImage(base64Png) {
    const file = new File(Paths.cache, createImageFileName());
    file.write(base64Png, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: IMAGE_MIME_TYPE, UTI: 'public.png' });
  },

  async saveImage(base64Png) {
    const directory = await Directory.pickDirectoryAsync().catch(ignoreDismissal);
    if (!directory) return 'cancelled';
    directory.createFile(createImageFileName(), IMAGE_MIME_TYPE).write(base64Png, { encoding: 'base64' });
    return 'saved';
  },

  async printImage(base64Png) {
    // Inlined, because the iOS print renderer cannot load a local file.
    const image = `<img src="data:${IMAGE_MIME_TYPE};base64,${base64Png}" style="width:105mm">`;
    await printAsync({ html: `<body style="margin:30mm 0;text-align:center">${image}</body>` }).catch(
      ignoreDismissal,
    );
  },
};
