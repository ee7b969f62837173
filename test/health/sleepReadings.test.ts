import { queryReading } from '@/health/readings';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { DAY_MS, HOUR_MS } from '@/time/durations';

import { createHealthFixture, type HealthFixture } from '../support/createHealthFixture';
import { parseInterval, parseTime } from '../support/januaryTimes';

let fixture: HealthFixture;

beforeEach(() => {
  fixture = createHealthFixture();
});

function getReading(metricKey: MetricKey) {
  return queryReading(fixture.healthStore, getMetric(metricKey), fixture.clock);
}

async function getValue(metricKey: MetricKey) {
  return (await getReading(metricKey))?.value;
}

describe('sleep duration', () => {
  it.each([
    ['7 22:30', '8 02:30', '8 04:45', '8 08:00', 435],
    ['7 18:30', '7 22:30', '8 03:30', '8 07:00', 450],
    ['7 23:00', '8 03:00', '8 03:40', '8 07:00', 440],
    ['7 23:00', '8 07:00', '8 09:00', '8 10:00', 540],
  ])(
    'joins %s–%s and %s–%s into a night of %d minutes',
    async (start, gapStart, gapEnd, end, value) => {
      fixture.addSleep('asleep', start, gapStart);
      fixture.addSleep('asleep', gapEnd, end);

      expect(await getReading('sleep_duration')).toEqual({
        value,
        sampleEnd: parseTime(end),
        period: parseInterval(start, end),
        sourceName: 'Watch',
        isOwn: false,
      });
    },
  );

  it.each([
    ['7 21:00', '7 22:00'],
    ['8 08:00', '8 09:00'],
  ])('excludes a separate period from %s to %s from the night', async (start, end) => {
    fixture.addSleep('asleep', '8 01:00', '8 05:00');
    fixture.addSleep('asleep', start, end);

    expect(await getValue('sleep_duration')).toBe(240);
  });

  it.each([
    ['7 15:00', 390],
    ['7 11:30', 180],
    ['7 11:29', 480],
    ['7 08:55', 480],
  ])('without a night, after sleep from 08:30 to %s, is %d', async (end, expected) => {
    fixture.addSleep('asleep', '5 23:00', '6 07:00');
    fixture.addSleep('asleep', '7 08:30', end);

    expect(await getValue('sleep_duration')).toBe(expected);
  });

  it.each([
    ['7 16:00', '7 05:00'],
    ['7 16:01', '7 16:01'],
  ])('after a 4-hour night and sleep from 12:00 to %s ends at %s', async (end, expectedEnd) => {
    fixture.addSleep('asleep', '7 01:00', '7 05:00');
    fixture.addSleep('asleep', '7 12:00', end);

    expect(await getReading('sleep_duration')).toHaveProperty('sampleEnd', parseTime(expectedEnd));
  });

  it('keeps the last night until midnight after a doze in the evening', async () => {
    fixture.addSleep('asleep', '7 23:00', '8 07:00');
    fixture.addSleep('asleep', '8 21:50', '8 22:15');
    fixture.clock.advanceTime(11 * HOUR_MS);

    expect(await getValue('sleep_duration')).toBe(480);
  });

  it('ignores sleep that starts in the future', async () => {
    fixture.addSleep('asleep', '8 01:00', '8 07:00');
    fixture.addSleep('asleep', '8 13:00', '8 21:00');

    expect(await getValue('sleep_duration')).toBe(360);
  });

  it('finds an old night although a later one is dated in the future', async () => {
    fixture.addSleep('asleep', '1 23:00', '2 07:00');
    fixture.addSleep('asleep', '28 23:00', '29 05:00');

    expect(await getValue('sleep_duration')).toBe(480);
  });

  it('ignores a sample that lasts several days', async () => {
    fixture.addSleep('asleep', '5 23:00', '20 07:00', 'App');
    fixture.addSleep('asleep', '7 23:00', '8 07:00');

    expect(await getValue('sleep_duration')).toBe(480);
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
});

describe('a night of several sources', () => {
  it.each([
    ['sleep_duration', 435],
    ['sleep_awake', 45],
  ] as const)('takes %s = %d from the source with stages', async (metricKey, expected) => {
    fixture.addSleep('light', '7 23:00', '8 03:00');
    fixture.addSleep('awake', '8 03:00', '8 03:45');
    fixture.addSleep('rem', '8 03:45', '8 07:00');
    fixture.addSleep('asleep', '7 23:00', '8 07:00', 'App');

    expect(await getReading(metricKey)).toMatchObject({ value: expected, sourceName: 'Watch' });
  });

  it('continues with a lower source where the higher one stops', async () => {
    fixture.addSleep('light', '7 23:00', '8 03:00', 'Watch');
    fixture.addSleep('asleep', '7 23:10', '8 07:00', 'Ring');

    expect(await getValue('sleep_duration')).toBe(480);
  });

  it('counts a lower source where the higher one has only time in bed', async () => {
    fixture.addSleep('light', '7 23:00', '8 03:00', 'Watch');
    fixture.addSleep('inBed', '7 23:00', '8 07:00', 'Watch');
    fixture.addSleep('asleep', '8 03:00', '8 07:00', 'Ring');

    expect(await getValue('sleep_duration')).toBe(480);
  });

  it('takes the stages of the source with more minutes asleep', async () => {
    fixture.addSleep('light', '7 23:00', '8 07:00', 'Watch');
    fixture.addSleep('deep', '8 01:00', '8 02:00', 'Ring');

    expect(await getValue('sleep_deep')).toBe(0);
  });

  it('ranks the sources by that night alone', async () => {
    fixture.addSleep('light', '6 21:00', '7 09:00', 'Watch');
    fixture.addSleep('light', '8 01:00', '8 02:00', 'Watch');
    fixture.addSleep('deep', '7 23:00', '8 07:00', 'Ring');

    expect(await getValue('sleep_deep')).toBe(480);
  });

  it('has the union of all sources as its time in bed', async () => {
    fixture.addSleep('inBed', '7 22:30', '8 06:00', 'Phone');
    fixture.addSleep('light', '7 23:00', '8 06:30', 'Watch');
    fixture.addSleep('asleep', '7 23:10', '8 07:00', 'Ring');

    expect(await getValue('time_in_bed')).toBe(510);
  });
});
