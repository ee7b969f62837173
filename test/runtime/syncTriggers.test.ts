import { HOUR_MS } from '@/time/durations';

import { app } from '../support/testAppFixture';

function setBackgroundEnabled(backgroundEnabled: boolean) {
  return app.runtime.preferenceStore.commitChange(() => ({ backgroundEnabled }));
}

beforeEach(async () => {
  await app.connectHub(['steps', 'heart_rate']);
  app.addSample('steps', 500);
});

it('pushes within 250 ms of a change notification', async () => {
  await app.advanceTime(250);

  expect(app.getHubState('steps')).toBe('500');
});

it('coalesces a burst of notifications into one request per metric', async () => {
  app.addSample('steps', 500);
  app.addSample('heart_rate', 68);

  await app.advanceTime(250);

  expect(app.getPushRequests()).toHaveLength(2);
});

it('pushes on a change of a metric that was enabled later', async () => {
  await app.context.metrics.enablePushes(['weight']);
  await app.waitUntilIdle();

  app.addSample('weight', 71.4);
  await app.advanceTime(250);

  expect(app.getHubState('weight')).toBe('71.4');
});

it('pushes when the app returns to the foreground', async () => {
  app.appState.setForeground(false);

  app.appState.setForeground(true);
  await app.waitUntilIdle();

  expect(app.getHubState('steps')).toBe('500');
});

it('pushes on launch', async () => {
  await app.relaunchApp();

  expect(app.getHubState('steps')).toBe('500');
});

it('pushes a zero total at local midnight', async () => {
  await app.advanceTime(12 * HOUR_MS - 1);

  await app.advanceTime(1);

  expect(app.getPushRequests().map(({ body }) => body)).toMatchObject([
    { state: '500' },
    { state: '0' },
  ]);
});

it('pushes from a background task that starts before the stores have loaded', async () => {
  app.appState.setForeground(false);
  await app.restartProcess();

  await app.backgroundScheduler.runTask();

  expect(app.getHubState('steps')).toBe('500');
});

it('registers background delivery for the enabled metrics', () => {
  expect(app.healthStore.backgroundMetricKeys).toEqual(['steps', 'heart_rate']);
});

describe('with background sync off', () => {
  beforeEach(() => setBackgroundEnabled(false));

  it('stops background delivery', () => {
    expect(app.healthStore.backgroundMetricKeys).toEqual([]);
  });

  it('unregisters the background task', () => {
    expect(app.backgroundScheduler.isEnabled).toBe(false);
  });

  it('pushes nothing on a launch in the background', async () => {
    app.appState.setForeground(false);

    await app.relaunchApp();

    expect(app.getPushRequests()).toEqual([]);
  });

  it('pushes nothing when the network changes in the background', async () => {
    app.appState.setForeground(false);

    app.networkMonitor.setNetwork('cellular');
    await app.waitUntilIdle();

    expect(app.getPushRequests()).toEqual([]);
  });

  it('still pushes changes in the foreground', async () => {
    await app.advanceTime(250);

    expect(app.getHubState('steps')).toBe('500');
  });
});
