import { createRootComponent } from '@advent/mobile/src/create-root-component';
import { createRuntime } from '@advent/mobile/src/runtime';
import type { ComponentType } from 'react';
import { createBrowserServices } from './browser-services';
import { seedCalendar } from './seed-calendar';

export async function createBrowserRoot(): Promise<ComponentType> {
  const runtime = createRuntime(await createBrowserServices());
  window.seedCalendar = (seed) => seedCalendar(runtime, seed);
  return createRootComponent(runtime);
}
