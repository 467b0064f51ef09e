import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LoadFailure } from './load-failure';
import type { Runtime } from './runtime';
import { RuntimeContext, useRuntime } from './runtime-context';
import { usePreferences } from './store/hooks';
import { ThemeProvider } from './theme/theme-provider';

function LoadedApp({ children }: { children: ReactNode }): ReactNode {
  const { services, sync } = useRuntime();
  const { theme } = usePreferences();
  useEffect(() => sync.start(), [sync]);
  useEffect(() => services.setColorScheme(theme), [services, theme]);
  useEffect(
    () => services.foreground.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [services],
  );
  useEffect(() => services.online.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [services]);
  return (
    <>
      {children}
      <services.dialogs.Host />
    </>
  );
}

/** Renders `children` once the store is loaded; the splash screen covers the wait. */
export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  useEffect(() => {
    if (status !== 'loading') return;
    runtime.load().then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [runtime, status]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            {status === 'loaded' && <LoadedApp>{children}</LoadedApp>}
            {status === 'failed' && <LoadFailure onRetry={() => setStatus('loading')} />}
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
