import { getSyncOverview } from '@/screens/dashboard/getSyncOverview';

import { app, hub } from '../../support/testAppFixture';

async function syncHeartRate(value = 72) {
  app.addSample('heart_rate', value);
  await app.runSync();
}

function getOverview() {
  return getSyncOverview(app.context, app.networkMonitor.networkName !== 'offline');
}

beforeEach(() => app.connectHub(['heart_rate', 'steps']));

it('is up to date after a delivery', async () => {
  await syncHeartRate();

  expect(getOverview()).toEqual({ status: 'upToDate', blocker: null, pendingCount: 0 });
});

it('is up to date after a pull alone', async () => {
  await app.buyPro();
  await app.saveBinding();

  expect(getOverview().status).toBe('upToDate');
});

it('reports that nothing was sent when the health store is empty', () => {
  expect(getOverview().status).toBe('nothingSent');
});

it.each([
  { httpStatus: 503, expected: { status: 'waiting', blocker: 'unreachable', pendingCount: 1 } },
  { httpStatus: 401, expected: { status: 'paused', blocker: 'unauthorized', pendingCount: 1 } },
  { httpStatus: 403, expected: { status: 'paused', blocker: 'banned', pendingCount: 1 } },
  { httpStatus: 400, expected: { status: 'failed', blocker: null, pendingCount: 0 } },
])('is $expected.status when the hub returns $httpStatus', async ({ httpStatus, expected }) => {
  hub.setForcedStatus(httpStatus);

  await syncHeartRate();

  expect(getOverview()).toEqual(expected);
});

it('stays failed when a later run delivers only another metric', async () => {
  hub.setForcedStatus(400);
  await syncHeartRate();
  hub.setForcedStatus(null);
  app.addSample('steps', 500);

  await app.context.runSync('healthChange', { metricKeys: ['steps'] });

  expect(getOverview().status).toBe('failed');
});

it('is failed when a metric cannot be read', async () => {
  app.healthStore.setReadError('steps', 'unknown');

  await syncHeartRate();

  expect(getOverview().status).toBe('failed');
});

it('waits while the phone is offline', async () => {
  app.networkMonitor.setNetwork('offline');

  await syncHeartRate();

  expect(getOverview()).toEqual({ status: 'waiting', blocker: 'offline', pendingCount: 1 });
});

it('reports a rejected token also while the phone is offline', async () => {
  hub.setForcedStatus(401);
  await syncHeartRate();

  app.networkMonitor.setNetwork('offline');

  expect(getOverview().blocker).toBe('unauthorized');
});

it('is paused when the queue cannot be stored', async () => {
  app.keyValueStorage.canWrite = false;

  await syncHeartRate();

  expect(getOverview()).toMatchObject({ status: 'paused', blocker: 'storageFailed' });
});

it('reports an entity that another phone has overwritten', async () => {
  await syncHeartRate();
  hub.setEntity('sensor.health_heart_rate', '55');

  await app.runSync();

  expect(getOverview().status).toBe('overwritten');
});

it('reports a deferred read when the phone was locked', async () => {
  await syncHeartRate();
  app.healthStore.setDeviceLocked(true);

  await syncHeartRate(80);

  expect(getOverview().status).toBe('readDeferred');
});

it('ignores the network in demo mode', async () => {
  await app.startDemoMode();

  app.networkMonitor.setNetwork('offline');

  expect(getOverview()).toMatchObject({ status: 'demo', blocker: null });
});
