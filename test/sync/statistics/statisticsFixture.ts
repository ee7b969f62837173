import type { MetricKey } from '@/metrics/catalog';
import type { ImportRange } from '@/stores/statisticsStore';
import { DAY_MS, HOUR_MS } from '@/time/durations';

import { parseInterval } from '../../support/januaryTimes';
import { app, hub } from '../../support/testAppFixture';

export async function connectWithPro(metricKeys: readonly MetricKey[], baseUrl?: string) {
  await app.buyPro();
  await app.connectHub(metricKeys, baseUrl);
}

export async function importHistory(range: ImportRange = 'month') {
  await app.context.statistics.startImport(range);
  await app.waitUntilIdle();
}

/** Runs a sync after `delayMs`, and waits for the update that may follow it. */
export async function syncAfterDelay(delayMs = HOUR_MS) {
  await app.advanceTime(delayMs);
  await app.runSync();
  await app.waitUntilIdle();
}

/** `dayAndTime` is an input of `parseTime`. Returns a function that deletes the sample. */
export function addSampleAt(metricKey: MetricKey, value: number, dayAndTime: string) {
  return app.healthStore.addSample({ metricKey, value, ...parseInterval(dayAndTime) });
}

export function addOldSample(metricKey: MetricKey, value: number, ageInDays: number) {
  const time = app.clock.getTime() - ageInDays * DAY_MS;
  return app.healthStore.addSample({ metricKey, value, startTime: time, endTime: time });
}

export function getStatistic(metricKey: MetricKey) {
  return hub.getStatistics(`vitalume:health_${metricKey}`);
}

export function getSums(metricKey: MetricKey) {
  return getStatistic(metricKey)?.rows.map((row) => row.sum);
}

export function getMeans(metricKey: MetricKey) {
  return getStatistic(metricKey)?.rows.map((row) => row.mean);
}

export function getImportState() {
  return app.context.statisticsStore.getState();
}

/** Returns whether an attempt has started at the clock's current time. */
export function hasStartedAttempt() {
  return getImportState().lastAttemptAt === app.clock.getTime();
}

export function getImportCommands() {
  return hub.socketMessages.filter(({ type }) => type === 'recorder/import_statistics');
}

export function removeAdministratorRights() {
  app.runtime.connectionStore.setState(({ connection }) => ({
    connection: connection && { ...connection, isAdministrator: false },
  }));
}

/** Returns a function that lists the metrics of the hourly queries made since this call. */
export function spyOnHourlyQueries() {
  const { mock } = jest.spyOn(app.healthStore, 'queryStatistics');
  return () =>
    mock.calls.filter(([, query]) => query.bucketSize === 'hour').map(([{ key }]) => key);
}

/** Makes the next hourly query of `metricKey` never settle. Resolves when that query starts. */
export function blockHourlyQuery(metricKey: MetricKey) {
  const queryStatistics = app.healthStore.queryStatistics.bind(app.healthStore);
  return new Promise<void>((resolve) => {
    const spy = jest.spyOn(app.healthStore, 'queryStatistics');
    spy.mockImplementation((metric, query) => {
      if (metric.key !== metricKey || query.bucketSize !== 'hour') {
        return queryStatistics(metric, query);
      }
      spy.mockRestore();
      resolve();
      return new Promise(() => {});
    });
  });
}

export async function startBlockedImport(metricKey: MetricKey, range: ImportRange = 'month') {
  const blockedQuery = blockHourlyQuery(metricKey);
  await app.context.statistics.startImport(range);
  await blockedQuery;
}
