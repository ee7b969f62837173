import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { SyncReactContext, useRuntime } from '@/data/runtime';
import { FONTS } from '@/theme/fonts';

import { FailureScreen } from './FailureScreen';

void preventAutoHideAsync();

/** Keeps the splash screen until the fonts and stores have loaded, then provides the sync context. */
export function LaunchGate({ children }: { children: ReactNode }): ReactElement | null {
  const { contextStore, waitForContext, queryClient } = useRuntime();
  const { context, hasLoadFailed } = useStore(contextStore);
  const [hasFonts, fontError] = useFonts(FONTS);
  const isLoading = (!hasFonts && !fontError) || (!context && !hasLoadFailed);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (!context) {
    return (
      <FailureScreen
        failure="loadFailed"
        onRetry={() => void Promise.allSettled([waitForContext()])}
      />
    );
  }
  return (
    <SyncReactContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SyncReactContext>
  );
}
