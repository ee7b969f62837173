import { updateConnection } from '@/stores/connectionStore';

import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { registerBareDevice } from '../../hub/registerBareDevice';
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

const RENAMED_URL = 'http://renamed.local:8123';
const ACCESS_HEADER = { name: 'CF-Access-Client-Secret', value: 'proxy-secret' };

const { remoteHub, addresses, addRemoteAddress } = setUpBothAddresses();

function editLocalAddress(baseUrl: string, token = ADMIN_TOKEN) {
  return app.runtime.connectHub({ kind: 'local', baseUrl, token });
}

beforeEach(async () => {
  addresses.setServer(RENAMED_URL, hub);
  await app.connectHub(['steps'], LOCAL_URL);
});

describe('adding a remote address', () => {
  it('keeps both addresses across a relaunch', async () => {
    await addRemoteAddress();

    await app.relaunchApp();

    expect(getConnection()).toMatchObject({ baseUrl: LOCAL_URL, remoteUrl: REMOTE_URL });
  });

  it('accepts a Tailscale http address', async () => {
    addresses.setServer('http://100.64.0.1:8123', remoteHub);

    await app.runtime.connectHub({ kind: 'remote', baseUrl: '100.64.0.1', token: ADMIN_TOKEN });

    expect(getConnection()?.remoteUrl).toBe('http://100.64.0.1:8123');
  });

  it('saves nothing when the test fails', async () => {
    remoteHub.setLoginPage(true);

    await expect(addRemoteAddress()).rejects.toMatchObject({ code: 'notAHub' });

    expect(getConnection()?.remoteUrl).toBeNull();
  });

  it('sends the pushes that were queued away from home', async () => {
    await joinNetwork('otherWifi');
    await pushSteps(500);

    await addRemoteAddress();

    expect(remoteHub.getEntity('sensor.health_steps')?.state).toBe('500');
  });
});

describe('with both addresses', () => {
  beforeEach(() => addRemoteAddress([ACCESS_HEADER]));

  it('a new local address changes nothing else', async () => {
    const previousConnection = getConnection();

    await editLocalAddress(RENAMED_URL);

    expect(getConnection()).toEqual({ ...previousConnection, baseUrl: RENAMED_URL });
  });

  it('a removed address receives nothing', async () => {
    await app.runtime.removeAddress('remote');
    await joinNetwork('otherWifi');

    await pushSteps(500);

    expect(remoteHub.requests).toEqual([]);
  });

  it('a removed local address leaves a remote connection', async () => {
    await app.runtime.removeAddress('local');

    expect(getConnection()).toMatchObject({ kind: 'remote', baseUrl: REMOTE_URL, remoteUrl: null });
  });

  it('a local address can be added to the remote one', async () => {
    await app.runtime.removeAddress('local');

    await editLocalAddress(RENAMED_URL);

    expect(getConnection()).toMatchObject({ baseUrl: RENAMED_URL, remoteUrl: REMOTE_URL });
  });

  describe('a new token that is entered away from home', () => {
    beforeEach(async () => {
      await joinNetwork('otherWifi');
      await editLocalAddress(LOCAL_URL, NON_ADMIN_TOKEN);
    });

    it('is saved with its user’s role', () => {
      expect(getConnection()).toMatchObject({ token: NON_ADMIN_TOKEN, isAdministrator: false });
    });

    it('is not sent to the local address', () => {
      expect(hub.requests).toEqual([]);
    });

    it('changes no address and no home network', () => {
      expect(getConnection()).toMatchObject({
        baseUrl: LOCAL_URL,
        remoteUrl: REMOTE_URL,
        homeSubnets: ['192.168.1.0/24'],
      });
    });
  });
});

describe('custom headers', () => {
  beforeEach(async () => {
    remoteHub.setRequiredHeaders({ 'CF-Access-Client-Secret': 'proxy-secret' });
    await addRemoteAddress([ACCESS_HEADER]);
  });

  it('let a push through the proxy', async () => {
    await joinNetwork('cellular');

    await pushSteps(500);

    expect(remoteHub.getEntity('sensor.health_steps')?.state).toBe('500');
  });

  it('let a socket through the proxy', async () => {
    await joinNetwork('cellular');

    await expect(app.context.hub.client.openSocket()).resolves.toBeDefined();
  });

  it('are not sent to the other address', async () => {
    await pushSteps(500);

    expect(JSON.stringify(hub.requests)).not.toContain('proxy-secret');
  });

  it('stay out of unencrypted storage, as does their address', async () => {
    await joinNetwork('cellular');
    await pushSteps(500);

    expect([...app.keyValueStorage.items.values()].join()).not.toMatch(/proxy-secret|hub\.example/);
  });

  it('are deleted with their address', async () => {
    await app.runtime.removeAddress('remote');

    expect([...app.secureStorage.items.values()].join()).not.toContain('proxy-secret');
  });

  it('are tested at their own address when they change', async () => {
    await expect(addRemoteAddress([{ ...ACCESS_HEADER, value: 'wrong' }])).rejects.toMatchObject({
      code: 'proxyRefused',
    });
  });
});

it('does not test a new token away from home without a remote address', async () => {
  await joinNetwork('otherWifi');

  await expect(editLocalAddress(LOCAL_URL, NON_ADMIN_TOKEN)).rejects.toMatchObject({
    code: 'awayFromHome',
  });
});

it('saves the https address to which the saved one has begun to redirect', async () => {
  hub.setRedirect('https://homeassistant.local');
  addresses.setServer('https://homeassistant.local', remoteHub);

  await editLocalAddress(LOCAL_URL);

  expect(getConnection()?.baseUrl).toBe('https://homeassistant.local');
});

it('leaves the keychain empty when the user disconnects during the test', async () => {
  const releaseRequests = remoteHub.holdRequests();
  const result = addRemoteAddress();

  await app.runtime.disconnectHub();
  releaseRequests();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect([...app.secureStorage.items.keys()]).toEqual([]);
});

describe('with a device', () => {
  beforeEach(async () => {
    const device = await registerBareDevice(LOCAL_URL);
    await updateConnection(app.runtime.connectionStore, () => ({ device }));
  });

  it('recognizes the hub at a new address with a new token', async () => {
    await editLocalAddress(RENAMED_URL, NON_ADMIN_TOKEN);

    expect(app.context.mode).toBe('connected');
  });

  it('discards the device for another hub', async () => {
    addresses.setServer(RENAMED_URL, remoteHub);

    await editLocalAddress(RENAMED_URL, NON_ADMIN_TOKEN);

    expect(getConnection()).toMatchObject({ device: null, isSetupComplete: false });
  });

  it('starts the setup for a new token after the hub was reinstalled', async () => {
    for (const { id } of hub.listDevices()) hub.removeDevice(id);

    await editLocalAddress(LOCAL_URL, NON_ADMIN_TOKEN);

    expect(getConnection()).toMatchObject({ token: NON_ADMIN_TOKEN, isSetupComplete: false });
  });
});

describe('findHubUrl', () => {
  it.each([
    ['homeWifi', LOCAL_URL],
    ['otherWifi', REMOTE_URL],
  ] as const)('on %s returns %s', async (networkName, expectedUrl) => {
    await addRemoteAddress();
    await joinNetwork(networkName);

    expect(await app.runtime.findHubUrl()).toBe(expectedUrl);
  });
});
