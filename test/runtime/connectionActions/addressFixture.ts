import type { CustomHeader } from '@/hub/connectionInput';

import type { FakeNetworkName } from '../../../dev/fakes/FakeNetworkMonitor';
import { ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { setUpFakeHub } from '../../support/setUpFakeHub';
import { setUpHubAddresses } from '../../support/setUpHubAddresses';
import { app, hub } from '../../support/testAppFixture';

export const LOCAL_URL = 'http://homeassistant.local:8123';
export const REMOTE_URL = 'https://hub.example';

/** Serves `LOCAL_URL` with `hub` and `REMOTE_URL` with `remoteHub`, to show which one was used. */
export function setUpBothAddresses() {
  const remoteHub = setUpFakeHub();
  const addresses = setUpHubAddresses();
  beforeEach(() => {
    addresses.setServer(LOCAL_URL, hub);
    addresses.setServer(REMOTE_URL, remoteHub);
  });

  async function addRemoteAddress(headers: CustomHeader[] = []) {
    await app.runtime.connectHub({
      kind: 'remote',
      baseUrl: REMOTE_URL,
      token: ADMIN_TOKEN,
      headers,
    });
    await app.waitUntilIdle();
    hub.clearRequests();
    remoteHub.clearRequests();
  }

  return { remoteHub, addresses, addRemoteAddress };
}

/** Changes the network and waits for the sync run that the change starts. */
export async function joinNetwork(networkName: FakeNetworkName) {
  app.networkMonitor.setNetwork(networkName);
  await app.waitUntilIdle();
}

export function pushSteps(stepCount: number) {
  app.addSample('steps', stepCount);
  return app.runSync();
}

export function getConnection() {
  return app.runtime.connectionStore.getState().connection;
}
