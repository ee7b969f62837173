import type { SampleFilter } from '@/health/HealthStore';
import { queryPlausibleReading, queryReading } from '@/health/readings';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { DAY_MS } from '@/time/durations';

import { createHealthFixture, type HealthFixture } from '../support/createHealthFixture';
import { parseInterval, parseTime } from '../support/januaryTimes';
import { createInterval } from './sampleFixtures';

let fixture: HealthFixture;

beforeEach(() => {
  fixture = createHealthFixture();
});

function getReading(metricKey: MetricKey, filter?: SampleFilter) {
  return queryReading(fixture.healthStore, getMetric(metricKey), fixture.clock, filter);
}

async function getValue(metricKey: MetricKey) {
  return (await getReading(metricKey))?.value;
}

describe.each(['weight', 'steps', 'sleep_duration'] as const)('the %s reading', (metricKey) => {
  it('is null without samples', async () => {
    expect(await getReading(metricKey)).toBeNull();
  });

  it('includes a pulled sample by default', async () => {
    await fixture.writeSample(metricKey, 60, '8 06:00', '8 07:00');

    expect(await getReading(metricKey)).toMatchObject({
      value: 60,
      sourceName: 'Binding',
      isOwn: true,
    });
  });

  it('omits a pulled sample when the filter excludes it', async () => {
    await fixture.writeSample(metricKey, 60, '8 06:00', '8 07:00');

    expect(await getReading(metricKey, { excludesOwnSamples: true })).toBeNull();
  });

  it('rejects when the health store cannot be read', async () => {
    fixture.healthStore.setDeviceLocked(true);

    await expect(getReading(metricKey)).rejects.toMatchObject({ code: 'deviceLocked' });
  });
});

describe('a latest reading', () => {
  it('is the sample that starts last', async () => {
    fixture.addSample('weight', 64.2, '8 00:00', '8 23:59', 'App');
    fixture.addSample('weight', 63.1, '8 08:15', '8 08:15', 'Scale');

    expect(await getReading('weight')).toEqual({
      value: 63.1,
      sampleEnd: parseTime('8 08:15'),
      period: null,
      sourceName: 'Scale',
      isOwn: false,
    });
  });

  it('is dated by its start while its end is in the future', async () => {
    fixture.addSample('weight', 64.2, '8 00:00', '8 23:59');

    expect(await getReading('weight')).toHaveProperty('sampleEnd', parseTime('8 00:00'));
  });

  it('ignores a sample that is dated next year', async () => {
    const nextYear = createInterval('2028-01-08T08:00Z', '2028-01-08T08:00Z');
    fixture.healthStore.addSample({ metricKey: 'blood_glucose', value: 180, ...nextYear });
    fixture.addSample('blood_glucose', 95, '8 09:00');

    expect(await getValue('blood_glucose')).toBe(95);
  });

  it.each([
    ['8 12:05', 180],
    ['8 12:06', 95],
  ])('at 12:00 with a sample of 180 dated %s is %d', async (start, expected) => {
    fixture.addSample('blood_glucose', 95, '8 09:00');
    fixture.addSample('blood_glucose', 180, start);

    expect(await getValue('blood_glucose')).toBe(expected);
  });

  it('is an implausible sample, so that the push can report it as skipped', async () => {
    fixture.addSample('blood_oxygen', 98, '8 08:00');
    fixture.addSample('blood_oxygen', 127, '8 09:00');

    expect(await getValue('blood_oxygen')).toBe(127);
  });

  it('has no age limit', async () => {
    fixture.addSample('height', 176, '8 07:00');
    fixture.clock.advanceTime(900 * DAY_MS);

    expect(await getValue('height')).toBe(176);
  });
});

