import { createHmac } from 'node:crypto';

import { base32 } from '@scure/base';

import { setUpHubAddresses } from '../support/setUpHubAddresses';
import { RealHub } from './RealHub';
import { type RealHubApp, setUpRealHub } from './realHubFixture';

const LOCAL_URL = 'http://homeassistant.local:8123';
const LOGIN = { username: 'vitalume-sign-in', password: ' pässword & "quotes" ' };
const CODE_PERIOD_MS = 30_000;

const addresses = setUpHubAddresses();

// Declared before the hub's hooks, which send requests.
beforeEach(() => {
  addresses.setServer(hub.url, hub);
  addresses.setServer(LOCAL_URL, hub);
});

const { hub, createApp } = setUpRealHub();
let app: RealHubApp;
let userId: string;

beforeEach(async () => {
  userId = await hub.createUser(LOGIN.username, LOGIN.password, 'member');
  app = createApp();
  await app.acceptDisclaimer();
});

afterEach(() => hub.sendCommand('config/auth/delete', { user_id: userId }));

function signIn(password = LOGIN.password) {
  return app.runtime.signIn({ kind: 'local', baseUrl: 'homeassistant.local', ...LOGIN, password });
}

function getConnection() {
  return app.runtime.connectionStore.getState().connection;
}

function sendCommandAsUser(type: string, parameters?: object) {
  return new RealHub(hub.url, getConnection()!.token).sendCommand(type, parameters);
}

/** Returns the current one-time password of RFC 6238. */
function generateCode(secret: string) {
  const counter = Buffer.alloc(8);
  counter.writeUInt32BE(Math.floor(Date.now() / CODE_PERIOD_MS), 4);
  const digest = createHmac('sha1', base32.decode(secret)).update(counter).digest();
  const value = digest.readUInt32BE(digest.readUInt8(19) & 0xf) & 0x7fffffff;
  return String(value % 1_000_000).padStart(6, '0');
}

describe('a user who is not an administrator', () => {
  beforeEach(() => signIn());

  it('signs in', () => {
    expect(getConnection()).toMatchObject({
      baseUrl: 'http://homeassistant.local:8123',
      userName: 'vitalume-sign-in',
      isAdministrator: false,
      hasMobileApp: true,
    });
  });

  it('keeps only the long-lived token', async () => {
    expect(await sendCommandAsUser('auth/refresh_tokens')).toMatchObject([
      { type: 'long_lived_access_token' },
    ]);
  });

  it('causes no failed login with three tests, the setup and a sync run', async () => {
    for (let testIndex = 0; testIndex < 3; testIndex++) {
      await app.startSetup(getConnection()!.token, LOCAL_URL);
    }
    app.transport = 'device';
    await app.finishSetup(['steps']);

    expect(await hub.hasFailedLogin()).toBe(false);
  });

  it('passes the challenge and pushes through a VPN', async () => {
    app.transport = 'device';
    await app.finishSetup(['steps']);
    app.networkMonitor.setNetwork('cellular');
    app.addSample('steps', 500);

    const { code } = await app.runSync();

    expect([code, await hub.getState('sensor.health_steps')]).toEqual(['upToDate', '500']);
  });

  it('fails the challenge once the hub has no such device', async () => {
    app.transport = 'device';
    await app.finishSetup(['steps']);

    await hub.resetHub();

    await expect(app.context.hub.client.getConfig()).rejects.toMatchObject({
      code: 'deviceUnknown',
    });
  });
});

it('reports a wrong password', async () => {
  await expect(signIn('wrong')).rejects.toMatchObject({ code: 'loginRejected' });
});

it('reports a deactivated user', async () => {
  await hub.sendCommand('config/auth/update', { user_id: userId, is_active: false });

  await expect(signIn()).rejects.toMatchObject({ code: 'loginBlocked' });
});

describe('with an authenticator', () => {
  let secret: string;

  beforeEach(async () => {
    await signIn();
    const flow = await sendCommandAsUser('auth/setup_mfa', { mfa_module_id: 'totp' });
    secret = flow.description_placeholders.code;
    await sendCommandAsUser('auth/setup_mfa', {
      flow_id: flow.flow_id,
      user_input: { code: generateCode(secret) },
    });
    app = createApp();
  });

  it('signs in with the code', async () => {
    await app.runtime.submitSignInCode((await signIn())!, generateCode(secret));

    expect(getConnection()?.userName).toBe('vitalume-sign-in');
  });

  it('reports a wrong code', async () => {
    const wrongCode = generateCode('A'.repeat(32));

    await expect(app.runtime.submitSignInCode((await signIn())!, wrongCode)).rejects.toMatchObject({
      code: 'codeRejected',
    });
  });
});
