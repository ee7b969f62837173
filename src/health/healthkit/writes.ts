import {
  type BaseSample,
  deleteObjects,
  type SampleTypeIdentifierWriteable,
  saveCategorySample,
  saveCorrelationSample,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';

import type { Measurement, SampleMetadata, SampleWrite } from '@/health/HealthStore';
import { HealthStoreError } from '@/health/HealthStoreError';
import type { MetricDef } from '@/metrics/catalog';

import { validateMeasurement } from '../measurements';
import { DIASTOLIC_MAPPING, getUnitFactor, MAPPING_TABLE, SYSTOLIC_MAPPING } from './mappingTable';

const BLOOD_PRESSURE_IDENTIFIER = 'HKCorrelationTypeIdentifierBloodPressure';

/** A correlation and each of its members need distinct sync identifiers. */
const SYSTOLIC_SUFFIX = ':systolic';
const DIASTOLIC_SUFFIX = ':diastolic';

function convertMetadata(
  metadata: SampleMetadata,
  identifierSuffix = '',
): Record<string, string | number> {
  return {
    source_entity: metadata.sourceEntity,
    source_name: metadata.sourceName,
    // HealthKit ignores HKSyncIdentifier and HKSyncVersion, the names in the library's types.
    HKMetadataKeySyncIdentifier: metadata.syncIdentifier + identifierSuffix,
    HKMetadataKeySyncVersion: metadata.syncVersion,
  };
}

/** Health shows blood pressure only as a correlation, whose members do not inherit its metadata. */
function saveBloodPressure(
  { value, diastolicValue, endTime }: Required<Measurement>,
  metadata: SampleMetadata,
): Promise<BaseSample | undefined> {
  const date = new Date(endTime);
  const members = [
    { mapping: SYSTOLIC_MAPPING, quantity: value, identifierSuffix: SYSTOLIC_SUFFIX },
    { mapping: DIASTOLIC_MAPPING, quantity: diastolicValue, identifierSuffix: DIASTOLIC_SUFFIX },
  ].map(({ mapping, quantity, identifierSuffix }) => ({
    quantityType: mapping.identifier,
    unit: mapping.unit,
    quantity,
    startDate: date,
    endDate: date,
    metadata: convertMetadata(metadata, identifierSuffix),
  }));
  return saveCorrelationSample(
    BLOOD_PRESSURE_IDENTIFIER,
    members,
    date,
    date,
    convertMetadata(metadata),
  );
}

function createReadOnlyError(metric: MetricDef): HealthStoreError {
  return new HealthStoreError('unavailable', `${metric.key} is not writable in HealthKit`);
}

function saveMeasurement(
  metric: MetricDef,
  measurement: Required<Measurement>,
  metadata: SampleMetadata,
): Promise<BaseSample | undefined> {
  const mapping = MAPPING_TABLE[metric.key];
  if (mapping.isReadOnly) throw createReadOnlyError(metric);
  if (metric.kind === 'correlation') return saveBloodPressure(measurement, metadata);

  const start = new Date(measurement.startTime);
  const end = new Date(measurement.endTime);
  const nativeMetadata = convertMetadata(metadata);
  if ('unit' in mapping) {
    const value = measurement.value / getUnitFactor(mapping);
    return saveQuantitySample(mapping.identifier, mapping.unit, value, start, end, nativeMetadata);
  }
  return saveCategorySample(mapping.identifier, mapping.writtenValue, start, end, nativeMetadata);
}

/** The library saves one sample per call. Its sync identifier makes a repeated write harmless. */
export async function writeSamples(
  metric: MetricDef,
  writes: readonly SampleWrite[],
): Promise<void> {
  const validWrites = writes.map(({ measurement, metadata }) => ({
    measurement: validateMeasurement(metric, measurement, metadata),
    metadata,
  }));
  for (const { measurement, metadata } of validWrites) {
    if (!(await saveMeasurement(metric, measurement, metadata))) {
      throw new HealthStoreError('unknown', `HealthKit did not save the ${metric.key} sample`);
    }
  }
}

/** HealthKit deletes only the objects that this app saved. */
async function deleteSample(
  identifier: SampleTypeIdentifierWriteable,
  syncIdentifier: string,
): Promise<void> {
  await deleteObjects(identifier, {
    metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: syncIdentifier },
  });
}

export async function deleteSamples(
  metric: MetricDef,
  syncIdentifiers: readonly string[],
): Promise<void> {
  const mapping = MAPPING_TABLE[metric.key];
  if (mapping.isReadOnly) throw createReadOnlyError(metric);
  for (const syncIdentifier of syncIdentifiers) {
    if (metric.kind === 'correlation') {
      await deleteSample(BLOOD_PRESSURE_IDENTIFIER, syncIdentifier);
      await deleteSample(SYSTOLIC_MAPPING.identifier, syncIdentifier + SYSTOLIC_SUFFIX);
      await deleteSample(DIASTOLIC_MAPPING.identifier, syncIdentifier + DIASTOLIC_SUFFIX);
    } else {
      await deleteSample(mapping.identifier, syncIdentifier);
    }
  }
}
