import type { Measurement } from '@/health/HealthStore';
import { getMetric, type MetricKey } from '@/metrics/catalog';

import { SAMPLE_METADATA } from '../health/sampleFixtures';
import { createHealthFixture, type HealthFixture } from '../support/createHealthFixture';
import { parseInterval } from '../support/januaryTimes';

let fixture: HealthFixture;

beforeEach(() => {
  fixture = createHealthFixture();
});

async function getTotal(metricKey: MetricKey) {
  const query = { ...parseInterval('8 00:00', '9 00:00'), bucketSize: 'whole' } as const;
  const [bucket] = await fixture.healthStore.queryStatistics(getMetric(metricKey), query);
  return bucket?.value;
}

async function getValues(metricKey: MetricKey) {
  const samples = await fixture.healthStore.querySamples(getMetric(metricKey), 0);
  return samples.map((sample) => sample.value);
}

function createWrite(measurement: Partial<Measurement>, syncVersion = 1) {
  return {
    measurement: { value: 70, ...parseInterval('8 07:00'), ...measurement },
    metadata: { ...SAMPLE_METADATA, syncIdentifier: 'id', syncVersion },
  };
}

function writeVersion(metricKey: MetricKey, measurement: Partial<Measurement>, syncVersion = 1) {
  const writes = [createWrite(measurement, syncVersion)];
  return fixture.healthStore.writeSamples(getMetric(metricKey), writes);
}

describe('totals', () => {
  it('adds simultaneous samples of one source', async () => {
    fixture.addSample('steps', 500, '8 09:00', '8 09:10', 'Watch');
    fixture.addSample('steps', 500, '8 09:00', '8 09:10', 'Watch');
    fixture.addSample('steps', 700, '8 09:00', '8 09:10', 'Phone');

    expect(await getTotal('steps')).toBe(1000);
  });

  it.each([
    ['steps', 'once', 15],
    ['mindful_minutes', 'once', 15],
    ['water', 'twice', 20],
  ] as const)('counts the overlap of two %s sources %s', async (metricKey, _count, expected) => {
    fixture.addSample(metricKey, 10, '8 09:00', '8 09:10', 'Phone');
    fixture.addSample(metricKey, 10, '8 09:05', '8 09:15', 'Watch');

    expect(await getTotal(metricKey)).toBe(expected);
  });
});

describe('writeSamples', () => {
  it('stores only the highest version within a batch', async () => {
    const writes = [createWrite({ value: 70.1 }, 1), createWrite({ value: 71.4 }, 2)];

    await fixture.healthStore.writeSamples(getMetric('weight'), writes);

    expect(await getValues('weight')).toEqual([71.4]);
  });

  it.each([
    [3, 71.4],
    [2, 70.1],
    [1, 70.1],
  ])('after version 2 and then version %d stores only %d', async (syncVersion, expected) => {
    await writeVersion('weight', { value: 70.1 }, 2);
    await writeVersion('weight', { value: 71.4 }, syncVersion);

    expect(await getValues('weight')).toEqual([expected]);
  });

  it('replaces both values of a blood pressure correlation', async () => {
    await writeVersion('blood_pressure_systolic', { value: 120, diastolicValue: 80 }, 1);
    await writeVersion('blood_pressure_systolic', { value: 118, diastolicValue: 76 }, 2);

    expect(await getValues('blood_pressure_systolic')).toEqual([118]);
    expect(await getValues('blood_pressure_diastolic')).toEqual([76]);
  });

  it.each([
    ['blood_pressure_systolic', { value: 120 }, 'invalidSample'],
    ['weight', { value: NaN }, 'invalidSample'],
    ['weight', { endTime: 0 }, 'invalidSample'],
    ['stand_time', { value: 10 }, 'unavailable'],
  ] as const)('rejects %s %p as %s', async (metricKey, measurement, code) => {
    await expect(writeVersion(metricKey, measurement)).rejects.toMatchObject({ code });
  });
});

describe('deleteSamples', () => {
  it.each([
    ['id', []],
    ['other', [80]],
  ])('of blood pressure %s leaves the diastolic values %p', async (syncIdentifier, expected) => {
    await writeVersion('blood_pressure_systolic', { value: 120, diastolicValue: 80 });

    await fixture.healthStore.deleteSamples(getMetric('blood_pressure_systolic'), [syncIdentifier]);

    expect(await getValues('blood_pressure_diastolic')).toEqual(expected);
  });
});

describe('subscribeToChanges', () => {
  it.each([
    ['sleep_duration', 1],
    ['sleep_deep', 1],
    ['steps', 0],
  ] as const)(
    'notifies a %s subscriber %d times of a sleep write',
    async (metricKey, expectedCount) => {
      const callback = jest.fn();
      fixture.healthStore.subscribeToChanges(getMetric(metricKey), callback);

      await fixture.writeSample('sleep_duration', 480, '7 23:00', '8 07:00');

      expect(callback).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('stops notifying after unsubscribing', () => {
    const callback = jest.fn();
    const unsubscribe = fixture.healthStore.subscribeToChanges(getMetric('steps'), callback);

    unsubscribe();
    fixture.addSample('steps', 500, '8 09:00');

    expect(callback).not.toHaveBeenCalled();
  });
});
