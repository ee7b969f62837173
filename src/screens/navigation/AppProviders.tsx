import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapProvider } from '@/components/core/DoubleTapGuard';
import { useLaunch } from '@/data/app';
import { usePreference } from '@/data/preferences';
import { RuntimeReactContext, SyncReactContext } from '@/data/runtime';
import type { Runtime } from '@/runtime/runtime';
import { FONTS } from '@/theme/fonts';
import { ColorSchemeContext } from '@/theme/theme';
import { COLORS } from '@/theme/tokens';

import { FailureScreen } from './errorScreens';

void preventAutoHideAsync();

/** Keeps the splash screen until the fonts and stores have loaded, then provides the sync context. */
function LaunchGate({ children }: { children: ReactNode }): ReactElement | null {
  const { context, hasLoadFailed, retryLoad, queryClient } = useLaunch();
  const [hasFonts, fontError] = useFonts(FONTS);
  const isLoading = (!hasFonts && !fontError) || (!context && !hasLoadFailed);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (!context) {
    return <FailureScreen failure="loadFailed" onRetry={retryLoad} />;
  }
  return (
    <SyncReactContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SyncReactContext>
  );
}

/** Applies the chosen appearance to the app, and to the keyboard and status bar around it. */
function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  useEffect(() => void setBackgroundColorAsync(COLORS[colorScheme].background), [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Everything that screens need around the router. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  return (
    <RuntimeReactContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              <DoubleTapProvider>
                <LaunchGate>{children}</LaunchGate>
              </DoubleTapProvider>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeReactContext>
  );
}
