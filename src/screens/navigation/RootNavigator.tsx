import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { ToastProvider } from '@/components/core/Toast';
import { useSyncContext } from '@/data/runtime';
import { ProGateProvider } from '@/screens/shared/proGate';
import { useTheme } from '@/theme/theme';

/** When the mode changes, the router leaves guarded screens for the first one that is allowed. */
export function RootNavigator(): ReactElement {
  const { mode } = useSyncContext();
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <ToastProvider>
        <ProGateProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={mode === 'connected' || mode === 'demo'}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="metric/[key]" />
              <Stack.Screen name="settings" />
              <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
            </Stack.Protected>
            <Stack.Protected guard={mode === 'setup'}>
              <Stack.Screen name="permissions" />
            </Stack.Protected>
            <Stack.Protected guard={mode === 'disconnected' || mode === 'setup'}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
          </Stack>
        </ProGateProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
