import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapProvider } from '@/components/core/DoubleTapGuard';
import { RuntimeReactContext } from '@/data/runtime';
import type { Runtime } from '@/runtime/runtime';

import { AppearanceProvider } from './AppearanceProvider';
import { LaunchGate } from './LaunchGate';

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
