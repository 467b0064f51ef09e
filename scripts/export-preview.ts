import { copyCanvasKit, DEV_APP_DIRECTORY, PREVIEW_DIRECTORY, runExpo } from './expo-project';

copyCanvasKit();
runExpo(DEV_APP_DIRECTORY, ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY]);
