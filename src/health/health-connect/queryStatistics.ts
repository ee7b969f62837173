import { readRecords } from 'react-native-health-connect';

import type { StatisticsQuery } from '@/health/HealthStore';
import { averageSamples, createBucketIntervals, sumSessionMinutes } from '@/metrics/buckets';
import type { Bucket } from '@/metrics/Sample';
import type { Clock } from '@/time/clock';

import { aggregateDays, aggregateHours, type AggregateQuery, aggregateRange } from './aggregates';
import { isZeroLengthRecordError } from './errors';
import { getMapping } from './getMapping';
import { queryLatestSample, readSamples, type SampleQuery } from './querySamples';
import { createTimeRangeFilter } from './timeRanges';

type BucketQuery = StatisticsQuery & SampleQuery;

/** The library reports a missing aggregate as 0, and `dataOrigins` can be empty despite data. */
function hasData(bucket: Bucket): boolean {
  return bucket.value > 0;
}

/** Finds the origins that an aggregate omits because one of higher priority overlaps them. */
async function readRecentOrigins({ mapping, range }: AggregateQuery): Promise<string[]> {
  try {
    const { records } = await readRecords(mapping.recordType, {
      timeRangeFilter: createTimeRangeFilter(range),
      ascendingOrder: false,
    });
    return records.flatMap((record) => record.metadata?.dataOrigin ?? []);
  } catch (error) {
    if (isZeroLengthRecordError(error)) return [];
    throw error;
  }
}

async function aggregateBuckets(
  aggregateQuery: AggregateQuery,
  bucketSize: StatisticsQuery['bucketSize'],
): Promise<Bucket[]> {
  if (bucketSize === 'hour') return aggregateHours(aggregateQuery);
  if (bucketSize === 'day') return aggregateDays(aggregateQuery);
  const { bucket } = await aggregateRange(aggregateQuery);
  return [bucket];
}

/** `dataOriginFilter` can only include origins, so excluding this app means listing the others. */
async function aggregateOtherOrigins(
  aggregateQuery: AggregateQuery,
  { bucketSize, packageName }: BucketQuery,
): Promise<Bucket[]> {
  const { bucket, dataOrigins } = await aggregateRange(aggregateQuery);
  if (!hasData(bucket)) return [];
  if (!dataOrigins.includes(packageName)) {
    return bucketSize === 'whole' ? [bucket] : aggregateBuckets(aggregateQuery, bucketSize);
  }

  const origins = new Set([...dataOrigins, ...(await readRecentOrigins(aggregateQuery))]);
  origins.delete(packageName);
  if (origins.size === 0) return [];
  return aggregateBuckets({ ...aggregateQuery, dataOriginFilter: [...origins] }, bucketSize);
}

async function computeBuckets(query: BucketQuery, timeZone: string): Promise<Bucket[]> {
  const samples = await readSamples(query, query.startTime, query.endTime);
  const intervals = createBucketIntervals(query, query.bucketSize, timeZone);
  return query.metric.aggregation === 'latest'
    ? averageSamples(samples, intervals)
    : sumSessionMinutes(samples, intervals);
}

export async function queryStatistics(query: BucketQuery, clock: Clock): Promise<Bucket[]> {
  const mapping = getMapping(query.metric);
  const timeZone = clock.getTimeZone();
  if (!('parseAggregate' in mapping)) return computeBuckets(query, timeZone);

  const range = { startTime: query.startTime, endTime: query.endTime };
  // Health Connect extends this rate into the future, and estimates one when it has no record.
  if (mapping.recordType === 'BasalMetabolicRate') {
    if (!(await queryLatestSample(query))) return [];
    range.endTime = Math.min(range.endTime, clock.getTime());
  }
  if (range.endTime <= range.startTime) return [];

  const aggregateQuery = { mapping, range, timeZone };
  const buckets = query.excludesOwnSamples
    ? await aggregateOtherOrigins(aggregateQuery, query)
    : await aggregateBuckets(aggregateQuery, query.bucketSize);
  return buckets.filter(hasData);
}
