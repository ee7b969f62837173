import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { app, hub } from '../support/testAppFixture';

function connectWithToken(token: string) {
  return app.runtime.connectHub({ kind: 'local', baseUrl: hub.url, token });
}

it('starts the setup after a first connection', async () => {
  await connectWithToken(ADMIN_TOKEN);

  expect(app.context.mode).toBe('setup');
});

it('sets the hub status to ok', async () => {
  await connectWithToken(ADMIN_TOKEN);

  expect(app.context.statusStore.getState().hubStatus).toBe('ok');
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
