import type { Dialogs } from '@advent/mobile/src/services/dialogs';
import type { Sharing } from '@advent/mobile/src/services/sharing';
import { setStringAsync } from 'expo-clipboard';
import { captureRef } from 'react-native-view-shot';

function downloadImage(base64Png: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64Png}`;
  link.download = 'gift-card.png';
  link.click();
  return Promise.resolve();
}

/** Shows shared text in a dialog, and downloads an image in place of sharing or printing it. */
export function createBrowserSharing(dialogs: Dialogs): Sharing {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
    shareText: (text) => dialogs.showAlert({ title: 'Share sheet', message: text }),
    captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' }),
    shareImage: downloadImage,
    saveImage: (base64Png) => downloadImage(base64Png).then(() => 'saved'),
    printImage: downloadImage,
  };
}
