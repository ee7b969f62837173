import { greatest, sort } from 'd3-array';
import { readRecords, type ReadRecordsOptions } from 'react-native-health-connect';

import type { SampleFilter } from '@/health/HealthStore';
import type { MetricDef } from '@/metrics/catalog';
import type { Sample } from '@/metrics/Sample';
import { DAY_MS } from '@/time/durations';

import { isZeroLengthRecordError } from './errors';
import { getMapping } from './getMapping';
import { createTimeRangeFilter } from './timeRanges';

/** A time filter tests a record's start, which can be this long before its end. */
const MAX_RECORD_DURATION_MS = 2 * DAY_MS;

const PAGE_SIZE = 1000;

/** Pages are sorted by start time, so the newest end time is sought among this many records. */
const LATEST_PAGE_SIZE = 50;

export interface SampleQuery extends SampleFilter {
  metric: MetricDef;
  /** The data origin of this app's records. */
  packageName: string;
}

interface SamplePage {
  samples: Sample[];
  /** Absent on the last page, or an empty string before Android 14. */
  pageToken?: string;
}

async function readPage(query: SampleQuery, options: ReadRecordsOptions): Promise<SamplePage> {
  const mapping = getMapping(query.metric);
  const { records, pageToken } = await readRecords(mapping.recordType, options);
  const samples = records.flatMap((record) => {
    const { dataOrigin, device } = record.metadata ?? {};
    const isOwn = dataOrigin === query.packageName;
    if (isOwn && query.excludesOwnSamples) return [];
    const sourceName = device?.model || dataOrigin || null;
    return mapping.parseRecord(record).map((value) => ({ ...value, sourceName, isOwn }));
  });
  return { samples, pageToken };
}

/** Returns, unsorted, every sample that overlaps the range and some that end before it. */
export async function readSamples(
  query: SampleQuery,
  startTime: number,
  endTime?: number,
): Promise<Sample[]> {
  const earliestStartTime = Math.max(startTime - MAX_RECORD_DURATION_MS, 0);
  const timeRangeFilter = createTimeRangeFilter({ startTime: earliestStartTime, endTime });
  const pages: Sample[][] = [];
  let pageToken: string | undefined;
  do {
    const page = await readPage(query, { timeRangeFilter, pageSize: PAGE_SIZE, pageToken });
    pages.push(page.samples);
    pageToken = page.pageToken;
  } while (pageToken);
  return pages.flat();
}

export async function querySamples(query: SampleQuery, since: number): Promise<Sample[]> {
  const samples = await readSamples(query, since);
  return sort(samples, ({ endTime }) => endTime).filter(({ endTime }) => endTime > since);
}

export async function queryLatestSample(query: SampleQuery): Promise<Sample | null> {
  const timeRangeFilter = createTimeRangeFilter({ startTime: 0 });
  const options = { timeRangeFilter, ascendingOrder: false };
  try {
    let page = await readPage(query, { ...options, pageSize: LATEST_PAGE_SIZE });
    // A page can consist of own records, or of meals without this nutrient.
    while (page.samples.length === 0 && page.pageToken) {
      page = await readPage(query, { ...options, pageSize: PAGE_SIZE, pageToken: page.pageToken });
    }
    return greatest(page.samples, ({ endTime }) => endTime) ?? null;
  } catch (error) {
    if (isZeroLengthRecordError(error)) return null;
    throw error;
  }
}
