import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { App } from './App';
import { defineEventPollTask } from './features/notifications/event-poll-task';
import type { Runtime } from './runtime';

/** Call at module scope: the system can start the bundle for a background task without mounting React. */
export function createRootComponent(runtime: Runtime): ComponentType {
  // The root layout hides the splash screen once the store and the fonts are loaded.
  void preventAutoHideAsync();
  defineEventPollTask(runtime);
  return function Root(): ReactNode {
    return <App runtime={runtime} />;
  };
}
