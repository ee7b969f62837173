import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the start of the local day that is `dayOffset` calendar days after the one of `time`. */
export function getDayStart(time: number, timeZone: string, dayOffset = 0): number {
  return startOfDay(addDays(new TZDate(time, timeZone), dayOffset)).getTime();
}

/** Returns the local date of `time` as "yyyy-MM-dd", which sorts chronologically. */
export function getLocalDate(time: number, timeZone: string): string {
  return formatISO(new TZDate(time, timeZone), { representation: 'date' });
}

/** Hermes on iOS rejects valid IANA names that Apple does not list, such as "US/Eastern". */
export function isSupportedTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}
