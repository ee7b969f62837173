import {
  aggregateRecord as sendAggregateRequest,
  readRecords as sendReadRequest,
  type ReadRecordsOptions,
  type ReadRecordsResult,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import { DAY_MS } from '@/time/durations';

/** A time filter tests a record's start, which can be this long before its end. */
const MAX_RECORD_DURATION_MS = 2 * DAY_MS;
const PAGE_SIZE = 1000;

const pendingRequests = new Map<string, Promise<unknown>>();

/** The six sleep metrics, like the five nutrients, make identical requests in one sync run. */
function shareRequest<Result>(key: unknown, sendRequest: () => Promise<Result>): Promise<Result> {
  const keyJson = JSON.stringify(key);
  const request =
    (pendingRequests.get(keyJson) as Promise<Result> | undefined) ??
    sendRequest().finally(() => pendingRequests.delete(keyJson));
  pendingRequests.set(keyJson, request);
  return request;
}

/** Keeps later callers from receiving the response to a request that started before a change. */
export function invalidatePendingRequests(): void {
  pendingRequests.clear();
}

export const readRecords: typeof sendReadRequest = (recordType, options) =>
  shareRequest([recordType, options], () => sendReadRequest(recordType, options));

export const aggregateRecord: typeof sendAggregateRequest = (request) =>
  shareRequest(request, () => sendAggregateRequest(request));

/** The library parses only UTC instants, also where it filters by local time. */
export function formatInstant(time: number): string {
  return new Date(time).toISOString();
}

export function createTimeRangeFilter(range: {
  startTime: number;
  endTime?: number;
}): ReadRecordsOptions['timeRangeFilter'] {
  const startTime = formatInstant(range.startTime);
  return range.endTime === undefined
    ? { operator: 'after', startTime }
    : { operator: 'between', startTime, endTime: formatInstant(range.endTime) };
}

/** Returns every record that overlaps the range, and some that end before it. */
export async function readOverlappingRecords<Type extends RecordType>(
  recordType: Type,
  range: { startTime: number; endTime?: number },
): Promise<RecordResult<Type>[]> {
  const startTime = Math.max(range.startTime - MAX_RECORD_DURATION_MS, 0);
  const timeRangeFilter = createTimeRangeFilter({ startTime, endTime: range.endTime });
  const records: RecordResult<Type>[] = [];
  // The last page has no token, or an empty one before Android 14.
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageSize: PAGE_SIZE, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Searches pages, newest first, from `endTime` until `findInPage` returns a result. */
export async function searchRecords<Result>(
  recordType: RecordType,
  findInPage: (records: RecordResult<RecordType>[]) => Result | undefined,
  endTime?: number,
): Promise<Result | undefined> {
  const timeRangeFilter = createTimeRangeFilter({ startTime: 0, endTime });
  const options = { timeRangeFilter, ascendingOrder: false, pageSize: PAGE_SIZE };
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { ...options, pageToken });
    const result = findInPage(page.records);
    if (result !== undefined) return result;
    pageToken = page.pageToken;
  } while (pageToken);
  return undefined;
}

/** Returns the first page of the records by descending start time, future ones included. */
export function readNewestRecords(
  recordType: RecordType,
  pageSize: number,
): Promise<ReadRecordsResult<RecordType>> {
  const timeRangeFilter = createTimeRangeFilter({ startTime: 0 });
  return readRecords(recordType, { timeRangeFilter, ascendingOrder: false, pageSize });
}
