import {
  type IntervalComponents,
  queryStatisticsCollectionForQuantity,
  type QueryStatisticsResponse,
  type StatisticsOptions,
} from '@kingstinct/react-native-healthkit';

import type { StatisticsQuery } from '@/health/HealthStore';
import { createBucketIntervals, sumSessionMinutes } from '@/metrics/buckets';
import type { MetricDef } from '@/metrics/catalog';
import type { Bucket } from '@/metrics/Sample';
import { MINUTE_MS } from '@/time/durations';

import { getUnitFactor, MAPPING_TABLE } from './mappingTable';
import { createQueryFilter, querySamples } from './samples';

const SUM_OPTIONS: StatisticsOptions[] = ['cumulativeSum'];
const MEAN_OPTIONS: StatisticsOptions[] = ['discreteAverage', 'discreteMin', 'discreteMax'];

/**
 * `whole` is a collection of one bucket, so a day's total divides a sample that spans midnight
 * exactly as the day's bucket in a chart does.
 */
function getBucketLength({ bucketSize, startTime, endTime }: StatisticsQuery): IntervalComponents {
  if (bucketSize === 'whole') return { minute: Math.ceil((endTime - startTime) / MINUTE_MS) };
  return { [bucketSize]: 1 };
}

function parseBucket(statistics: QueryStatisticsResponse, factor: number): Bucket[] {
  const { startDate, endDate, minimumQuantity, maximumQuantity } = statistics;
  const sumOrMean = statistics.sumQuantity ?? statistics.averageQuantity;
  if (!sumOrMean || !startDate || !endDate) return [];
  return [
    {
      startTime: startDate.getTime(),
      endTime: endDate.getTime(),
      value: sumOrMean.quantity * factor,
      min: (minimumQuantity ?? sumOrMean).quantity * factor,
      max: (maximumQuantity ?? sumOrMean).quantity * factor,
    },
  ];
}

export async function queryStatistics(
  metric: MetricDef,
  query: StatisticsQuery,
  timeZone: string,
): Promise<Bucket[]> {
  if (query.endTime <= query.startTime) return [];

  const mapping = MAPPING_TABLE[metric.key];
  if (!('unit' in mapping)) {
    const sessions = await querySamples(metric, query.startTime, query);
    return sumSessionMinutes(sessions, createBucketIntervals(query, query.bucketSize, timeZone));
  }

  const startDate = new Date(query.startTime);
  const endDate = new Date(query.endTime);
  const collection = await queryStatisticsCollectionForQuantity(
    mapping.identifier,
    metric.aggregation === 'daily_sum' ? SUM_OPTIONS : MEAN_OPTIONS,
    startDate,
    getBucketLength(query),
    { unit: mapping.unit, filter: createQueryFilter(query, { startDate, endDate }) },
  );
  // A sample that crosses a bound of the query also produces a bucket outside it.
  return collection
    .flatMap((statistics) => parseBucket(statistics, getUnitFactor(mapping)))
    .filter(({ startTime }) => startTime >= query.startTime && startTime < query.endTime)
    .map((bucket) => ({ ...bucket, endTime: Math.min(bucket.endTime, query.endTime) }));
}
