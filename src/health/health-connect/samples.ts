import { greatest, sort } from 'd3-array';
import {
  deleteRecordsByUuids,
  insertRecords,
  type Metadata,
  RecordingMethod,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import type { SampleMetadata, SampleQuery, SampleWrite } from '@/health/HealthStore';
import { HealthStoreError } from '@/health/HealthStoreError';
import type { MetricDef } from '@/metrics/catalog';
import type { Sample } from '@/metrics/Sample';
import { HOUR_MS } from '@/time/durations';

import { validateMeasurement } from '../measurements';
import type { ChangeTracker } from './ChangeTracker';
import { isMissingRecordError, isZeroLengthRecordError } from './errors';
import { getMapping } from './mappingTable';
import { parseSource } from './parseRecords';
import {
  formatInstant,
  invalidatePendingRequests,
  readNewestRecords,
  readOverlappingRecords,
  searchRecords,
} from './requests';

/** Heart rate series overlap, so the latest sample is sought among this many records. */
const LATEST_PAGE_SIZE = 50;

export interface RecordQuery extends SampleQuery {
  metric: MetricDef;
  /** The data origin of this app's records. */
  packageName: string;
}

function parseSamples(query: RecordQuery, records: RecordResult<RecordType>[]): Sample[] {
  const { metric, packageName, excludesOwnSamples, maxStartTime = Infinity } = query;
  const samples = records.flatMap((record) => {
    const source = parseSource(record);
    const isOwn = source.sourceId === packageName;
    if (isOwn && excludesOwnSamples) return [];
    return getMapping(metric)
      .parseRecord(record)
      .map((value) => ({ ...value, ...source, isOwn }));
  });
  return samples.filter(({ startTime }) => startTime <= maxStartTime);
}

/** Returns, unsorted, every sample that overlaps the range and some that end before it. */
export async function readSamples(
  query: RecordQuery,
  startTime: number,
  endTime?: number,
): Promise<Sample[]> {
  const { recordType } = getMapping(query.metric);
  return parseSamples(query, await readOverlappingRecords(recordType, { startTime, endTime }));
}

export async function querySamples(query: RecordQuery, since: number): Promise<Sample[]> {
  const { maxStartTime } = query;
  // Rounding up to the next hour makes the requests of one sync run identical, so they are shared.
  const endTime =
    maxStartTime === undefined ? undefined : (Math.floor(maxStartTime / HOUR_MS) + 1) * HOUR_MS;
  const samples = await readSamples(query, since, endTime);
  return sort(samples, (sample) => sample.endTime).filter((sample) => sample.endTime > since);
}

export async function queryLatestSample(
  query: RecordQuery,
  changeTracker: ChangeTracker,
): Promise<Sample | null> {
  const { recordType } = getMapping(query.metric);

  function findLatestSample(records: RecordResult<RecordType>[]): Sample | undefined {
    return greatest(parseSamples(query, records), ({ startTime }) => startTime);
  }

  try {
    const { records, pageToken } = await readNewestRecords(recordType, LATEST_PAGE_SIZE);
    const sample = findLatestSample(records);
    if (sample || !pageToken) return sample ?? null;

    // The page consists of own or future records, or of meals without this nutrient.
    const endTime = query.excludesOwnSamples
      ? await changeTracker.getOwnOnlySince(recordType)
      : undefined;
    return (await searchRecords(recordType, findLatestSample, endTime)) ?? null;
  } catch (error) {
    if (isZeroLengthRecordError(error)) return null;
    throw error;
  }
}

/**
 * Health Connect has no custom metadata. The sync identifier already names the source entity, and
 * the device model carries the source name.
 */
function convertMetadata(metadata: SampleMetadata): Metadata {
  return {
    clientRecordId: metadata.syncIdentifier,
    clientRecordVersion: metadata.syncVersion,
    recordingMethod: RecordingMethod.RECORDING_METHOD_AUTOMATICALLY_RECORDED,
    device: { manufacturer: 'Home Assistant', model: metadata.sourceName },
  };
}

export async function writeSamples(
  metric: MetricDef,
  writes: readonly SampleWrite[],
): Promise<void> {
  // The library throws for an empty list.
  if (writes.length === 0) return;
  const mapping = getMapping(metric);
  const records = writes.map(({ measurement, metadata }) => {
    if (!mapping.createRecord) {
      throw new HealthStoreError('unavailable', `${metric.key} is not writable in Health Connect`);
    }
    const { startTime, endTime, ...values } = validateMeasurement(metric, measurement, metadata);
    // Health Connect refuses a total whose interval has no length.
    const minEndTime = metric.aggregation === 'daily_sum' ? startTime + 1 : startTime;
    const interval = {
      startTime: formatInstant(startTime),
      endTime: formatInstant(Math.max(endTime, minEndTime)),
    };
    const record = mapping.createRecord({ ...values, interval, time: interval.endTime });
    return { ...record, metadata: convertMetadata(metadata) };
  });
  await insertRecords(records);
  invalidatePendingRequests();
}

export async function deleteSamples(
  metric: MetricDef,
  syncIdentifiers: readonly string[],
): Promise<void> {
  for (const syncIdentifier of syncIdentifiers) {
    try {
      await deleteRecordsByUuids(getMapping(metric).recordType, [], [syncIdentifier]);
    } catch (error) {
      if (!isMissingRecordError(error)) throw error;
    }
  }
  invalidatePendingRequests();
}
