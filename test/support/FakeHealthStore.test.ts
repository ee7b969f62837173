import { generateSamples } from '@/demo/demoHealthStore';
import { queryReading } from '@/health/readings';
import { getMetric } from '@/metrics/catalog';

import { createHealthFixture } from './createHealthFixture';
import type { FakeHealthStore } from './FakeHealthStore';

const WEIGHT = getMetric('weight');

describe('FakeHealthStore', () => {
  it.each<[string, string, (healthStore: FakeHealthStore) => void]>([
    ['accessDenied', 'access is denied', (store) => store.setAccessDenied('weight', true)],
    ['deviceLocked', 'the device is locked', (store) => store.setDeviceLocked(true)],
    ['deferred', 'that error is set', (store) => store.setReadError('weight', 'deferred')],
    ['unavailable', 'the store is missing', (store) => store.setAvailability('missing')],
    ['unavailable', 'it is unsupported', (store) => store.setUnsupportedMetrics(['weight'])],
  ])('rejects a read with %s when %s', async (code, _condition, applyControl) => {
    const { healthStore } = createHealthFixture();

    applyControl(healthStore);

    await expect(healthStore.queryLatestSample(WEIGHT)).rejects.toMatchObject({ code });
  });

  it.each([
    ['granted', { isDenied: false, isDisclosed: true }],
    ['denied', { isDenied: true, isDisclosed: true }],
    ['undisclosed', { isDenied: true, isDisclosed: false }],
  ])('reports requested read access as %s for %p', async (expected, { isDenied, isDisclosed }) => {
    const { healthStore } = createHealthFixture();
    healthStore.setAccessDenied('weight', isDenied);
    healthStore.setReadAccessDisclosed(isDisclosed);

    await healthStore.requestAccess({ read: [WEIGHT] });

    expect(await healthStore.getAccessStatus(WEIGHT, 'read')).toBe(expected);
  });

  it('reports write access as not requested after a read request', async () => {
    const { healthStore } = createHealthFixture();

    await healthStore.requestAccess({ read: [WEIGHT] });

    expect(await healthStore.getAccessStatus(WEIGHT, 'write')).toBe('notRequested');
  });

  it('returns only own samples for an undisclosed denial', async () => {
    const { healthStore, addSample, writeSample } = createHealthFixture();
    addSample('weight', 70, '8 08:00');
    await writeSample('weight', 71.4, '8 07:00');

    healthStore.setReadAccessDisclosed(false);
    healthStore.setAccessDenied('weight', true);

    expect(await healthStore.querySamples(WEIGHT, 0)).toMatchObject([{ value: 71.4 }]);
  });

  it('lists only written samples, with their source tag', async () => {
    const { healthStore, addSample, writeSample } = createHealthFixture();
    addSample('steps', 500, '8 08:00');
    await writeSample('weight', 71.4, '8 07:00');

    expect(healthStore.getWrittenSamples()).toMatchObject([
      { value: 71.4, metadata: { source_entity: 'sensor.source', source_name: 'Binding' } },
    ]);
  });

  it('adds a sample in full to a total seeded with generated samples', async () => {
    const { healthStore, clock, addSample } = createHealthFixture();
    const getStepCount = async () =>
      (await queryReading(healthStore, getMetric('steps'), clock))?.value ?? 0;
    healthStore.addSamples(generateSamples(clock.getTime(), clock.getTimeZone()));
    const seededStepCount = await getStepCount();

    addSample('steps', 500, '8 07:00', '8 12:00');

    expect((await getStepCount()) - seededStepCount).toBe(500);
  });
});
