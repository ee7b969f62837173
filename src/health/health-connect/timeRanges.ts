import type { ReadRecordsOptions } from 'react-native-health-connect';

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
