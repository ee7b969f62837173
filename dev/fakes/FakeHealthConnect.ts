import { sort } from 'd3-array';
import type {
  GetChangesRequest,
  GetChangesResults,
  HealthConnectRecordResult,
  ReadRecordsOptions,
  RecordType,
} from 'react-native-health-connect';

import { parseRecordInterval } from '@/health/health-connect/parseRecords';

const PAGE_SIZE = 1000;

interface ChangesToken {
  recordTypes: RecordType[];
  recordIndex: number;
}

function getStartTime(record: HealthConnectRecordResult): number {
  return parseRecordInterval(record).startTime;
}

/** The paged records and change log behind react-native-health-connect. */
export class FakeHealthConnect {
  private readonly records: HealthConnectRecordResult[] = [];

  addRecord(record: HealthConnectRecordResult): void {
    this.records.push(record);
  }

  async readRecords(
    recordType: RecordType,
    {
      timeRangeFilter,
      ascendingOrder = true,
      pageSize = PAGE_SIZE,
      pageToken = '0',
    }: ReadRecordsOptions,
  ): Promise<{ records: HealthConnectRecordResult[]; pageToken?: string }> {
    const minTime = 'startTime' in timeRangeFilter ? Date.parse(timeRangeFilter.startTime) : 0;
    const maxTime = 'endTime' in timeRangeFilter ? Date.parse(timeRangeFilter.endTime) : Infinity;
    const matchingRecords = this.records
      .filter((record) => record.recordType === recordType)
      .filter((record) => getStartTime(record) >= minTime && getStartTime(record) < maxTime);
    const records = sort(matchingRecords, getStartTime);
    if (!ascendingOrder) records.reverse();

    const endIndex = Number(pageToken) + pageSize;
    return {
      records: records.slice(Number(pageToken), endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : undefined,
    };
  }

  async getChanges({
    changesToken,
    recordTypes = [],
  }: GetChangesRequest): Promise<GetChangesResults> {
    const token = changesToken
      ? (JSON.parse(changesToken) as ChangesToken)
      : { recordTypes, recordIndex: this.records.length };
    const recordIndex = Math.min(token.recordIndex + PAGE_SIZE, this.records.length);
    return {
      upsertionChanges: this.records
        .slice(token.recordIndex, recordIndex)
        .filter(({ recordType }) => token.recordTypes.includes(recordType))
        .map((record) => ({ record })),
      deletionChanges: [],
      nextChangesToken: JSON.stringify({ ...token, recordIndex }),
      changesTokenExpired: false,
      hasMore: recordIndex < this.records.length,
    };
  }
}
