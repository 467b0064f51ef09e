import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod';
import { createRootComponent } from './src/create-root-component';
import { createRuntime } from './src/runtime';
import { nativeBilling } from './src/services/native/native-billing';
import { nativeServices } from './src/services/native/native-services';

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);
const runtime = createRuntime({ ...nativeServices, apiUrl, billing: nativeBilling });

registerRootComponent(createRootComponent(runtime));
