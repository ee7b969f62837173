import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import { getConnection } from './addressFixture';

setUpTestApp();

function connectWithToken(token: string) {
  return app.runtime.connectHub({ kind: 'local', baseUrl: hub.url, token });
}

it('starts the setup after a first connection', async () => {
  await connectWithToken(ADMIN_TOKEN);

  expect(app.context.mode).toBe('setup');
});

it('pushes nothing before the setup is complete, even after a relaunch', async () => {
  app.addSample('steps', 500);
  await connectWithToken(ADMIN_TOKEN);

  await app.relaunchApp();

  expect(app.getPushRequests()).toEqual([]);
});

it('saves nothing when the test fails', async () => {
  await expect(connectWithToken('wrong')).rejects.toMatchObject({ code: 'unauthorized' });

  expect([...app.secureStorage.items.keys()]).toEqual([]);
});

it('stays disconnected when the keychain cannot be written', async () => {
  app.secureStorage.canWrite = false;

  await expect(connectWithToken(ADMIN_TOKEN)).rejects.toThrow('Cannot write');

  expect(app.context.mode).toBe('disconnected');
});

it('keeps the working connection when an edit fails', async () => {
  await app.connectHub(['steps']);
  await expect(connectWithToken('wrong')).rejects.toMatchObject({ code: 'unauthorized' });

  app.addSample('steps', 500);
  await app.runSync();

  expect(app.getHubState('steps')).toBe('500');
});

it('keeps the URL and the token out of unencrypted storage, also after a failed push', async () => {
  await app.connectHub(['steps']);
  hub.setForcedStatus(400);
  app.addSample('steps', 500);
  await app.runSync();

  const storedText = [...app.keyValueStorage.items.values()].join();

  expect(
    [new URL(hub.url).host, ADMIN_TOKEN].filter((secret) => storedText.includes(secret)),
  ).toEqual([]);
});

it('saves the origin of a pasted page and the token of a pasted header', async () => {
  const baseUrl = ` ${new URL(hub.url).host}/lovelace/0 `;

  await app.runtime.connectHub({ kind: 'local', baseUrl, token: `Bearer ${ADMIN_TOKEN}\n` });

  expect(getConnection()).toMatchObject({ baseUrl: hub.url, token: ADMIN_TOKEN });
});

it('sends no token to an address that redirects', async () => {
  hub.setRedirect(`${hub.url}/login`);

  await expect(connectWithToken(ADMIN_TOKEN)).rejects.toMatchObject({ code: 'proxyLogin' });

  expect(JSON.stringify(hub.requests)).not.toContain(ADMIN_TOKEN);
});

it('causes no failed login in three tests by a user who is not an administrator', async () => {
  for (let testIndex = 0; testIndex < 3; testIndex++) await connectWithToken(NON_ADMIN_TOKEN);

  expect(hub.getFailedLoginCount()).toBe(0);
});

it('pushes behind a proxy that forwards everything except the WebSocket', async () => {
  hub.failRequests(({ name }) => name === 'GET /api/websocket');
  app.addSample('steps', 500);

  await app.connectHub(['steps']);

  expect([getConnection()?.userName, app.getHubState('steps')]).toEqual([null, '500']);
});

describe.each([401, 403, 404, 405])('behind a proxy that returns %i for other routes', (status) => {
  beforeEach(async () => {
    hub.setBlockedRouteStatus(status);
    app.addSample('steps', 500);
    await app.connectHub(['steps']);
  });

  it('pushes', () => {
    expect(app.getHubState('steps')).toBe('500');
  });

  it('is up to date', () => {
    expect(app.getStatus().code).toBe('upToDate');
  });

  it('restores a state that the hub lost', async () => {
    hub.restart();

    await app.runSync('foreground');

    expect(app.getHubState('steps')).toBe('500');
  });

  it('pulls', async () => {
    hub.setEntity('sensor.scale_weight', '70.9', undefined, app.clock.getTime());
    await app.buyPro();

    await app.saveBinding();

    expect(app.healthStore.getWrittenSamples()).toMatchObject([{ value: 70.9 }]);
  });
});

describe('with another address and another token', () => {
  beforeEach(async () => {
    await app.buyPro();
    app.addSample('steps', 500);
    await app.connectHub(['steps', 'blood_oxygen']);
    await app.runtime.connectionStore.commitChange(({ connection }) => ({
      connection: connection && { ...connection, baseUrl: 'http://localhost:1', token: 'previous' },
    }));
    await app.context.statusStore.commitChange(() => ({ pauseCode: 'unauthorized' }));
    await connectWithToken(ADMIN_TOKEN);
  });

  it('starts the setup again', () => {
    expect(app.context.mode).toBe('setup');
  });

  it("does not take that hub's entities for its own", async () => {
    const existingEntities = await app.context.household.findExistingEntities(null);

    expect(existingEntities?.entityIds).toContain('sensor.health_steps');
  });

  it("clears the previous hub's pause", () => {
    expect(app.context.statusStore.getState().pauseCode).toBeNull();
  });

  it('keeps the Pro metrics enabled', async () => {
    await app.runtime.completeSetup(['steps']);

    expect(app.getSetting('blood_oxygen').pushEnabled).toBe(true);
  });
});
