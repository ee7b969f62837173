import { configure } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext, render } from 'expo-router/testing-library';

import { AppProviders } from '@/screens/navigation/AppProviders';

import { app } from './testAppFixture';

// On a cold cache the first render transforms the routes, which exceeds the default of 1 s.
configure({ asyncUtilTimeout: 30_000 });

/** Renders the app's routes at `path`. Unlike `renderRouter`, it keeps the timers that HTTP needs. */
export function renderApp(path: string) {
  render(
    <AppProviders runtime={app.runtime}>
      <ExpoRoot context={getMockContext('./app')} location={path} />
    </AppProviders>,
  );
}
