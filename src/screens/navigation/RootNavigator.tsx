import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { ToastProvider } from '@/components/core/Toast';
import { useBindings } from '@/data/bindings';
import { useWatchActions } from '@/data/commands';
import { usePreference } from '@/data/preferences';
import { useAppMode } from '@/data/runtime';
import { useStatisticsActions } from '@/data/statistics';
import { useBindingControls } from '@/screens/bindings/useBindingControls';
import { useUnlockedAction } from '@/screens/shared/proGate';
import { useEnablePushes } from '@/screens/shared/PushToggle';
import { UnreadableDataSheet } from '@/screens/sync-status/UnreadableDataSheet';
import { useTheme } from '@/theme/theme';

/** Completes the actions that opened the Paywall and that need no particular screen. */
function UnlockedActions(): null {
  const isConnected = useAppMode() === 'connected';
  const enablePushes = useEnablePushes();
  const { addMetric } = useWatchActions();
  const { startImport } = useStatisticsActions();
  const bindings = useBindings();
  const bindingControls = useBindingControls();

  // The demo already pushes every metric, so this action waits for a real hub.
  useUnlockedAction(
    'enablePushes',
    ({ metricKeys }) => enablePushes(metricKeys),
    () => isConnected,
  );
  useUnlockedAction('addWatchMetric', ({ metricKey }) => addMetric(metricKey));
  useUnlockedAction('sendHistory', ({ range }) => startImport(range));
  useUnlockedAction('enableBinding', ({ bindingId }) => {
    const binding = bindings.find(({ id }) => id === bindingId);
    if (binding) bindingControls.setEnabled(binding, true);
  });
  return null;
}

/** When the mode changes, the router leaves guarded screens for the first one that is allowed. */
export function RootNavigator(): ReactElement {
  const mode = useAppMode();
  const isDisclaimerAccepted = usePreference('disclaimerAcceptedAt') !== null;
  const isOnboarded = mode === 'connected' || mode === 'demo';
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <ToastProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="metric/[key]" />
            <Stack.Screen name="binding/[id]" />
            <Stack.Screen name="settings" />
            <Stack.Screen name="sync-check" />
            <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          </Stack.Protected>
          <Stack.Protected guard={mode === 'setup' && isDisclaimerAccepted}>
            <Stack.Screen name="permissions" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
          <Stack.Protected guard={isOnboarded || isDisclaimerAccepted}>
            <Stack.Screen name="connect" />
          </Stack.Protected>
        </Stack>
        {isOnboarded && <UnlockedActions />}
        <UnreadableDataSheet />
      </ToastProvider>
    </ThemeProvider>
  );
}

export function SettingsNavigator(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
