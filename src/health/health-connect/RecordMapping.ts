import type {
  AggregateResult,
  AggregateResultRecordType,
  HealthConnectRecord,
  RecordResult,
  RecordType,
} from 'react-native-health-connect';

import type { Bucket, Sample } from '@/metrics/Sample';

/** A sample without its source. */
export type RecordValue = Omit<Sample, 'sourceId' | 'sourceName' | 'isOwn'>;

export type Statistics = Pick<Bucket, 'value' | 'min' | 'max'>;

/** A validated measurement with ISO 8601 times. */
interface RecordInput {
  value: number;
  diastolicValue: number;
  time: string;
  interval: { startTime: string; endTime: string };
}

/** Converts between one metric's catalog unit and its Health Connect record type. */
export interface RecordMapping<Type = RecordType, Result = RecordResult<RecordType>> {
  recordType: Type;
  parseRecord(record: Result): RecordValue[];
  /** Absent when the app does not write the metric. */
  createRecord?(input: RecordInput): HealthConnectRecord;
}

/** The mapping of a metric whose statistics Health Connect computes. */
export interface AggregateMapping<
  Type = AggregateResultRecordType,
  Result = RecordResult<RecordType>,
  Aggregate = AggregateResult<AggregateResultRecordType>,
> extends RecordMapping<Type, Result> {
  parseAggregate(aggregate: Aggregate): Statistics;
}

/** Infers the parameter types of the mapping's functions from its `recordType`. */
export function defineMapping<Type extends RecordType>(
  mapping: RecordMapping<Type, RecordResult<Type>>,
): RecordMapping<Type, RecordResult<Type>> {
  return mapping;
}

/** Infers the parameter types of the mapping's functions from its `recordType`. */
export function defineAggregateMapping<Type extends AggregateResultRecordType>(
  mapping: AggregateMapping<Type, RecordResult<Type>, AggregateResult<Type>>,
): AggregateMapping<Type, RecordResult<Type>, AggregateResult<Type>> {
  return mapping;
}
