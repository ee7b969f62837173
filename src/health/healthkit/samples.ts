import {
  type BaseSample,
  CategoryValueSleepAnalysis,
  currentAppSource,
  type DateFilter,
  type FilterForSamples,
  type GenericQueryOptions,
  queryCategorySamples,
  queryQuantitySamples,
} from '@kingstinct/react-native-healthkit';
import { sort } from 'd3-array';

import type { SampleFilter, SampleQuery } from '@/health/HealthStore';
import type { MetricDef } from '@/metrics/catalog';
import type { Sample, SleepStage } from '@/metrics/Sample';
import { MINUTE_MS } from '@/time/durations';

import { getUnitFactor, MAPPING_TABLE, SLEEP_IDENTIFIER } from './mappingTable';

export const NO_LIMIT = 0;

const SLEEP_STAGES: Record<number, SleepStage> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepCore]: 'light',
  [CategoryValueSleepAnalysis.asleepDeep]: 'deep',
  [CategoryValueSleepAnalysis.asleepREM]: 'rem',
};

/** Returns a filter for the samples that overlap `date`. */
export function createQueryFilter(filter: SampleFilter, date?: DateFilter): FilterForSamples {
  // The library silently ignores a source that is not its own native object.
  return filter.excludesOwnSamples ? { date, NOT: [{ sources: [currentAppSource()] }] } : { date };
}

/** HealthKit matches the samples that start before `endDate`, and `maxStartTime` is inclusive. */
function getEndFilter({ maxStartTime }: SampleQuery): DateFilter | undefined {
  return maxStartTime === undefined ? undefined : { endDate: new Date(maxStartTime + 1) };
}

function parseBaseSample(sample: BaseSample, ownBundleIdentifier: string): Omit<Sample, 'value'> {
  const { source } = sample.sourceRevision;
  const isOwn = source.bundleIdentifier === ownBundleIdentifier;
  const bindingName = sample.metadata.source_name;
  return {
    startTime: sample.startDate.getTime(),
    endTime: sample.endDate.getTime(),
    sourceId: source.bundleIdentifier,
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
  query: SampleQuery = {},
): Promise<Sample[]> {
  const filter = createQueryFilter(query, { startDate: new Date(since), ...getEndFilter(query) });
  const samples = await readSamples(metric, { limit: NO_LIMIT, filter });
  return sort(samples, ({ endTime }) => endTime).filter(({ endTime }) => endTime > since);
}

export async function queryLatestSample(
  metric: MetricDef,
  query: SampleQuery = {},
): Promise<Sample | null> {
  const filter = createQueryFilter(query, getEndFilter(query));
  const [sample] = await readSamples(metric, { limit: 1, filter });
  return sample ?? null;
}
