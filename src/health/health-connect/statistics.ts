import type { StatisticsQuery } from '@/health/HealthStore';
import { averageSamples, createBucketIntervals, sumSessionMinutes } from '@/metrics/buckets';
import type { Bucket } from '@/metrics/Sample';
import type { Clock } from '@/time/clock';

import { HealthStoreError } from '../HealthStoreError';
import { aggregateDays, aggregateHours, type AggregateQuery, aggregateRange } from './aggregates';
import { isZeroLengthRecordError } from './errors';
import { getMapping } from './mappingTable';
import { createTimeRangeFilter, readNewestRecords, readRecords } from './requests';
import { readSamples, type RecordQuery } from './samples';

type BucketQuery = StatisticsQuery & RecordQuery;

/** The library reports a missing aggregate as 0, and `dataOrigins` can be empty despite data. */
function hasData(bucket: Bucket): boolean {
  return bucket.value > 0;
}

/** Returns the origins of the range's newest records, also those that an aggregate omits. */
async function readRecentOrigins({ mapping, range }: AggregateQuery): Promise<string[]> {
  try {
    const { records } = await readRecords(mapping.recordType, {
      timeRangeFilter: createTimeRangeFilter(range),
      ascendingOrder: false,
    });
    return records
      .filter((record) => mapping.parseRecord(record).some(({ value }) => value > 0))
      .flatMap((record) => record.metadata?.dataOrigin ?? []);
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

/**
 * An activity total counts only the apps in the user's list of data sources. An empty total despite
 * records is therefore unknown, and must not be sent as 0.
 */
async function assertNoUncountedRecords(
  aggregateQuery: AggregateQuery,
  { metric, packageName }: BucketQuery,
): Promise<void> {
  if (metric.category !== 'activity') return;
  const origins = await readRecentOrigins(aggregateQuery);
  if (origins.some((origin) => origin !== packageName)) {
    throw new HealthStoreError('noDataSource', `${metric.key} has records, but no aggregate`);
  }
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
    const { records } = await readNewestRecords(mapping.recordType, 1);
    if (records.length === 0) return [];
    range.endTime = Math.min(range.endTime, clock.getTime());
  }
  if (range.endTime <= range.startTime) return [];

  const aggregateQuery = { mapping, range, timeZone };
  const buckets = query.excludesOwnSamples
    ? await aggregateOtherOrigins(aggregateQuery, query)
    : await aggregateBuckets(aggregateQuery, query.bucketSize);
  if (query.bucketSize === 'whole' && !buckets.some(hasData)) {
    await assertNoUncountedRecords(aggregateQuery, query);
  }
  return buckets.filter(hasData);
}
