import { randomBytes } from 'node:crypto';

import { z } from 'zod';

import { createAddressVerifier } from '@/hub/addressVerifier';
import { connectionSchema } from '@/hub/connection';
import { createHubClient } from '@/hub/hubClient';
import type { HubErrorCode } from '@/hub/HubError';
import { createHubRouter, type HubRouter } from '@/hub/hubRouter';
import { DAY_MS } from '@/time/durations';

import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import type { FakeHub } from '../../dev/hub/FakeHub';
import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { FakeClock } from '../support/FakeClock';
import { setUpFakeHub } from '../support/setUpFakeHub';
import { setUpHubAddresses } from '../support/setUpHubAddresses';
import { waitUntil } from '../support/waitUntil';
import { registerBareDevice } from './registerBareDevice';

const LOCAL_URL = 'http://homeassistant.local:8123';
const REMOTE_URL = 'https://hub.example';
const TAILSCALE_URL = 'http://100.64.0.1:8123';

const hub = setUpFakeHub();
const otherHub = setUpFakeHub();
const addresses = setUpHubAddresses();
let clock: FakeClock;
let networkMonitor: FakeNetworkMonitor;
let pauseCode: HubErrorCode | null;
let router: HubRouter;
let runSignal: AbortSignal;

beforeEach(() => {
  clock = new FakeClock();
  networkMonitor = new FakeNetworkMonitor();
  pauseCode = null;
  runSignal = new AbortController().signal;
  for (const origin of [LOCAL_URL, REMOTE_URL, TAILSCALE_URL]) addresses.setServer(origin, hub);
});

function createRouter(overrides: object = {}) {
  const getRandomBytes = (byteCount: number) => new Uint8Array(randomBytes(byteCount));
  const connection = connectionSchema.parse({
    kind: 'local',
    baseUrl: LOCAL_URL,
    token: ADMIN_TOKEN,
    homeSubnets: ['192.168.1.0/24'],
    isSetupComplete: true,
    ...overrides,
  });
  router = createHubRouter({
    getConnection: () => connection,
    addressVerifier: createAddressVerifier(networkMonitor, getRandomBytes),
    pause: { getPauseCode: () => pauseCode, startPause: async (code) => void (pauseCode = code) },
    networkMonitor,
    clock,
    getRandomBytes,
  });
  hub.clearRequests();
}

async function createDeviceRouter(overrides: object = {}) {
  createRouter({ device: await registerBareDevice(REMOTE_URL), ...overrides });
}

function sendTokenRequest(signal = runSignal) {
  return createHubClient(router).getConfig(signal);
}

function sendPush() {
  return router.callWebhook({ type: 'update_sensor_states', data: [] }, z.unknown(), runSignal);
}

function getErrorCode(request: Promise<unknown>) {
  return request.then(
    () => null,
    (error) => error.code,
  );
}

/** Returns "token" for each request with the token, and the webhook type or path of any other. */
function listRequests(server: FakeHub = hub) {
  return server.requests.map(({ headers, webhook, path }) =>
    headers.authorization ? 'token' : (webhook?.type ?? path.replace(/webhook\/.*/, 'webhook')),
  );
}

