import type { MetricKey } from '@/metrics/catalog';
import { BACKGROUND_TIMEOUT_MS } from '@/scheduling/backgroundDeadline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { parseTime } from '../../support/januaryTimes';
import { setUpFakeHub } from '../../support/setUpFakeHub';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import { launchWithVersion1Data } from '../../support/version1Fixture';
import {
  addOldSample,
  addSampleAt,
  blockHourlyQuery,
  getImportCommands,
  getImportState,
  getMeans,
  getStatistic,
  getSums,
  hasStartedAttempt,
  importHistory,
  removeAdministratorRights,
  spyOnHourlyQueries,
  syncAfterDelay,
} from './statisticsFixture';

setUpTestApp();

beforeEach(async () => {
  addSampleAt('steps', 9000, '7 09:00');
  addSampleAt('steps', 500, '8 09:00');
  addSampleAt('heart_rate', 60, '8 09:00');
  await app.connectHub(['steps', 'heart_rate']);
});

describe('without Pro', () => {
  it('sends the day on which a metric was enabled, and nothing earlier', async () => {
    await syncAfterDelay();

    expect(getSums('steps')).toEqual([500]);
  });

  it('completes a day whose last steps are synced the next morning', async () => {
    addSampleAt('steps', 6500, '8 20:00');
    await syncAfterDelay(9 * HOUR_MS);
    await app.context.stopContext();
    addSampleAt('steps', 3500, '8 22:30');

    app.clock.advanceTime(10 * HOUR_MS);
    await app.relaunchApp();

    expect(getStatistic('steps')?.rows.at(-1)).toEqual({
      start: parseTime('8 22:00'),
      sum: 10_500,
    });
  });

  it('sends a newly enabled metric without waiting for the next hour', async () => {
    addSampleAt('weight', 70, '8 07:00');

    await app.context.metrics.enablePushes(['weight']);
    await app.waitUntilIdle();

    expect(getMeans('weight')).toEqual([70]);
  });

  it('does not send the days on which a metric was off', async () => {
    await app.context.metrics.disablePushes(['heart_rate']);
    addSampleAt('heart_rate', 70, '9 09:00');
    addSampleAt('heart_rate', 80, '10 09:00');
    await syncAfterDelay(2 * DAY_MS);

    await app.context.metrics.enablePushes(['heart_rate']);
    await app.waitUntilIdle();

    expect(getMeans('heart_rate')).toEqual([60, 80]);
  });
});

describe('the schedule', () => {
  it.each([
    [59, false],
    [60, true],
  ])('%d minutes after an update, a sync starts another: %s', async (minutes, expected) => {
    await syncAfterDelay(minutes * MINUTE_MS);

    expect(hasStartedAttempt()).toBe(expected);
  });

  it('keeps the hourly limit across a relaunch', async () => {
    await app.advanceTime(MINUTE_MS);

    await app.relaunchApp();

    expect(hasStartedAttempt()).toBe(false);
  });

  it('waits an hour after the hub refused an update', async () => {
    hub.setRecorderEnabled(false);

    await syncAfterDelay();
    await syncAfterDelay(59 * MINUTE_MS);

    expect(hasStartedAttempt()).toBe(false);
  });

  it.each([
    ['while sync is paused', () => hub.setForcedStatus(401)],
    ['while offline', () => app.networkMonitor.setNetwork('offline')],
    ['while the phone is locked', () => app.healthStore.setDeviceLocked(true)],
    ['after it was turned off', () => app.context.statistics.setEnabled(false)],
    ['for a user who is not an administrator', removeAdministratorRights],
  ])('starts no attempt %s', async (_condition, applyCondition) => {
    await applyCondition();

    await syncAfterDelay();

    expect(hasStartedAttempt()).toBe(false);
  });

  it('continues after a sync with the clock 20 days ahead', async () => {
    await syncAfterDelay(20 * DAY_MS);
    addSampleAt('steps', 100, '9 10:00');

    await syncAfterDelay(-15 * DAY_MS);

    expect(getSums('steps')).toEqual([500, 600]);
  });

  it('delivers a push while an update is blocked', async () => {
    app.clock.advanceTime(HOUR_MS);
    await Promise.all([blockHourlyQuery('steps'), app.runSync()]);

    app.addSample('heart_rate', 75);
    await app.runSync();

    expect(app.getHubState('heart_rate')).toBe('75');
  });
});

describe('an update', () => {
  it('reads from 48 hours before the newest row, however long ago that was', async () => {
    addSampleAt('heart_rate', 65, '12 12:00');
    await syncAfterDelay(4 * DAY_MS);
    addSampleAt('heart_rate', 70, '10 11:59');
    addSampleAt('heart_rate', 80, '10 12:00');

    await syncAfterDelay(10 * DAY_MS);

    expect(getMeans('heart_rate')).toEqual([60, 80, 65]);
  });

  it('sends only the rows that changed', async () => {
    addSampleAt('steps', 100, '8 10:00');

    await syncAfterDelay();

    expect(getImportCommands()).toMatchObject([{ stats: [{ sum: 600 }] }]);
  });

  it('sends the history again to a hub that lacks the last import', async () => {
    addOldSample('heart_rate', 55, 20);
    await app.buyPro();
    await importHistory();

    hub.clearStatistic('vitalume:health_heart_rate');
    await syncAfterDelay();

    expect(getMeans('heart_rate')).toEqual([55, 60]);
  });
});

describe('where the health store has revisions', () => {
  function setRevisions(revisions: Partial<Record<MetricKey, string>>) {
    jest.spyOn(app.healthStore, 'getRevisions').mockResolvedValue(revisions);
  }

  beforeEach(async () => {
    setRevisions({ steps: '1', heart_rate: '1' });
    await syncAfterDelay();
  });

  it('reads only the metric whose revision changed', async () => {
    setRevisions({ steps: '1', heart_rate: '2' });
    const getQueriedKeys = spyOnHourlyQueries();

    await syncAfterDelay();

    expect(getQueriedKeys()).toEqual(['heart_rate']);
  });

  it('restores a deleted statistic of an unchanged metric', async () => {
    hub.clearStatistic('vitalume:health_steps');

    await syncAfterDelay();

    expect(getSums('steps')).toEqual([500]);
  });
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

  it('has ended the attempt as suspended', () => {
    expect(getImportState().interruption).toBe('suspended');
  });

  it('reads only the remaining metric when the app returns to the foreground', async () => {
    const getQueriedKeys = spyOnHourlyQueries();

    app.appState.setForeground(true);
    await app.waitUntilIdle();

    expect(getQueriedKeys()).toEqual(['heart_rate']);
  });
});

describe('another hub', () => {
  const otherHub = setUpFakeHub();

  it('receives the whole history with the next update', async () => {
    await app.buyPro();
    await importHistory();

    await app.connectHub(['steps'], otherHub.url);
    await syncAfterDelay();

    expect(otherHub.getStatistics('vitalume:health_steps')?.rows).toMatchObject([
      { sum: 9000 },
      { sum: 9500 },
    ]);
  });
});

describe('an import of version 1', () => {
  it('continues with its range', async () => {
    await launchWithVersion1Data(app);

    await syncAfterDelay();

    expect(hub.getStatistics('vitalume:health_zoe_steps')?.rows).toMatchObject([
      { sum: 9000 },
      { sum: 9500 },
    ]);
  });
});
