import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { APP_DIRECTORY, EXPO_VARIABLES, RELEASE_VARIABLES } from './expo-project';

async function readCommandJson(args: string[], variables = RELEASE_VARIABLES) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...args, '--json'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...EXPO_VARIABLES, ...variables },
  });
  return JSON.parse(stdout);
}

/** Gradle merges the manifests of the linked libraries into the app's. */
async function listLibraryPermissions(): Promise<string[]> {
  const [expoModules, reactNativeConfig] = await Promise.all([
    readCommandJson(['expo-modules-autolinking', 'search', '--platform', 'android']),
    readCommandJson(['expo-modules-autolinking', 'react-native-config', '--platform', 'android']),
  ]);
  const directories = [
    ...Object.values<{ path: string }>(expoModules).map(({ path }) => path),
    ...Object.values<{ root: string }>(reactNativeConfig.dependencies).map(({ root }) => root),
  ];
  return directories
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap(
      (path) => readFileSync(path, 'utf8').match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [],
    );
}

let infoPlist: Record<string, unknown>;
let gradleProperties: object[];
let manifestPermissions: { $: { 'android:name': string; 'tools:node'?: string } }[];

beforeAll(async () => {
  const { ios, android } = (await readCommandJson(['expo', 'config', '--type', 'introspect']))._internal
    .modResults;
  infoPlist = ios.infoPlist;
  gradleProperties = android.gradleProperties;
  manifestPermissions = android.manifest.manifest['uses-permission'];
});

test('iOS has only the needed permission strings', () => {
  const permissionEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(permissionEntries)).toEqual({
    NSCameraUsageDescription: 'Lets you take a photo for a door or the photo booth.',
    NSLocationWhenInUseUsageDescription: 'Lets you search for the place of an invitation.',
    NSMicrophoneUsageDescription: 'Lets you record a voice note for a door.',
    NSPhotoLibraryAddUsageDescription: 'Saves the gift card with your calendar’s QR code to your photos.',
    NSPhotoLibraryUsageDescription: 'Lets you put your photos behind the doors of a calendar.',
  });
});

test('iOS runs no audio or location in the background', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
});

test('iOS allows no unencrypted connection', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('Android has only the needed permissions', async () => {
  const declaredNames = manifestPermissions.map(({ $ }) => $['android:name']);
  const removedNames = manifestPermissions
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);

  const names = new Set([...declaredNames, ...(await listLibraryPermissions())]);

  expect([...names].filter((name) => !removedNames.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.android.vending.BILLING',
  ]);
});

test('Android stores up to 200 MB of drafts', () => {
  expect(gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('refuses an API_URL without TLS', async () => {
  const config = readCommandJson(['expo', 'config'], {
    ...RELEASE_VARIABLES,
    API_URL: 'http://advent.example.com',
  });

  await expect(config).rejects.toThrow('API_URL must be an https: origin');
});
