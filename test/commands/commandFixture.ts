import type { MetricKey } from '@/metrics/catalog';

import { app } from '../support/testAppFixture';

/** Sends `command` through the bridge, as Siri or a watch does. */
export function runCommand(command: unknown) {
  return app.companionBridge.runCommand(command);
}

export async function connectWithPro(metricKeys: MetricKey[] = []) {
  await app.buyPro();
  await app.connectHub(metricKeys);
}

/** Returns the snapshot that the watch has received once the app is idle. */
export async function getPublishedSnapshot() {
  await app.waitUntilIdle();
  await app.runtime.waitForWatchSnapshot();
  return app.companionBridge.watchSnapshot;
}

/** The hub's loopback IP address is allowed on every network, so a host name replaces it. */
export async function leaveHomeNetwork() {
  await app.runtime.connectionStore.commitChange(({ connection }) => ({
    connection: connection && {
      ...connection,
      baseUrl: connection.baseUrl.replace('127.0.0.1', 'hub.localhost'),
    },
  }));
  app.networkMonitor.setNetwork('otherWifi');
}
