import type { Interval } from '@/time/intervals';

/** Parses "8 09:30" as that day of January 2027 in Berlin. `FakeClock` starts at "8 12:00". */
export function parseTime(dayAndTime: string): number {
  return Date.parse(`2027-01-${dayAndTime.padStart(8, '0').replace(' ', 'T')}:00+01:00`);
}

/** Without `end`, the interval is an instant. */
export function parseInterval(start: string, end = start): Interval {
  return { startTime: parseTime(start), endTime: parseTime(end) };
}
