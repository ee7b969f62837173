import { getCachedDayStart, getLocalDate } from '@/time/days';
import { getAge, HOUR_MS } from '@/time/durations';

import type { AppLocale } from './languages';
import type { Translate } from './translation';

const TIME_STYLES = {
  /** "9 AM" */
  hour: { hour: 'numeric' },
  /** "9:39 AM" */
  time: { hour: 'numeric', minute: '2-digit' },
  /** "9:39:12 AM" */
  timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  /** "F" */
  weekdayInitial: { weekday: 'narrow' },
  /** "Fri" */
  shortWeekday: { weekday: 'short' },
  /** "Friday" */
  weekday: { weekday: 'long' },
  /** "Jan 8" */
  shortDate: { month: 'short', day: 'numeric' },
  /** "Friday, January 8" */
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
  /** "Jan 8, 2027" */
  dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type TimeStyle = keyof typeof TIME_STYLES;

export interface TimeFormatter {
  formatTime: (time: number, style: TimeStyle) => string;
  /** Returns "8:00 PM" or "20:00" for an `hour` from 0 to 23. */
  formatHourOfDay: (hour: number) => string;
  /** Returns "Today", "Yesterday", a weekday within the past week, or a date. */
  formatDay: (time: number, now: number) => string;
  /** Returns "Today, 7:58". */
  formatDayAndTime: (time: number, now: number) => string;
  /** Returns "Just now", "2 min ago", "Today, 7:58", or for earlier days only the day. */
  formatAge: (time: number, now: number) => string;
}

function getHourCycle(uses24HourClock: boolean | null): 'h12' | 'h23' | undefined {
  if (uses24HourClock === null) return undefined;
  return uses24HourClock ? 'h23' : 'h12';
}

export function createTimeFormatter(
  translate: Translate,
  locale: AppLocale,
  timeZone: string,
): TimeFormatter {
  const hourCycle = getHourCycle(locale.uses24HourClock);
  // Constructing a DateTimeFormat is slow on Hermes, and a list formats a time per row.
  const formatsByStyle: Partial<Record<TimeStyle, Intl.DateTimeFormat>> = {};

  function formatTime(time: number, style: TimeStyle): string {
    formatsByStyle[style] ??= new Intl.DateTimeFormat(locale.languageTag, {
      ...TIME_STYLES[style],
      hourCycle,
      timeZone,
    });
    return formatsByStyle[style].format(time);
  }

  function formatHourOfDay(hour: number): string {
    const options = { ...TIME_STYLES.time, hourCycle, timeZone: 'UTC' };
    return new Intl.DateTimeFormat(locale.languageTag, options).format(hour * HOUR_MS);
  }

  function getYear(time: number): string {
    return getLocalDate(time, timeZone).slice(0, 'yyyy'.length);
  }

  function formatDay(time: number, now: number): string {
    if (time >= getCachedDayStart(now, timeZone, 1)) return formatTime(time, 'shortDate');
    if (time >= getCachedDayStart(now, timeZone, 0)) return translate('format.today');
    if (time >= getCachedDayStart(now, timeZone, -1)) return translate('format.yesterday');
    if (time >= getCachedDayStart(now, timeZone, -6)) return formatTime(time, 'weekday');
    return formatTime(time, getYear(time) === getYear(now) ? 'shortDate' : 'dateWithYear');
  }

  function formatDayAndTime(time: number, now: number): string {
    return translate('format.dayAndTime', {
      day: formatDay(time, now),
      time: formatTime(time, 'time'),
    });
  }

  function formatAge(time: number, now: number): string {
    const { unit, count } = getAge(time, now);
    if (unit === 'now') return translate('format.justNow');
    if (unit === 'minutes') return translate('format.minutesAgo', { count });
    return time >= getCachedDayStart(now, timeZone, 0)
      ? formatDayAndTime(time, now)
      : formatDay(time, now);
  }

  return { formatTime, formatHourOfDay, formatDay, formatDayAndTime, formatAge };
}
