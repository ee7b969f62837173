import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { leaveHomeNetwork, runCommand } from './commandFixture';

setUpTestApp();

function runSync() {
  return runCommand({ name: 'runSync' });
}

beforeEach(async () => {
  await app.connectHub(['steps', 'heart_rate']);
  app.addSample('steps', 8432);
  app.addSample('heart_rate', 68);
});

it('pushes new readings for a free user', async () => {
  expect(await runSync()).toMatchObject({ ok: true, message: 'Synced. Your hub is up to date.' });
  expect(app.getHubState('steps')).toBe('8432');
});

it('returns the watch snapshot of after the run', async () => {
  const { watchSnapshot } = await runSync();

  expect(watchSnapshot?.lastPushAt).toBe(Date.parse('2027-01-08T11:00:00Z'));
});

it('reports that no metric is turned on', async () => {
  await app.context.metrics.disablePushes(['steps']);
  await app.context.metrics.disablePushes(['heart_rate']);

  expect(await runSync()).toMatchObject({
    ok: true,
    message: 'There’s nothing to sync yet. Turn on a metric in Vitalume.',
  });
});

it('counts the queued readings while offline', async () => {
  app.networkMonitor.setNetwork('offline');

  expect(await runSync()).toMatchObject({
    ok: false,
    message: 'Your phone is offline. 2 readings are queued.',
  });
});

it('counts the queued readings while away from home', async () => {
  await leaveHomeNetwork();

  expect(await runSync()).toMatchObject({
    ok: false,
    message:
      'You’re away from home. Join your home Wi-Fi or add a remote address. 2 readings are queued.',
  });
});

it.each([
  [401, 'Your hub rejected the token. Update it in Vitalume on your phone. 2 readings are queued.'],
  [503, 'Your hub isn’t ready. It may be restarting. 2 readings are queued.'],
  [422, 'Your hub refused the request. Its log may say why.'],
])('reports HTTP status %i', async (status, message) => {
  hub.setForcedStatus(status);

  expect(await runSync()).toMatchObject({ ok: false, message });
});

it('asks to unlock a locked phone', async () => {
  app.healthStore.setDeviceLocked(true);

  expect(await runSync()).toMatchObject({ ok: false, errorCode: 'deviceLocked' });
});

it('succeeds and mentions a metric without access', async () => {
  app.healthStore.setAccessDenied('steps', true);

  expect(await runSync()).toMatchObject({
    ok: true,
    message: 'Vitalume has no access to 1 metric, so it wasn’t synced.',
  });
});
