import { createRootComponent } from '@advent/mobile/src/create-root-component';
import { createRuntime } from '@advent/mobile/src/runtime';
import { nativeServices } from '@advent/mobile/src/services/native/native-services';
import Constants from 'expo-constants';
import { createFakeBilling } from './fake-billing';
import { getDevApiUrl } from './get-dev-api-url';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const runtime = createRuntime({
  ...nativeServices,
  apiUrl: getDevApiUrl(metroUrl.hostname),
  billing: createFakeBilling(nativeServices),
});

export const PhoneRoot = createRootComponent(runtime);