describe('with a device at a plain http address', () => {
  beforeEach(() => createDeviceRouter());

  it.each(['homeWifi', 'otherWifi', 'cellular'] as const)(
    'on %s sends the token after the challenge',
    async (networkName) => {
      networkMonitor.setNetwork(networkName);

      await sendTokenRequest();

      expect(listRequests()).toEqual(['render_template', 'token']);
    },
  );

  it('sends one challenge for the concurrent requests of a run', async () => {
    await Promise.all([sendTokenRequest(), sendTokenRequest()]);

    expect(listRequests()).toEqual(['render_template', 'token', 'token']);
  });

  it('repeats the challenge in the next run', async () => {
    await sendTokenRequest();
    await sendTokenRequest(new AbortController().signal);

    expect(listRequests()).toEqual(['render_template', 'token', 'render_template', 'token']);
  });

  it('repeats the challenge on a new network that assigns the same IP address', async () => {
    await sendTokenRequest();
    networkMonitor.setNetwork('homeWifi');
    await sendTokenRequest();

    expect(listRequests()).toEqual(['render_template', 'token', 'render_template', 'token']);
  });

  it.each([
    ['homeWifi', ['render_template', 'render_template', 'token']],
    ['otherWifi', ['render_template']],
  ] as const)(
    'after a change to %s during the challenge sends %j',
    async (networkName, expectedRequests) => {
      const releaseRequests = hub.holdRequests();
      const request = getErrorCode(sendTokenRequest());
      await waitUntil(() => hub.requests.length === 1);

      networkMonitor.setNetwork(networkName);
      releaseRequests();
      await request;

      expect(listRequests()).toEqual(expectedRequests);
    },
  );

  it('accepts a confirmed push as the challenge', async () => {
    await sendPush();
    await sendTokenRequest();

    expect(listRequests()).toEqual(['update_sensor_states', 'token']);
  });

  it('sends a challenge before a message that cannot carry one', async () => {
    await router.callWebhook({ type: 'get_config', data: {} }, z.unknown(), runSignal);

    expect(listRequests()).toEqual(['render_template', 'get_config']);
  });

  it('pauses when the verified hub rejects the token', async () => {
    networkMonitor.setNetwork('otherWifi');
    hub.revokeToken(ADMIN_TOKEN);

    await getErrorCode(sendTokenRequest());

    expect(pauseCode).toBe('unauthorized');
  });

  it('sends no push during a pause', async () => {
    pauseCode = 'unauthorized';

    await getErrorCode(sendPush());

    expect(listRequests()).toEqual([]);
  });

  it.each([
    ['homeWifi', 'unreachable'],
    ['otherWifi', 'awayFromHome'],
    ['cellular', 'awayFromHome'],
  ] as const)('on %s reports no response as %s', async (networkName, expectedCode) => {
    networkMonitor.setNetwork(networkName);
    addresses.setServer(LOCAL_URL, null);

    expect(await getErrorCode(sendPush())).toBe(expectedCode);
  });

  it('reports a saved name that stops resolving as unreachable', async () => {
    addresses.setNetworkError(LOCAL_URL, 'java.net.UnknownHostException');

    expect(await getErrorCode(sendPush())).toBe('unreachable');
  });

  it('reports a removed device once the restarted hub returns 410', async () => {
    hub.removeDevice(hub.listDevices()[0]!.id);
    hub.restart();

    expect(await getErrorCode(sendPush())).toBe('deviceRemoved');
  });

  describe('when another hub has the address', () => {
    beforeEach(() => addresses.setServer(LOCAL_URL, otherHub));

    it('sends it no token', async () => {
      await getErrorCode(sendTokenRequest());

      expect(listRequests(otherHub)).toEqual(['/api/webhook']);
    });

    it('opens no socket to it', async () => {
      await getErrorCode(createHubClient(router).openSocket(runSignal));

      expect(listRequests(otherHub)).toEqual(['/api/webhook']);
    });

    it.each([
      ['homeWifi', 'deviceUnknown'],
      ['otherWifi', 'awayFromHome'],
    ] as const)('on %s reports %s', async (networkName, expectedCode) => {
      networkMonitor.setNetwork(networkName);

      expect(await getErrorCode(sendPush())).toBe(expectedCode);
    });

    it.each([401, 403])('does not pause for its status %i', async (status) => {
      otherHub.setForcedStatus(status);

      await getErrorCode(sendTokenRequest());

      expect(pauseCode).toBeNull();
    });

    it('uses the remote address', async () => {
      await createDeviceRouter({ remoteUrl: REMOTE_URL });

      await sendPush();

      expect(listRequests()).toEqual(['update_sensor_states']);
    });
  });

  describe('after skipChallenge', () => {
    beforeEach(() => router.skipChallenge(runSignal));

    it('sends the token after the providers check', async () => {
      await sendTokenRequest();

      expect(listRequests()).toEqual(['/auth/providers', 'token']);
    });

    it('sends nothing outside the home networks', async () => {
      networkMonitor.setNetwork('otherWifi');

      await getErrorCode(sendTokenRequest());

      expect(listRequests()).toEqual([]);
    });

    it('does not pause when another hub rejects the token', async () => {
      addresses.setServer(LOCAL_URL, otherHub);
      otherHub.revokeToken(ADMIN_TOKEN);

      await getErrorCode(sendTokenRequest());

      expect(pauseCode).toBeNull();
    });
  });
});

it.each([
  [REMOTE_URL, ['token']],
  [TAILSCALE_URL, ['render_template', 'token']],
])('with a device at %s sends %j', async (baseUrl, expectedRequests) => {
  await createDeviceRouter({ baseUrl });

  await sendTokenRequest();

  expect(listRequests()).toEqual(expectedRequests);
});

it('reports an empty webhook response over https as a removed device', async () => {
  await createDeviceRouter({ baseUrl: REMOTE_URL });
  hub.removeDevice(hub.listDevices()[0]!.id);

  expect(await getErrorCode(sendPush())).toBe('deviceRemoved');
});

describe('without a device', () => {
  it.each([
    [LOCAL_URL, ['/auth/providers', 'token', 'token']],
    [REMOTE_URL, ['token', 'token']],
    [TAILSCALE_URL, ['token', 'token']],
  ])('two requests of a run to %s send %j', async (baseUrl, expectedRequests) => {
    createRouter({ baseUrl });

    await sendTokenRequest();
    await sendTokenRequest();

    expect(listRequests()).toEqual(expectedRequests);
  });

  it('sends no token to a host that fails the providers check', async () => {
    createRouter();
    hub.setLoginPage(true);

    await getErrorCode(sendTokenRequest());

    expect(listRequests()).toEqual(['/auth/providers']);
  });

  it('refuses a saved plain http address of a public host', async () => {
    createRouter({ baseUrl: 'http://abc123.ui.nabu.casa' });

    expect(await getErrorCode(sendTokenRequest())).toBe('addressUnencrypted');
  });

  it.each([
    ['https://homeassistant.local', 'awayFromHome'],
    ['https://other.example', 'unreachable'],
  ])('on mobile data reports no response from %s as %s', async (baseUrl, expectedCode) => {
    createRouter({ baseUrl });
    networkMonitor.setNetwork('cellular');

    expect(await getErrorCode(sendTokenRequest())).toBe(expectedCode);
  });
});

describe('with both addresses', () => {
  it('reports the remote address’s error away from home', async () => {
    await createDeviceRouter({ remoteUrl: REMOTE_URL });
    networkMonitor.setNetwork('cellular');
    addresses.setServer(LOCAL_URL, null);
    hub.setProxyStatus(502);

    expect(await getErrorCode(sendPush())).toBe('serverError');
  });

  it('ends a backoff that started while the clock was ahead', async () => {
    createRouter({ remoteUrl: REMOTE_URL });
    clock.advanceTime(20 * DAY_MS);
    addresses.setServer(LOCAL_URL, null);
    await sendTokenRequest();
    clock.advanceTime(-20 * DAY_MS);
    addresses.setServer(LOCAL_URL, otherHub);

    await sendTokenRequest();

    expect(listRequests(otherHub)).toEqual(['/auth/providers', 'token']);
  });
});
