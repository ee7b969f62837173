import { MINUTE_MS, SECOND_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import { waitUntil } from '../../support/waitUntil';
import { joinNetwork, LOCAL_URL, pushSteps, setUpBothAddresses } from './addressFixture';

setUpTestApp();

const { remoteHub, addRemoteAddress } = setUpBothAddresses();

function getRequestCounts() {
  return { local: hub.requests.length, remote: remoteHub.requests.length };
}

function getActiveRoute() {
  return app.runtime.networkStore.getState().activeRoute;
}

beforeEach(async () => {
  await app.connectHub(['steps'], LOCAL_URL);
  await addRemoteAddress();
});

it.each([
  ['homeWifi', 'local'],
  ['otherWifi', 'remote'],
  ['cellular', 'remote'],
] as const)('on %s uses the %s address', async (networkName, expectedKind) => {
  await joinNetwork(networkName);

  await pushSteps(500);

  expect(getActiveRoute()).toBe(expectedKind);
});

it.each([
  ['drops the connection', () => hub.setConnectionDropped(true)],
  ['returns 502', () => hub.setForcedStatus(502)],
  ['returns a text 404', () => hub.setForcedStatus(404)],
  ['returns a login page', () => hub.setLoginPage(true)],
])('pushes to the remote address when the local one %s', async (_description, injectFault) => {
  injectFault();

  await pushSteps(500);

  expect(remoteHub.getEntity('sensor.health_steps')?.state).toBe('500');
});

it('does not repeat a rejected token at the remote address', async () => {
  hub.setForcedStatus(401);

  await pushSteps(500);

  expect(getRequestCounts()).toEqual({ local: 1, remote: 0 });
});

describe('after the local address failed', () => {
  beforeEach(async () => {
    hub.setConnectionDropped(true);
    await pushSteps(500);
    hub.setConnectionDropped(false);
    hub.clearRequests();
  });

  it.each([
    [4, 'remote'],
    [5, 'local'],
  ])('after %i minutes uses the %s address', async (minuteCount, expected) => {
    await app.advanceTime(minuteCount * MINUTE_MS);

    await pushSteps(500);

    expect(getActiveRoute()).toBe(expected);
  });

  it('returns to it immediately when the remote address fails', async () => {
    remoteHub.setConnectionDropped(true);

    await pushSteps(500);

    expect(app.getHubState('steps')).toBe('1000');
  });

  it('does not return to it when the phone left home during the remote request', async () => {
    remoteHub.clearRequests();
    remoteHub.setConnectionDropped(true);
    const releaseRequests = remoteHub.holdRequests();
    const result = pushSteps(500);
    await waitUntil(() => remoteHub.requests.length === 1);

    app.networkMonitor.setNetwork('otherWifi');
    releaseRequests();
    await result;

    expect(hub.requests).toEqual([]);
  });
});

describe('when both addresses are down', () => {
  beforeEach(async () => {
    hub.setConnectionDropped(true);
    remoteHub.setConnectionDropped(true);
    await pushSteps(500);
  });

  it('tries each address once', () => {
    expect(getRequestCounts()).toEqual({ local: 1, remote: 1 });
  });

  it('counts one attempt', () => {
    expect(app.getPendingPush('steps')?.attemptCount).toBe(1);
  });

  it('sets the hub status to unreachable', () => {
    expect(app.getStatus().code).toBe('unreachable');
  });

  it('delivers the retry to the address that recovered', async () => {
    remoteHub.setConnectionDropped(false);

    await app.advanceTime(30 * SECOND_MS);

    expect(remoteHub.getEntity('sensor.health_steps')?.state).toBe('500');
  });
});
