import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { createRuntime } from '@/runtime/runtime';

import { createDevControls } from './devControls';
import { createDevServices } from './devServices';

const LoadedDevApp = lazy(async () => {
  const services = await createDevServices();
  globalThis.devControls = createDevControls(services, createRuntime(services));

  if (Platform.OS === 'web') await (await import('./setUpBrowser')).setUpBrowser();
  // In a browser Skia reads CanvasKit when it is imported, so the screens are evaluated last.
  const { DevApp } = require('./DevApp') as typeof import('./DevApp');
  return { default: DevApp };
});

registerRootComponent(() => (
  <Suspense>
    <LoadedDevApp />
  </Suspense>
));
