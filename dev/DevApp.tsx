import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/Root';

import { DevPanel } from './panel/DevPanel';

export function DevApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <Root runtime={devControls.runtime} />
      <DevPanel />
    </SafeAreaProvider>
  );
}
