import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Sharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Returns the view as a base64-encoded PNG. */
  captureView: (viewRef: RefObject<View | null>) => Promise<string>;
  shareImage: (base64Png: string) => Promise<void>;
  saveImage: (base64Png: string) => Promise<'saved' | 'cancelled'>;
  printImage: (base64Png: string) => Promise<void>;
}
