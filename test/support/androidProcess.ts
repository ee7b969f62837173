import { createHealthConnectStore } from '@/health/health-connect/healthConnectStore';
import { createRuntime } from '@/runtime/runtime';

import type { TestApp } from './TestApp';

/**
 * Replaces the runtime of `app` with a new one over the real Health Connect adapter. The caller
 * provides `NativeModules.HealthConnect` before it imports this module.
 */
export async function startAndroidProcess(app: TestApp) {
  const { services } = app.runtime;
  await app.waitUntilIdle();
  await app.context.stopContext();
  app.clock.cancelTimers();
  for (const service of [app.billing, app.networkMonitor, app.appState]) {
    service.removeSubscriptions();
  }

  const healthStore = createHealthConnectStore({
    ...services,
    storage: services.keyValueStorage,
    packageName: 'app.vitalume',
    supportModule: {
      hasFeature: () => true,
      isProcessInForeground: () => app.appState.isInForeground(),
    },
    showSystemPrompt: (openPrompt) => openPrompt(),
  });
  app.runtime = createRuntime({ ...services, healthStore });
}