describe('a daily total', () => {
  it('is the de-duplicated total of the health store', async () => {
    fixture.addSample('steps', 1000, '8 09:00', '8 09:10', 'Phone');
    fixture.addSample('steps', 1100, '8 09:00', '8 09:10', 'Watch');
    fixture.addSample('steps', 500, '8 10:00', '8 10:05', 'Phone');

    expect(await getReading('steps')).toEqual({
      value: 1600,
      sampleEnd: parseTime('8 10:05'),
      period: parseInterval('8 00:00', '9 00:00'),
      sourceName: 'Phone',
      isOwn: false,
    });
  });

  it('counts a record for the whole day in full and dates it now', async () => {
    fixture.addSample('steps', 8000, '8 00:00', '8 23:59');

    expect(await getReading('steps')).toMatchObject({
      value: 8000,
      sampleEnd: parseTime('8 12:00'),
    });
  });

  it('includes a total that is dated at the end of today', async () => {
    fixture.addSample('steps', 8000, '8 23:59');

    expect(await getValue('steps')).toBe(8000);
  });

  it('takes neither value nor source from a sample of tomorrow', async () => {
    fixture.addSample('steps', 2000, '8 07:00', '8 07:30', 'Phone');
    fixture.addSample('steps', 3000, '9 07:00', '9 07:30', 'Watch');

    expect(await getReading('steps')).toMatchObject({ value: 2000, sourceName: 'Phone' });
  });

  it('includes a late sample that is dated earlier in the day', async () => {
    fixture.addSample('steps', 2000, '8 11:00', '8 11:30');
    fixture.addSample('steps', 3000, '8 07:00', '8 07:30');

    expect(await getValue('steps')).toBe(5000);
  });

  it('decreases when a sample is deleted', async () => {
    fixture.addSample('steps', 2000, '8 07:00', '8 07:30');
    const deleteSample = fixture.addSample('steps', 3000, '8 11:00', '8 11:30');

    deleteSample();

    expect(await getValue('steps')).toBe(2000);
  });

  it('is zero, dated at midnight, when only earlier days have samples', async () => {
    fixture.addSample('steps', 2000, '7 11:00', '7 11:30');

    expect(await getReading('steps')).toMatchObject({ value: 0, sampleEnd: parseTime('8 00:00') });
  });

  it.each([
    [0, 30],
    [undefined, 31],
  ])('is %s when the last sample is %d days old', async (expected, dayCount) => {
    fixture.addSample('steps', 2000, '8 11:00', '8 11:30');
    fixture.clock.advanceTime(dayCount * DAY_MS);

    expect(await getValue('steps')).toBe(expected);
  });

  it('starts at midnight in the time zone of the phone', async () => {
    fixture.addSample('steps', 2000, '8 05:00', '8 05:30');
    fixture.addSample('steps', 300, '8 07:00', '8 07:30');
    fixture.clock.setTimeZone('America/New_York');

    expect(await getValue('steps')).toBe(300);
  });

  it('is dated now when the health store has a total but returns no sample', async () => {
    fixture.addSample('steps', 2000, '8 07:00', '8 07:30');
    jest.spyOn(fixture.healthStore, 'queryLatestSample').mockResolvedValue(null);

    expect(await getReading('steps')).toMatchObject({
      value: 2000,
      sampleEnd: parseTime('8 12:00'),
      sourceName: null,
    });
  });
});

describe('queryPlausibleReading', () => {
  async function getPlausibleValue(metricKey: MetricKey) {
    const { healthStore, clock } = fixture;
    return (await queryPlausibleReading(healthStore, getMetric(metricKey), clock))?.value;
  }

  it('returns the sample before the implausible ones', async () => {
    fixture.addSample('blood_oxygen', 98, '8 08:00');
    fixture.addSample('blood_oxygen', 127, '8 09:00');
    fixture.addSample('blood_oxygen', 255, '8 10:00');

    expect(await getPlausibleValue('blood_oxygen')).toBe(98);
  });

  it('returns nothing when every sample is implausible', async () => {
    fixture.addSample('weight', 708, '8 08:00');

    expect(await getPlausibleValue('weight')).toBeUndefined();
  });

  it('returns the total of the plausible samples', async () => {
    fixture.addSample('steps', 4000, '8 08:00', '8 09:00');
    fixture.addSample('steps', 1_000_000, '8 10:00', '8 11:00');

    expect(await getPlausibleValue('steps')).toBe(4000);
  });
});
