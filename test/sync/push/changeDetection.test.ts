import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

describe('an unchanged reading', () => {
  beforeEach(async () => {
    app.addSample('steps', 2000);
    await app.connectHub(['steps']);
    await app.runSync();
  });

  it('is not sent again', () => {
    expect(app.getPushRequests()).toEqual([]);
  });

  it('is not logged again', () => {
    expect(app.getLogEntries()).toMatchObject([{ metricKey: 'steps', value: 2000, result: 'ok' }]);
  });
});

it('sends a total that a late, earlier-dated sample raised', async () => {
  app.addSample('steps', 2000);
  await app.connectHub(['steps']);

  const endTime = app.clock.getTime() - 3 * HOUR_MS;
  app.healthStore.addSample({
    metricKey: 'steps',
    value: 3000,
    startTime: endTime - HOUR_MS,
    endTime,
  });
  await app.runSync();

  expect(app.getHubState('steps')).toBe('5000');
});

it('sends a total that a deleted sample lowered', async () => {
  app.addSample('steps', 2000);
  const deleteSample = app.addSample('steps', 3000);
  await app.connectHub(['steps']);

  deleteSample();
  await app.runSync();

  expect(app.getHubState('steps')).toBe('2000');
});

it('sends a new sample that has the same value', async () => {
  app.addSample('heart_rate', 68);
  await app.connectHub(['heart_rate']);

  app.clock.advanceTime(MINUTE_MS);
  app.addSample('heart_rate', 68);
  await app.runSync();

  expect(app.getPushRequests()).toHaveLength(1);
});

it('sends nothing for a metric without samples', async () => {
  await app.connectHub(['steps']);

  expect(app.getHubState('steps')).toBeUndefined();
});

it('sends nothing for a metric that is not enabled', async () => {
  app.addSample('weight', 71.4);

  await app.connectHub(['steps']);

  expect(app.getHubState('weight')).toBeUndefined();
});

it('does not send a queued reading whose sample was deleted', async () => {
  await app.connectHub(['weight']);
  app.networkMonitor.setNetwork('offline');
  const deleteSample = app.addSample('weight', 17.4);
  await app.runSync();

  deleteSample();
  app.networkMonitor.setNetwork('homeWifi');
  await app.runSync();

  expect(app.getHubState('weight')).toBeUndefined();
});

it('skips a reading outside the plausible range', async () => {
  app.addSample('weight', 7140);

  await app.connectHub(['weight']);

  expect(app.getLogEntries()).toMatchObject([
    {
      result: 'skipped',
      value: 7140,
      code: 'outOfRange',
      range: { min: 0.2, max: 700 },
    },
  ]);
});

it('logs denied access as one skip, however many runs find it', async () => {
  app.healthStore.setAccessDenied('steps', true);
  await app.connectHub(['steps']);

  await app.runSync();

  expect(app.getLogEntries()).toMatchObject([
    { metricKey: 'steps', result: 'skipped', code: 'accessDenied' },
  ]);
});

it('sends the other metrics when one cannot be read', async () => {
  app.healthStore.setReadError('steps', 'unknown');
  app.addSample('weight', 71.4);

  await app.connectHub(['steps', 'weight']);

  expect(app.getHubState('weight')).toBe('71.4');
});

describe.each(['deviceLocked', 'deferred'] as const)('a read that fails with %s', (errorCode) => {
  it('logs nothing', async () => {
    app.healthStore.setReadError('steps', errorCode);

    await app.connectHub(['steps']);

    expect(app.getLogEntries()).toEqual([]);
  });

  it('is named in the result of the run', async () => {
    app.healthStore.setReadError('steps', errorCode);
    await app.connectHub(['steps']);

    expect(await app.runSync()).toMatchObject({ readDeferral: errorCode, failedCount: 0 });
  });

  it('does not block a queued push', async () => {
    await app.connectHub(['steps']);
    app.networkMonitor.setNetwork('offline');
    app.addSample('steps', 500);
    await app.runSync();

    app.healthStore.setReadError('steps', errorCode);
    app.networkMonitor.setNetwork('homeWifi');
    await app.runSync();

    expect(app.getHubState('steps')).toBe('500');
  });
});
