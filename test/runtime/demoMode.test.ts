import { DAY_MS } from '@/time/durations';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { waitUntil } from '../support/waitUntil';

setUpTestApp();

it('syncs all 38 metrics without Pro', async () => {
  await app.startDemoMode();

  expect(Object.values(app.getStatus().pushStatuses)).toEqual(Array(38).fill('sent'));
});

it('is still on after a relaunch', async () => {
  await app.startDemoMode();

  await app.relaunchApp();

  expect(app.context.mode).toBe('demo');
});

it('is disconnected when turned off without a connection', async () => {
  await app.startDemoMode();

  await app.runtime.setDemoMode(false);

  expect(app.context.mode).toBe('disconnected');
});

it('turns off on a successful connection', async () => {
  await app.startDemoMode();

  await app.runtime.connectHub({ kind: 'local', baseUrl: hub.url, token: ADMIN_TOKEN });

  expect(app.context.mode).toBe('setup');
});

it('tests a connection against the real hub', async () => {
  await app.startDemoMode();

  await expect(
    app.runtime.connectHub({ kind: 'local', baseUrl: hub.url, token: 'wrong' }),
  ).rejects.toMatchObject({ code: 'unauthorized' });
});

describe('turned on while connected', () => {
  beforeEach(async () => {
    app.addSample('weight', 71.4);
    await app.connectHub(['steps', 'weight']);
    hub.holdRequests();
    app.addSample('steps', 500);
    void app.runSync();
    await waitUntil(() => hub.requests.length === 1);

    await app.startDemoMode();
    hub.clearRequests();
    app.healthStore.callCount = 0;
    await app.advanceTime(DAY_MS);
  });

  it('makes no hub request', () => {
    expect(hub.requests).toEqual([]);
  });

  it('does not access the health store', () => {
    expect(app.healthStore.callCount).toBe(0);
  });

  it('leaves the real queue and log untouched', async () => {
    app.networkMonitor.setNetwork('offline');

    await app.runtime.setDemoMode(false);
    await app.waitUntilIdle();

    expect(app.getPendingMetricKeys()).toEqual(['steps']);
    expect(app.getLogEntries()).toMatchObject([{ metricKey: 'weight', value: 71.4 }]);
  });
});
