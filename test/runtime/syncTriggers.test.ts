import { HOUR_MS, SECOND_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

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

it('sends 60 changes in 4 s with five requests', async () => {
  for (let changeCount = 1; changeCount < 60; changeCount += 1) {
    await app.advanceTime(66);
    app.addSample('steps', 1);
  }
  await app.advanceTime(SECOND_MS);

  expect(app.getPushRequests()).toHaveLength(5);
});

it('makes one run when the background task launches the app', async () => {
  app.appState.setForeground(false);
  const previousRunCount = app.getRuns().length;
  await app.restartProcess();

  await app.backgroundScheduler.runTask();

  expect(app.getRuns().length - previousRunCount).toBe(1);
});

it('repeats a deferred read while the app is open', async () => {
  app.healthStore.setReadError('steps', 'deferred');
  await app.advanceTime(SECOND_MS);
  app.healthStore.setReadError('steps', null);

  await app.advanceTime(30 * SECOND_MS);

  expect(app.getHubState('steps')).toBe('500');
});

it('repeats a deferred read at the next notification of another metric', async () => {
  app.appState.setForeground(false);
  app.healthStore.setDeviceLocked(true);
  await app.advanceTime(SECOND_MS);
  app.healthStore.setDeviceLocked(false);

  app.addSample('heart_rate', 68);
  await app.advanceTime(SECOND_MS);

  expect(app.getHubState('steps')).toBe('500');
});

it('contacts an unreachable hub on the backoff schedule, with nothing pending', async () => {
  await app.advanceTime(SECOND_MS);
  hub.setConnectionDropped(true);
  await app.runSync();
  const failureTime = app.clock.getTime();

  for (let stepCount = 0; stepCount < 30; stepCount += 1) await app.advanceTime(30 * SECOND_MS);

  const retries = app.getRuns().filter(({ trigger }) => trigger === 'retryDue');
  expect(retries.map(({ finishedAt }) => (finishedAt - failureTime) / SECOND_MS)).toEqual([
    750, 150, 30,
  ]);
});

describe('when the background registration fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(app.backgroundScheduler, 'setEnabled')
      .mockRejectedValueOnce(new Error('Unavailable'));
    await app.relaunchApp();
  });

  it('reports the failure', () => {
    expect(app.context.activityStore.getState().hasBackgroundRegistrationFailed).toBe(true);
  });

  it('clears the failure after a later registration', async () => {
    app.appState.setForeground(false);
    app.appState.setForeground(true);
    await app.waitUntilIdle();

    expect(app.context.activityStore.getState().hasBackgroundRegistrationFailed).toBe(false);
  });
});
