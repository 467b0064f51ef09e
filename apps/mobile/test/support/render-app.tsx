import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/app-providers';
import type { Runtime } from '../../src/runtime';
import type { TestDevice } from './test-device';

/** Renders `element` inside the app's providers, which start the sync. `device.kill()` unmounts it. */
export async function renderWithRuntime(device: TestDevice, runtime: Runtime, element: ReactElement) {
  const { unmount } = render(<AppProviders runtime={runtime}>{element}</AppProviders>);
  device.onKill(unmount);
  await act(async () => {});
}

/** Renders the real routes at `url`. `renderRouter` would force fake timers, which race with sockets. */
export function renderApp(device: TestDevice, runtime: Runtime, url = '/') {
  return renderWithRuntime(
    device,
    runtime,
    <ExpoRoot context={getMockContext('./src/routes')} location={url} />,
  );
}
