import { BACKGROUND_TIMEOUT_MS } from '@/scheduling/backgroundDeadline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { app, hub } from '../../support/testAppFixture';
import {
  addOldSample,
  addSampleAt,
  blockHourlyQuery,
  connectWithPro,
  getHandshakeCount,
  getImportState,
  getMeans,
  getSums,
  importHistory,
  syncAfterDelay,
} from './statisticsFixture';

beforeEach(async () => {
  addSampleAt('steps', 500, '8 09:00');
  addSampleAt('heart_rate', 60, '8 09:00');
  await connectWithPro(['steps', 'heart_rate']);
  await importHistory();
  hub.clearRequests();
});

it.each([
  [0, 59],
  [1, 60],
])('opens %d sockets for a sync %d minutes after the import', async (expectedCount, minutes) => {
  await syncAfterDelay(minutes * MINUTE_MS);

  expect(getHandshakeCount()).toBe(expectedCount);
});

it('keeps the hourly limit across a relaunch', async () => {
  await app.relaunchApp();

  expect(getHandshakeCount()).toBe(0);
});

it('waits an hour after a failed update', async () => {
  hub.setRecorderEnabled(false);

  await syncAfterDelay();
  await syncAfterDelay(59 * MINUTE_MS);

  expect(getHandshakeCount()).toBe(1);
});

it('reads from 48 hours before the last import, however long ago that was', async () => {
  addSampleAt('heart_rate', 70, '6 11:59');
  addSampleAt('heart_rate', 80, '6 12:00');

  await syncAfterDelay(10 * DAY_MS);

  expect(getMeans('heart_rate')).toEqual([80, 60]);
});

it('sends the whole range of a newly enabled metric', async () => {
  addOldSample('weight', 70, 20);
  await app.context.metrics.enablePushes(['weight']);

  await syncAfterDelay();

  expect(getMeans('weight')).toEqual([70]);
});

it('sends the whole range once a silently denied metric becomes readable', async () => {
  addOldSample('weight', 70, 20);
  app.healthStore.setReadAccessDisclosed(false);
  app.healthStore.setAccessDenied('weight', true);
  await app.context.metrics.enablePushes(['weight']);
  await syncAfterDelay();

  app.healthStore.setAccessDenied('weight', false);
  await syncAfterDelay();

  expect(getMeans('weight')).toEqual([70]);
});

it('delivers a push while an update is blocked', async () => {
  app.clock.advanceTime(HOUR_MS);
  await Promise.all([blockHourlyQuery('steps'), app.runSync()]);

  app.addSample('heart_rate', 75);
  await app.runSync();

  expect(app.getHubState('heart_rate')).toBe('75');
});

it.each([
  ['without Pro', () => app.revokePro()],
  ['while sync is paused', () => app.context.statusStore.setState({ hubStatus: 'unauthorized' })],
  ['while offline', () => app.networkMonitor.setNetwork('offline')],
  ['while the phone is locked', () => app.healthStore.setDeviceLocked(true)],
  ['after it was turned off', () => app.context.statistics.disableImport()],
])('opens no socket %s', async (_condition, applyCondition) => {
  await applyCondition();

  await syncAfterDelay();

  expect(getHandshakeCount()).toBe(0);
});

it('starts no attempt while away from home', async () => {
  app.context.statusStore.setState({ hubStatus: 'awayFromHome' });
  app.clock.advanceTime(HOUR_MS);

  await app.context.engine.runSync('healthChange');
  await app.waitUntilIdle();

  expect(getHandshakeCount()).toBe(0);
});

describe('after the background timeout', () => {
  beforeEach(async () => {
    app.appState.setForeground(false);
    app.clock.advanceTime(HOUR_MS);
    addSampleAt('steps', 100, '8 10:00');
    addSampleAt('heart_rate', 70, '8 10:00');
    await Promise.all([blockHourlyQuery('heart_rate'), app.runSync()]);
    await app.advanceTime(BACKGROUND_TIMEOUT_MS);
  });

  it('has ended the attempt and kept the metrics that were sent', () => {
    expect(getImportState().interruption).toBe('suspended');
    expect(getSums('steps')).toEqual([500, 600]);
  });

  it('does not retry in the background within the hour', async () => {
    await syncAfterDelay(15 * MINUTE_MS);

    expect(getHandshakeCount()).toBe(1);
  });

  it('resumes with the unsent metric when the app returns to the foreground', async () => {
    const blockedQuery = blockHourlyQuery('steps');

    app.appState.setForeground(true);
    await blockedQuery;

    expect(getMeans('heart_rate')).toEqual([60, 70]);
  });
});
