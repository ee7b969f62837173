import { sendHubRequest } from '@/hub/hubHttp';

import type { FakeNetworkName } from '../../../dev/fakes/FakeNetworkMonitor';
import { setUpFakeHub } from '../../support/setUpFakeHub';
import { app, hub } from '../../support/testAppFixture';

// Each test file calls jest.mock('@/hub/hubHttp'), which must precede all of its imports.
const actualModule = jest.requireActual<{ sendHubRequest: typeof sendHubRequest }>('@/hub/hubHttp');

export const LOCAL_URL = 'http://homeassistant.local:8123';
export const REMOTE_URL = 'https://hub.example';

/** Serves `REMOTE_URL`, while `hub` serves `LOCAL_URL`, so a test sees which address was used. */
export const remoteHub = setUpFakeHub();

jest.mocked(sendHubRequest).mockImplementation((endpoint, request) => {
  const baseUrl = endpoint.baseUrl === REMOTE_URL ? remoteHub.url : hub.url;
  return actualModule.sendHubRequest({ ...endpoint, baseUrl }, request);
});

/** Changes the network and waits for the sync run that the change starts. */
export async function joinNetwork(networkName: FakeNetworkName) {
  app.networkMonitor.setNetwork(networkName);
  await app.waitUntilIdle();
}

export async function addRemoteAddress() {
  await app.runtime.setRemoteUrl(REMOTE_URL);
  await app.waitUntilIdle();
  remoteHub.clearRequests();
}

export function pushSteps(stepCount: number) {
  app.addSample('steps', stepCount);
  return app.runSync();
}

export function getConnection() {
  return app.runtime.connectionStore.getState().connection;
}
