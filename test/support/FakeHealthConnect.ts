import { mean, range, sort, sum } from 'd3-array';
import type {
  GetChangesRequest,
  Permission,
  ReadRecordsOptions,
  RecordType,
} from 'react-native-health-connect';

import { getMapping } from '@/health/health-connect/mappingTable';
import { parseRecordInterval } from '@/health/health-connect/parseRecords';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { HOUR_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

const PAGE_SIZE = 1000;

/** The fields that the mapping table reads. A fake record or aggregate has those of every type. */
const RECORD_FIELDS = {
  numbers:
    'count floors beatsPerMinute heartRateVariabilityMillis vo2MillilitersPerMinuteKilogram percentage rate',
  quantities:
    'distance energy basalMetabolicRate systolic diastolic level temperature weight height mass volume caffeine protein totalCarbohydrate totalFat',
};
const TOTAL_FIELDS = {
  numbers: 'COUNT_TOTAL FLOORS_CLIMBED_TOTAL',
  quantities:
    'DISTANCE ACTIVE_CALORIES_TOTAL BASAL_CALORIES_TOTAL EXERCISE_DURATION_TOTAL VOLUME_TOTAL CAFFEINE_TOTAL ENERGY_TOTAL PROTEIN_TOTAL TOTAL_CARBOHYDRATE_TOTAL TOTAL_FAT_TOTAL',
};
const MEAN_FIELDS = {
  numbers: 'BPM_AVG BPM_MIN BPM_MAX',
  quantities: 'WEIGHT_AVG WEIGHT_MIN WEIGHT_MAX HEIGHT_AVG HEIGHT_MIN HEIGHT_MAX',
};
const CATALOG_UNITS =
  'inKilometers inKilocalories inKilocaloriesPerDay inMillimetersOfMercury inMilligramsPerDeciliter inCelsius inKilograms inMilliliters inMilligrams inGrams';

interface FakeRecord {
  recordType: RecordType;
  /** The value that aggregates use, in the metric's catalog unit. */
  value?: number;
  [fieldName: string]: unknown;
}

interface RecordRequest extends Pick<ReadRecordsOptions, 'timeRangeFilter'> {
  recordType: RecordType;
}

function assignToAll(fieldNames: string, value: unknown) {
  return Object.fromEntries(fieldNames.split(' ').map((name) => [name, value]));
}

function createFields({ numbers, quantities }: typeof RECORD_FIELDS, value: number) {
  const quantity = {
    ...assignToAll(CATALOG_UNITS, value),
    inMeters: value / 100,
    inSeconds: value * 60,
  };
  return { ...assignToAll(numbers, value), ...assignToAll(quantities, quantity) };
}

function formatInterval({ startTime, endTime }: Interval) {
  return { startTime: new Date(startTime).toISOString(), endTime: new Date(endTime).toISOString() };
}

function getStartTime(record: FakeRecord) {
  return parseRecordInterval(record).startTime;
}

/** The native module of react-native-health-connect. Its prompt grants every permission. */
export class FakeHealthConnect {
  grantedPermissions: { accessType: string; recordType: string }[] = [];
  records: FakeRecord[] = [];

  addSample(metricKey: MetricKey, value: number, interval: Interval) {
    const { startTime, endTime } = formatInterval(interval);
    this.records.push({
      ...createFields(RECORD_FIELDS, value),
      recordType: getMapping(getMetric(metricKey)).recordType,
      value,
      startTime,
      endTime,
      time: endTime,
      samples: [{ time: endTime, beatsPerMinute: value }],
      stages: [{ startTime, endTime, stage: 5 }],
      metadata: { dataOrigin: 'com.example.watch' },
    });
  }

  async initialize() {
    return true;
  }

  async getSdkStatus() {
    return 3;
  }

  async getGrantedPermissions() {
    return [...this.grantedPermissions];
  }

  async requestPermission(permissions: Permission[]) {
    // The library never lists the history permission.
    const listedPermissions = permissions.filter(
      ({ recordType }) => !recordType.includes('History'),
    );
    this.grantedPermissions.push(...listedPermissions);
    return listedPermissions;
  }

  async readRecords(recordType: RecordType, options: ReadRecordsOptions) {
    const { ascendingOrder = true, pageSize = PAGE_SIZE, pageToken = '0' } = options;
    const records = sort(this.findRecords({ ...options, recordType }), getStartTime);
    if (!ascendingOrder) records.reverse();

    const endIndex = Number(pageToken) + pageSize;
    return {
      records: records.slice(Number(pageToken), endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : undefined,
    };
  }

  async aggregateRecord(request: RecordRequest) {
    const values = this.findRecords(request).map(({ value }) => value);
    return {
      ...createFields(TOTAL_FIELDS, sum(values)),
      ...createFields(MEAN_FIELDS, mean(values) ?? 0),
      dataOrigins: [],
    };
  }

  aggregateGroupByDuration({ recordType, timeRangeFilter }: RecordRequest) {
    const { startTime, endTime } = parseRecordInterval(timeRangeFilter);
    const groups = range(startTime, endTime, HOUR_MS).map(async (hourStart) => {
      const hour = formatInterval({ startTime: hourStart, endTime: hourStart + HOUR_MS });
      const request = { recordType, timeRangeFilter: { operator: 'between', ...hour } } as const;
      return { ...hour, result: await this.aggregateRecord(request) };
    });
    return Promise.all(groups);
  }

  /** A token holds its record types and an index into `records`. */
  async getChanges({ changesToken, recordTypes = [] }: GetChangesRequest) {
    const token = changesToken
      ? JSON.parse(changesToken)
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

  /** As in Health Connect, a time filter tests a record's start. */
  private findRecords({ recordType, timeRangeFilter }: RecordRequest) {
    const minTime = 'startTime' in timeRangeFilter ? Date.parse(timeRangeFilter.startTime) : 0;
    const maxTime = 'endTime' in timeRangeFilter ? Date.parse(timeRangeFilter.endTime) : Infinity;
    return this.records
      .filter((record) => record.recordType === recordType)
      .filter((record) => getStartTime(record) >= minTime && getStartTime(record) < maxTime);
  }
}
