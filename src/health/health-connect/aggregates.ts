import { tzOffset } from '@date-fns/tz';
import { range as createRange } from 'd3-array';
import {
  aggregateGroupByDuration,
  aggregateGroupByPeriod,
  type AggregateRequest,
  type AggregateResultRecordType,
  type AggregationGroupResult,
} from 'react-native-health-connect';

import { createBucketIntervals, sumSamples } from '@/metrics/buckets';
import type { Bucket } from '@/metrics/Sample';
import { getLocalDate } from '@/time/days';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { AggregateMapping } from './RecordMapping';
import { aggregateRecord, createTimeRangeFilter } from './requests';

/** A request is limited to 5,000 groups, and its response to Binder's 1 MB transaction buffer. */
const HOURLY_REQUEST_DURATION_MS = 20 * DAY_MS;

/** The library aggregates all 42 nutrients in every group, so fewer groups fit in a response. */
const HOURLY_NUTRITION_REQUEST_DURATION_MS = 5 * DAY_MS;

export interface AggregateQuery {
  mapping: AggregateMapping;
  range: Interval;
  timeZone: string;
  /** The packages whose records count. An absent or empty list selects all of them. */
  dataOriginFilter?: string[];
}

/** The library returns `zoneOffset`, such as "Z" or "+05:30", but does not declare it. */
type HourGroup = AggregationGroupResult<AggregateResultRecordType> & { zoneOffset?: string };

function createRequest(query: AggregateQuery): AggregateRequest<AggregateResultRecordType> {
  return {
    recordType: query.mapping.recordType,
    timeRangeFilter: createTimeRangeFilter(query.range),
    dataOriginFilter: query.dataOriginFilter,
  };
}

export async function aggregateRange(
  query: AggregateQuery,
): Promise<{ bucket: Bucket; dataOrigins: string[] }> {
  const aggregate = await aggregateRecord(createRequest(query));
  const bucket = { ...query.range, ...query.mapping.parseAggregate(aggregate) };
  return { bucket, dataOrigins: aggregate.dataOrigins };
}

export async function aggregateDays(query: AggregateQuery): Promise<Bucket[]> {
  const groups = await aggregateGroupByPeriod({
    ...createRequest(query),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A group's times are local and have no offset.
  return createBucketIntervals(query.range, 'day', query.timeZone).flatMap((day) => {
    const date = getLocalDate(day.startTime, query.timeZone);
    const group = groups.find(({ startTime }) => startTime.startsWith(date));
    return group ? { ...day, ...query.mapping.parseAggregate(group.result) } : [];
  });
}

async function readHourGroups(query: AggregateQuery): Promise<HourGroup[]> {
  const isNutrition = query.mapping.recordType === 'Nutrition';
  const stepMs = isNutrition ? HOURLY_NUTRITION_REQUEST_DURATION_MS : HOURLY_REQUEST_DURATION_MS;
  const groups: HourGroup[] = [];
  for (const startTime of createRange(query.range.startTime, query.range.endTime, stepMs)) {
    const endTime = Math.min(startTime + stepMs, query.range.endTime);
    const response = await aggregateGroupByDuration({
      ...createRequest({ ...query, range: { startTime, endTime } }),
      timeRangeSlicer: { duration: 'HOURS', length: 1 },
    });
    groups.push(...response);
  }
  return groups;
}

/**
 * The library groups steps, and only steps, by local time. Android 14 and later convert that time
 * to an instant with the group's `zoneOffset`, which need not be the phone's. This reverses it.
 */
function getStepGroupStart({ startTime, zoneOffset = 'Z' }: HourGroup, timeZone: string): number {
  const getOffsetMs = (time: number): number => tzOffset(timeZone, new Date(time)) * MINUTE_MS;
  const groupOffsetMs = -Date.parse(`1970-01-01T00:00:00${zoneOffset}`);
  const localTime = Date.parse(startTime) + groupOffsetMs;
  const estimatedTime = localTime - getOffsetMs(localTime);
  return localTime - getOffsetMs(estimatedTime);
}

export async function aggregateHours(query: AggregateQuery): Promise<Bucket[]> {
  const { mapping, range, timeZone } = query;
  const groups = await readHourGroups(query);
  if (mapping.recordType !== 'Steps') {
    return groups.map((group) => ({
      startTime: Date.parse(group.startTime),
      endTime: Date.parse(group.endTime),
      ...mapping.parseAggregate(group.result),
    }));
  }

  const stepCounts = groups.flatMap((group) => {
    const { value } = mapping.parseAggregate(group.result);
    if (value === 0) return [];
    const time = getStepGroupStart(group, timeZone);
    return { startTime: time, endTime: time, value };
  });
  return sumSamples(stepCounts, createBucketIntervals(range, 'hour', timeZone));
}
