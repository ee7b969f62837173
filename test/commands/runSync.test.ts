import { app, hub } from '../support/testAppFixture';
import { leaveHomeNetwork, runCommand } from './commandFixture';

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

it('says so when no metric is turned on', async () => {
  await app.context.disablePush('steps');
  await app.context.disablePush('heart_rate');

  expect(await runSync()).toMatchObject({
    ok: true,
    message: 'There’s nothing to sync yet. Turn on a metric in Vitalume.',
  });
});

it('counts the queued readings while offline', async () => {
  app.networkMonitor.setNetwork('offline');

  expect(await runSync()).toMatchObject({
    ok: false,
    message: 'Your phone is offline. 2 readings are queued until it reconnects.',
  });
});

it('counts the queued readings while away from home', async () => {
  await leaveHomeNetwork();

  expect(await runSync()).toMatchObject({
    ok: false,
    message: 'You’re away from home. 2 readings are queued until you’re back.',
  });
});

it.each([
  [401, 'unauthorized', 'Your hub rejected the token. Update it in Vitalume on your phone.'],
  [403, 'banned', 'Your hub has blocked your phone. Open Vitalume on it to see how to fix that.'],
  [503, 'unreachable', 'Vitalume can’t reach your hub. 2 readings are queued for another try.'],
  [400, 'syncFailed', 'Some readings didn’t sync. The sync log in Vitalume says why.'],
])('reports HTTP status %i as %s', async (status, errorCode, message) => {
  hub.setForcedStatus(status);

  expect(await runSync()).toMatchObject({ ok: false, errorCode, message });
});

it('asks to unlock a locked phone', async () => {
  app.healthStore.setDeviceLocked(true);

  expect(await runSync()).toMatchObject({ ok: false, errorCode: 'deviceLocked' });
});

it('succeeds and mentions a metric without access', async () => {
  app.healthStore.setAccessDenied('steps', true);

  expect(await runSync()).toMatchObject({
    ok: true,
    message: 'Synced, except for 1 metric that Vitalume has no access to.',
  });
});
