import type { SampleFilter } from '@/health/HealthStore';
import { queryReading } from '@/health/queryReading';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { DAY_MS } from '@/time/durations';

import { createHealthFixture, type HealthFixture } from '../support/createHealthFixture';
import { parseInterval, parseTime } from '../support/januaryTimes';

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
  it('is the sample with the newest end time', async () => {
    fixture.addSample('heart_rate', 61, '8 07:00', '8 09:00', 'Watch');
    fixture.addSample('heart_rate', 88, '8 08:00');

    expect(await getReading('heart_rate')).toEqual({
      value: 61,
      sampleEnd: parseTime('8 09:00'),
      period: null,
      sourceName: 'Watch',
      isOwn: false,
    });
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

describe('sleep duration', () => {
  it('is the union of the asleep intervals of all sources', async () => {
    fixture.addSleep('asleep', '7 23:00', '8 06:30', 'Watch');
    fixture.addSleep('asleep', '7 23:10', '8 06:40', 'Ring');
    fixture.addSleep('inBed', '7 22:30', '8 07:00', 'Phone');

    expect(await getReading('sleep_duration')).toEqual({
      value: 460,
      sampleEnd: parseTime('8 06:40'),
      period: parseInterval('7 23:00', '8 06:40'),
      sourceName: 'Ring',
      isOwn: false,
    });
  });

  it.each([
    ['8 03:40', 440],
    ['8 05:00', 360],
    ['8 05:01', 240],
  ])('with a gap from 8 03:00 to %s is %d minutes', async (gapEnd, expected) => {
    fixture.addSleep('asleep', '7 23:00', '8 03:00');
    fixture.addSleep('asleep', gapEnd, '8 07:00');

    expect(await getValue('sleep_duration')).toBe(expected);
  });

  it('ignores a nap on the same date', async () => {
    fixture.addSleep('asleep', '6 23:00', '7 07:00');
    fixture.addSleep('asleep', '7 14:00', '7 14:45');

    expect(await getReading('sleep_duration')).toMatchObject({
      value: 480,
      sampleEnd: parseTime('7 07:00'),
    });
  });

  it('uses the newest date even when an earlier night is longer', async () => {
    fixture.addSleep('asleep', '6 22:00', '7 08:00');
    fixture.addSleep('asleep', '8 01:00', '8 06:00');

    expect(await getValue('sleep_duration')).toBe(300);
  });

  it('excludes an awake sample that overlaps an asleep sample of the same source', async () => {
    fixture.addSleep('asleep', '7 23:00', '8 07:00');
    fixture.addSleep('awake', '8 03:00', '8 03:35');

    expect(await getValue('sleep_duration')).toBe(445);
  });

  it('includes time that only another source records as awake', async () => {
    fixture.addSleep('asleep', '7 23:00', '8 07:00', 'Ring');
    fixture.addSleep('awake', '8 03:00', '8 03:35', 'Watch');

    expect(await getValue('sleep_duration')).toBe(480);
  });

  it.each([1, 2, 90])(
    'includes every stage of a night that ended %d days ago',
    async (dayCount) => {
      fixture.addSleep('deep', '7 22:00', '7 23:00');
      fixture.addSleep('light', '7 23:00', '8 06:00');
      fixture.clock.advanceTime(dayCount * DAY_MS);

      expect(await getValue('sleep_duration')).toBe(480);
    },
  );

  it('ignores pulled sleep on a date that has another source', async () => {
    fixture.addSleep('asleep', '7 23:30', '8 06:30');
    await fixture.writeSample('sleep_duration', 540, '7 22:00', '8 07:00');

    expect(await getReading('sleep_duration')).toMatchObject({ value: 420, isOwn: false });
  });

  it('uses pulled sleep on a date that has no other source', async () => {
    fixture.addSleep('asleep', '6 23:30', '7 06:30');
    await fixture.writeSample('sleep_duration', 540, '7 22:00', '8 07:00');

    expect(await getReading('sleep_duration')).toMatchObject({ value: 540, isOwn: true });
  });

  it('needs one query for last night', async () => {
    fixture.addSleep('asleep', '7 23:00', '8 07:00');

    await getReading('sleep_duration');

    expect(fixture.healthStore.callCount).toBe(1);
  });
});

describe('sleep metrics', () => {
  it.each([
    ['sleep_duration', 445],
    ['time_in_bed', 510],
    ['sleep_light', 355],
    ['sleep_deep', 90],
    ['sleep_rem', 0],
    ['sleep_awake', 35],
  ] as const)('reports %s as %d for a night with stages', async (metricKey, expected) => {
    fixture.addSleep('inBed', '7 22:30', '8 06:00', 'Phone');
    fixture.addSleep('awake', '7 23:00', '7 23:15');
    fixture.addSleep('deep', '7 23:15', '8 00:45');
    fixture.addSleep('awake', '8 00:45', '8 01:05');
    fixture.addSleep('light', '8 01:05', '8 07:00');

    expect(await getValue(metricKey)).toBe(expected);
  });

  it.each([
    ['sleep_duration', 480],
    ['time_in_bed', 480],
    ['sleep_light', undefined],
    ['sleep_deep', undefined],
    ['sleep_rem', undefined],
    ['sleep_awake', undefined],
  ] as const)('reports %s as %s for a night without stages', async (metricKey, expected) => {
    fixture.addSleep('asleep', '7 23:00', '8 07:00');

    expect(await getValue(metricKey)).toBe(expected);
  });

  it.each([
    ['time_in_bed', 480],
    ['sleep_duration', undefined],
  ] as const)('reports %s as %s when only time in bed is recorded', async (metricKey, expected) => {
    fixture.addSleep('inBed', '7 23:00', '8 07:00');

    expect(await getValue(metricKey)).toBe(expected);
  });

  it('counts each minute in one stage when sources disagree', async () => {
    fixture.addSleep('light', '7 23:00', '8 07:00', 'Ring');
    fixture.addSleep('deep', '8 01:00', '8 02:00', 'Watch');

    expect([await getValue('sleep_light'), await getValue('sleep_deep')]).toEqual([420, 60]);
  });
});
