import { insertRecords, type Metadata, RecordingMethod } from 'react-native-health-connect';

import type { Measurement, SampleMetadata } from '@/health/HealthStore';
import { HealthStoreError } from '@/health/HealthStoreError';
import type { MetricDef } from '@/metrics/catalog';

import { validateMeasurement } from '../measurements';
import { getMapping } from './getMapping';
import { formatInstant } from './timeRanges';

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

export async function writeSample(
  metric: MetricDef,
  measurement: Measurement,
  metadata: SampleMetadata,
): Promise<void> {
  const mapping = getMapping(metric);
  if (!mapping.createRecord) {
    throw new HealthStoreError('unavailable', `${metric.key} is not writable in Health Connect`);
  }
  const { startTime, endTime, ...values } = validateMeasurement(metric, measurement, metadata);
  const interval = { startTime: formatInstant(startTime), endTime: formatInstant(endTime) };
  const record = mapping.createRecord({ ...values, interval, time: interval.endTime });
  await insertRecords([{ ...record, metadata: convertMetadata(metadata) }]);
}
