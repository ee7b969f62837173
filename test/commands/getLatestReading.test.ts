import { METRIC_KEYS } from '@/metrics/catalog';
import { DEFAULT_UNITS } from '@/metrics/units';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { app, setUpTestApp } from '../support/testAppFixture';
import { connectWithPro, runCommand } from './commandFixture';

setUpTestApp();

function getLatestReading(metricKey: string) {
  return runCommand({ name: 'getLatestReading', metricKey });
}

function addSleep(minuteCount: number, endTime = app.clock.getTime() - 5 * HOUR_MS) {
  const startTime = endTime - minuteCount * MINUTE_MS;
  app.healthStore.addSample({
    metricKey: 'sleep_duration',
    value: minuteCount,
    startTime,
    endTime,
  });
}

beforeEach(() => connectWithPro());

it('returns the value, the unit, the time and a spoken sentence', async () => {
  app.addSample('heart_rate', 68);
  await app.advanceTime(2 * MINUTE_MS);

  expect(await getLatestReading('heart_rate')).toEqual({
    ok: true,
    message: 'Your heart rate was 68 beats per minute, 2 minutes ago.',
    value: 68,
    unit: 'bpm',
    sampleEnd: '2027-01-08T11:00:00.000Z',
  });
});

it('converts the value to the unit that the user chose', async () => {
  app.addSample('weight', 71.4);
  await app.runtime.preferenceStore.commitChange(() => ({ units: DEFAULT_UNITS.us }));

  expect(await getLatestReading('weight')).toMatchObject({
    message: 'Your weight was 157.4 pounds, just now.',
    value: 157.4,
    unit: 'lb',
  });
});

it.each([
  ['steps', 8432, 'You’re at 8,432 steps today.'],
  ['floors_climbed', 1, 'You’re at 1 floor today.'],
  ['water', 750, 'Your total for water today is 750 milliliters.'],
  ['blood_oxygen', 97, 'Your blood oxygen was 97 percent, just now.'],
] as const)('speaks %s = %d as "%s"', async (metricKey, value, message) => {
  app.addSample(metricKey, value);

  expect(await getLatestReading(metricKey)).toMatchObject({ message });
});

it.each([
  [444, '7 hours 24 minutes'],
  [61, '1 hour 1 minute'],
  [480, '8 hours'],
  [45, '45 minutes'],
])('speaks %i minutes of sleep as "%s"', async (minuteCount, expectedText) => {
  addSleep(minuteCount);

  expect(await getLatestReading('sleep_duration')).toMatchObject({
    message: `Your sleep duration last night was ${expectedText}.`,
    value: minuteCount,
    unit: 'min',
  });
});

it('gives the age of sleep that ended before today', async () => {
  addSleep(480, app.clock.getTime() - 3 * DAY_MS);

  expect(await getLatestReading('sleep_duration')).toMatchObject({
    message: 'Your sleep duration was 8 hours, 3 days ago.',
  });
});

it.each(['metric', 'us', 'uk'] as const)(
  'speaks no unit symbol for any metric in %s units',
  async (system) => {
    app.addReadingForEveryMetric();
    await app.runtime.preferenceStore.commitChange(() => ({ units: DEFAULT_UNITS[system] }));

    const replies = await Promise.all(METRIC_KEYS.map(getLatestReading));

    expect(replies.filter(({ ok, message }) => !ok || !/\d [a-z]{4,}/.test(message))).toEqual([]);
  },
);

it('works while the phone is offline', async () => {
  app.addSample('heart_rate', 68);
  app.networkMonitor.setNetwork('offline');

  expect(await getLatestReading('heart_rate')).toMatchObject({ ok: true, value: 68 });
});

it.each([
  ['deviceLocked', 'deviceLocked', 'Unlock your phone so Vitalume can read your health data.'],
  [
    'deferred',
    'deferred',
    'Your health data isn’t available right now. Open Vitalume on your phone.',
  ],
  [
    'accessDenied',
    'accessDenied',
    'Vitalume has no access to your heart rate. Open the app to allow it.',
  ],
  ['unknown', 'readFailed', 'Vitalume couldn’t read your heart rate. Try again.'],
] as const)('reports the health store error %s as %s', async (storeCode, errorCode, message) => {
  app.addSample('heart_rate', 68);
  app.healthStore.setReadError('heart_rate', storeCode);

  expect(await getLatestReading('heart_rate')).toEqual({ ok: false, errorCode, message });
});

it('reports a metric without samples', async () => {
  expect(await getLatestReading('weight')).toMatchObject({ ok: false, errorCode: 'noData' });
});

it.each(['mood', 'constructor', ''])('reports "%s" as an unknown metric', async (metricKey) => {
  expect(await getLatestReading(metricKey)).toMatchObject({
    ok: false,
    errorCode: 'unknownMetric',
  });
});

it('reports a metric that the platform lacks', async () => {
  app.healthStore.setUnsupportedMetrics(['stand_time']);

  expect(await getLatestReading('stand_time')).toEqual({
    ok: false,
    errorCode: 'unsupportedMetric',
    message: 'This phone doesn’t record stand time.',
  });
});
