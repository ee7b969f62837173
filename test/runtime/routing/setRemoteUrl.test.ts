import { ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { app } from '../../support/testAppFixture';
import {
  addRemoteAddress,
  getConnection,
  joinNetwork,
  LOCAL_URL,
  pushSteps,
  REMOTE_URL,
  remoteHub,
} from './routingFixture';

jest.mock('@/hub/hubHttp');

beforeEach(() => app.connectHub(['steps'], LOCAL_URL));

it('keeps the address across a relaunch', async () => {
  await addRemoteAddress();

  await app.relaunchApp();

  expect(getConnection()?.remoteUrl).toBe('https://hub.example');
});

it('keeps the address out of unencrypted storage', async () => {
  await addRemoteAddress();
  await joinNetwork('cellular');
  await pushSteps(500);

  expect([...app.keyValueStorage.items.values()].join()).not.toContain('hub.example');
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

it('sends nothing to an address that was removed', async () => {
  await addRemoteAddress();
  await app.runtime.setRemoteUrl(null);
  await joinNetwork('otherWifi');

  await pushSteps(500);

  expect(remoteHub.requests).toEqual([]);
});

it('keeps the address when the local address changes and the token does not', async () => {
  await addRemoteAddress();

  await app.runtime.connectHub({
    kind: 'local',
    baseUrl: 'http://renamed.local',
    token: ADMIN_TOKEN,
  });

  expect(getConnection()?.remoteUrl).toBe('https://hub.example');
});

it('leaves the keychain empty when the user disconnects during the test', async () => {
  const releaseRequests = remoteHub.holdRequests();
  const result = app.runtime.setRemoteUrl(REMOTE_URL);

  await app.runtime.disconnectHub();
  releaseRequests();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect([...app.secureStorage.items.keys()]).toEqual([]);
});
