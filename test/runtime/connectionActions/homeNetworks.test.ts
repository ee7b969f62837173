import { HOUR_MS } from '@/time/durations';

import { ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import {
  getConnection,
  joinNetwork,
  LOCAL_URL,
  pushSteps,
  REMOTE_URL,
  setUpBothAddresses,
} from './addressFixture';

setUpTestApp();

const { addresses } = setUpBothAddresses();

describe('connectHub', () => {
  it.each([
    ['homeWifi', ['192.168.1.0/24']],
    ['cellular', []],
  ] as const)('on %s stores the home networks %j', async (networkName, expected) => {
    await joinNetwork(networkName);

    await app.connectHub([], LOCAL_URL);

    expect(getConnection()?.homeSubnets).toEqual(expected);
  });

  it('refuses plain http to a name that is not local on mobile data', async () => {
    await joinNetwork('cellular');

    await expect(app.connectHub([], 'http://hub.example')).rejects.toMatchObject({
      code: 'wifiRequired',
    });
  });

  it('stores no home network for a remote cloud connection', async () => {
    await app.runtime.connectHub({ kind: 'remote', baseUrl: REMOTE_URL, token: ADMIN_TOKEN });

    expect(getConnection()?.homeSubnets).toEqual([]);
  });
});

describe('on other Wi-Fi without a remote address', () => {
  beforeEach(async () => {
    await app.connectHub(['steps'], LOCAL_URL);
    await joinNetwork('otherWifi');
    await pushSteps(500);
  });

  it('sends no request, also after a relaunch', async () => {
    await app.relaunchApp();

    expect(hub.requests).toEqual([]);
  });

  it('sends no request for a binding', async () => {
    await app.buyPro();
    await app.saveBinding();

    expect(hub.requests).toEqual([]);
  });

  it('sets the hub status to awayFromHome', () => {
    expect(app.getStatus().code).toBe('awayFromHome');
  });

  it('queues the push without counting an attempt', async () => {
    await app.advanceTime(HOUR_MS);

    expect(app.getPendingPush('steps')?.attemptCount).toBe(0);
  });

  it('sends the queue on the home network', async () => {
    await joinNetwork('homeWifi');

    expect(app.getHubState('steps')).toBe('500');
  });

  it('sends no request on mobile data either', async () => {
    await joinNetwork('cellular');

    expect(hub.requests).toEqual([]);
  });

  it('sends the queue when the network is added as a home network', async () => {
    await app.runtime.addHomeNetwork();
    await app.waitUntilIdle();

    expect(app.getHubState('steps')).toBe('500');
  });

  it('adds the network on which a new local address passes the test', async () => {
    addresses.setServer('http://10.20.30.2:8123', hub);

    await app.runtime.connectHub({ kind: 'local', baseUrl: '10.20.30.2', token: ADMIN_TOKEN });

    expect(getConnection()?.homeSubnets).toEqual(['192.168.1.0/24', '10.20.30.0/24']);
  });
});

it.each(['http://127.0.0.1:8123', 'http://100.64.0.1:8123'])(
  'pushes to %s on other Wi-Fi',
  async (baseUrl) => {
    addresses.setServer(baseUrl, hub);
    await app.connectHub(['steps'], baseUrl);
    await joinNetwork('otherWifi');

    await pushSteps(500);

    expect(app.getHubState('steps')).toBe('500');
  },
);

it('sends no request on a home network that was removed', async () => {
  await app.connectHub(['steps'], LOCAL_URL);
  await app.runtime.removeHomeNetwork('192.168.1.0/24');

  await pushSteps(500);

  expect(hub.requests).toEqual([]);
});

it('does not add mobile data as a home network', async () => {
  await app.connectHub([], LOCAL_URL);
  await joinNetwork('cellular');

  expect(await app.runtime.addHomeNetwork()).toBe(false);
});
