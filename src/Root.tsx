import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Runtime } from '@/runtime/runtime';

import { AppProviders } from './screens/navigation/AppProviders';

const routeModules = require.context('../app');

export function Root({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
