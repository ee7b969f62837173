import { getMetric } from '@/metrics/catalog';
import { DAY_MS } from '@/time/durations';

import { app, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

beforeEach(() => app.startDemoMode());

it('pulls a scale and a cuff without Pro', () => {
  expect(app.getStatus().pullStatuses).toEqual({
    weight: 'saved',
    blood_pressure_systolic: 'saved',
    blood_pressure_diastolic: 'saved',
  });
});

it.each(['weight', 'blood_pressure_systolic', 'blood_pressure_diastolic'] as const)(
  'leaves the times and values of the generated %s samples unchanged, also a day later',
  async (metricKey) => {
    const metric = getMetric(metricKey);
    async function queryValues(excludesOwnSamples: boolean) {
      const samples = await app.context.healthStore.querySamples(metric, 0, { excludesOwnSamples });
      return samples.map(({ endTime, value }) => [endTime, value.toFixed(metric.decimals)]);
    }

    await app.advanceTime(DAY_MS);

    expect(await queryValues(false)).toEqual(await queryValues(true));
  },
);

it('logs three days of pulls for each sample binding', () => {
  const pullEntries = app.getLogEntries().filter(({ direction }) => direction === 'pull');

  expect(pullEntries.map(({ bindingName }) => bindingName).sort()).toEqual([
    ...Array(3).fill('Bathroom scale'),
    ...Array(3).fill('Cuff'),
  ]);
});
