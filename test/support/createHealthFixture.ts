import { getMetric, type MetricKey } from '@/metrics/catalog';
import type { SleepStage } from '@/metrics/Sample';
import { getUnionMinutes } from '@/time/intervals';

import { FakeClock } from './FakeClock';
import { FakeHealthStore } from './FakeHealthStore';
import { parseInterval } from './januaryTimes';

/** Creates an empty health store with shorthands whose times are those of `parseTime`. */
export function createHealthFixture(clock = new FakeClock()) {
  const healthStore = new FakeHealthStore(clock);
  return {
    clock,
    healthStore,
    addSample(
      metricKey: MetricKey,
      value: number,
      start: string,
      end?: string,
      sourceName?: string,
    ) {
      return healthStore.addSample({ metricKey, value, ...parseInterval(start, end), sourceName });
    },
    addSleep(sleepStage: SleepStage, start: string, end: string, sourceName = 'Watch') {
      const interval = parseInterval(start, end);
      const value = getUnionMinutes([interval]);
      healthStore.addSample({
        metricKey: 'sleep_duration',
        value,
        ...interval,
        sourceName,
        sleepStage,
      });
    },
    writeSample(metricKey: MetricKey, value: number, start: string, end?: string) {
      const measurement = { value, ...parseInterval(start, end) };
      const metadata = {
        sourceEntity: 'sensor.source',
        sourceName: 'Binding',
        syncIdentifier: start,
        syncVersion: 1,
      };
      return healthStore.writeSamples(getMetric(metricKey), [{ measurement, metadata }]);
    },
  };
}

export type HealthFixture = ReturnType<typeof createHealthFixture>;
