import { range } from 'd3-array';

import { HOUR_MS } from '@/time/durations';

import { getLocalTime, type RealHubApp, setUpRealHub } from './realHubFixture';

const { hub, createApp } = setUpRealHub();

/** Sends a year in which each past day has 100 steps and a heart rate of 61.3 in every hour. */
async function sendYear() {
  const app = createApp();
  const times = range(getLocalTime('00:30', -364), getLocalTime('00:00'), HOUR_MS);
  app.healthStore.addSamples(
    times.flatMap((time) => [
      { metricKey: 'steps', value: 100, startTime: time, endTime: time },
      { metricKey: 'heart_rate', value: 61.3, startTime: time, endTime: time },
    ]),
  );
  await app.setUpSync(['steps', 'heart_rate']);
  await app.buyPro();
  await app.context.statistics.startImport('year');
  await app.waitUntilIdle();
  return app;
}

async function fetchDailyValues(statisticId: string, type: 'change' | 'max') {
  const rowsById = await hub.sendCommand('recorder/statistics_during_period', {
    statistic_ids: [statisticId],
    start_time: new Date(getLocalTime('00:00', -400)).toISOString(),
    period: 'day',
    types: [type],
  });
  return rowsById[statisticId]?.map((row: Record<string, number>) => row[type]);
}

async function runNextUpdate(app: RealHubApp) {
  app.setTime(Date.now() + HOUR_MS);
  await app.runSync();
  await app.waitUntilIdle();
}

it('has stored the whole year when Send history completes', async () => {
  await sendYear();

  expect(await fetchDailyValues('vitalume:health_heart_rate', 'max')).toEqual(
    Array(364).fill(61.3),
  );
});

it('raises only its own day for a late sample', async () => {
  const app = await sendYear();
  const time = getLocalTime('20:00', -2);

  app.healthStore.addSample({ metricKey: 'steps', value: 600, startTime: time, endTime: time });
  await runNextUpdate(app);

  const dailySteps = await fetchDailyValues('vitalume:health_steps', 'change');
  expect(dailySteps.slice(-3)).toEqual([2400, 3000, 2400]);
});

it('restores the year after the statistic was deleted', async () => {
  const app = await sendYear();

  await hub.sendCommand('recorder/clear_statistics', { statistic_ids: ['vitalume:health_steps'] });
  await runNextUpdate(app);

  expect(await fetchDailyValues('vitalume:health_steps', 'change')).toEqual(Array(364).fill(2400));
});
