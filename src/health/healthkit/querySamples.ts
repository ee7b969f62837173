import {
  type BaseSample,
  CategoryValueSleepAnalysis,
  currentAppSource,
  type GenericQueryOptions,
  queryCategorySamples,
  queryQuantitySamples,
} from '@kingstinct/react-native-healthkit';
import { sort } from 'd3-array';

import type { SampleFilter } from '@/health/HealthStore';
import type { MetricDef } from '@/metrics/catalog';
import type { Sample, SleepStage } from '@/metrics/Sample';
import { MINUTE_MS } from '@/time/durations';

import { createQueryFilter } from './createQueryFilter';
import { getUnitFactor, MAPPING_TABLE, SLEEP_IDENTIFIER } from './mappingTable';

const NO_LIMIT = 0;

const SLEEP_STAGES: Record<number, SleepStage> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepCore]: 'light',
  [CategoryValueSleepAnalysis.asleepDeep]: 'deep',
  [CategoryValueSleepAnalysis.asleepREM]: 'rem',
};

function parseBaseSample(sample: BaseSample, ownBundleIdentifier: string): Omit<Sample, 'value'> {
  const { source } = sample.sourceRevision;
  const isOwn = source.bundleIdentifier === ownBundleIdentifier;
  const bindingName = sample.metadata.source_name;
  return {
    startTime: sample.startDate.getTime(),
    endTime: sample.endDate.getTime(),
    sourceName: isOwn && typeof bindingName === 'string' ? bindingName : source.name,
    isOwn,
  };
}

/** Returns samples by descending start time. */
async function readSamples(metric: MetricDef, options: GenericQueryOptions): Promise<Sample[]> {
  const mapping = MAPPING_TABLE[metric.key];
  const { bundleIdentifier } = currentAppSource();

  if ('unit' in mapping) {
    const { identifier, unit } = mapping;
    const quantitySamples = await queryQuantitySamples(identifier, { ...options, unit });
    return quantitySamples.map((sample) => ({
      ...parseBaseSample(sample, bundleIdentifier),
      value: sample.quantity * getUnitFactor(mapping),
    }));
  }

  const isSleep = mapping.identifier === SLEEP_IDENTIFIER;
  const categorySamples = await queryCategorySamples(mapping.identifier, options);
  return categorySamples.map((sample) => ({
    ...parseBaseSample(sample, bundleIdentifier),
    value: (sample.endDate.getTime() - sample.startDate.getTime()) / MINUTE_MS,
    ...(isSleep && { sleepStage: SLEEP_STAGES[sample.value] ?? 'inBed' }),
  }));
}

export async function querySamples(
  metric: MetricDef,
  since: number,
  filter: SampleFilter = {},
): Promise<Sample[]> {
  const samples = await readSamples(metric, {
    limit: NO_LIMIT,
    filter: createQueryFilter(filter, { startDate: new Date(since) }),
  });
  return sort(samples, ({ endTime }) => endTime).filter(({ endTime }) => endTime > since);
}

/** The library sorts by start time only, so a second query finds any sample that ends later. */
export async function queryLatestSample(
  metric: MetricDef,
  filter: SampleFilter = {},
): Promise<Sample | null> {
  const [lastStarted] = await readSamples(metric, { limit: 1, filter: createQueryFilter(filter) });
  if (!lastStarted) return null;
  const laterSamples = await querySamples(metric, lastStarted.endTime, filter);
  return laterSamples.at(-1) ?? lastStarted;
}
