import { TZDate } from '@date-fns/tz';

import type { Scale } from '@/components/charts/chartGeometry';
import type { TimeStyle } from '@/i18n/timeFormatter';
import { createBucketIntervals } from '@/metrics/buckets';
import type { BucketGrid } from '@/metrics/Series';
import { getDayStart } from '@/time/days';
import type { Interval } from '@/time/intervals';

import type { AxisLabel, LayoutOptions } from './ChartLayout';

/** The number of dates or hours that fit side by side on a 320 pt screen. */
const MAX_LABEL_COUNT = 4;
const MAX_WEEKDAY_LABEL_COUNT = 7;
/** A centered label that is nearer than this to the start of the axis would touch the card's edge. */
const MIN_LABEL_OFFSET = 10;

function getLabelStyle({ bucketSize, intervals }: BucketGrid): TimeStyle {
  if (bucketSize === 'hour') return 'hour';
  return intervals.length <= MAX_WEEKDAY_LABEL_COUNT ? 'shortWeekday' : 'shortDate';
}

/** Labels every day of a week, evenly spaced dates of a month, or every sixth hour from midnight. */
export function createGridLabels(
  grid: BucketGrid,
  bucketScale: Scale,
  { localizer, timeZone, plotArea }: LayoutOptions,
): AxisLabel[] {
  const style = getLabelStyle(grid);
  const step = style === 'shortWeekday' ? 1 : Math.ceil(grid.intervals.length / MAX_LABEL_COUNT);
  const firstDayIndex = Math.floor((step - 1) / 2);
  return grid.intervals.flatMap(({ startTime }, index) => {
    const position = bucketScale(index);
    const isLabeled =
      style === 'hour'
        ? new TZDate(startTime, timeZone).getHours() % step === 0 &&
          position >= plotArea.x + MIN_LABEL_OFFSET
        : index % step === firstDayIndex;
    return isLabeled ? { position, text: localizer.formatTime(startTime, style) } : [];
  });
}

/** Labels evenly spaced whole local hours inside `interval`. */
export function createHourLabels(
  { startTime, endTime }: Interval,
  timeScale: Scale,
  { localizer, timeZone, plotArea }: LayoutOptions,
): AxisLabel[] {
  const sinceMidnight = { startTime: getDayStart(startTime, timeZone), endTime };
  const times = createBucketIntervals(sinceMidnight, 'hour', timeZone)
    .map((hour) => hour.startTime)
    .filter((time) => timeScale(time) >= plotArea.x + MIN_LABEL_OFFSET);
  const step = Math.ceil(times.length / MAX_LABEL_COUNT);
  return times
    .filter((_, index) => index % step === 0)
    .map((time) => ({ position: timeScale(time), text: localizer.formatTime(time, 'hour') }));
}
