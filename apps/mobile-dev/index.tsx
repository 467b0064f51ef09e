import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { type ComponentType, lazy } from 'react';
import { Platform } from 'react-native';
import { loadCanvasKit } from './src/browser/load-canvas-kit';

async function loadRoot(): Promise<{ default: ComponentType }> {
  if (Platform.OS !== 'web') return { default: (await import('./src/phone-root')).PhoneRoot };
  // Skia's modules read CanvasKit when they are imported.
  await loadCanvasKit();
  return { default: await (await import('./src/browser/browser-root')).createBrowserRoot() };
}

const rootModule = loadRoot();
registerRootComponent(lazy(() => rootModule));
