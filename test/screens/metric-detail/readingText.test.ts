import { querySeries } from '@/health/series';
import { createLocalizer } from '@/i18n/localizer';
import { getMetric } from '@/metrics/catalog';
import { DEFAULT_UNITS } from '@/metrics/units';
import {
  describeReadingAge,
  describeSyncTimes,
  describeWeekComparison,
} from '@/screens/metric-detail/readingText';

import { createHealthFixture } from '../../support/createHealthFixture';
import { parseInterval, parseTime } from '../../support/januaryTimes';

const LOCALE = { language: 'en', languageTag: 'en-US', uses24HourClock: true } as const;
const NOW = parseTime('8 09:41');
const READING = {
  value: 68,
  sampleEnd: parseTime('8 06:40'),
  period: null,
  sourceName: 'Apple Watch',
  isOwn: false,
};
const EMPTY_PUSH_STATE = {
  pushStatus: 'off',
  deliveredAt: undefined,
  nextAttemptAt: undefined,
} as const;

const localizer = createLocalizer(LOCALE, DEFAULT_UNITS.metric, 'Europe/Berlin');
const context = { localizer, now: NOW, timeZone: 'Europe/Berlin' };

describe('describeReadingAge', () => {
  it.each([
    ['heart_rate', '8 09:41', 'Measured just now'],
    ['heart_rate', '8 09:39', 'Measured 2 min ago'],
    ['weight', '8 07:58', 'Today, 07:58'],
    ['steps', '8 09:39', 'Today so far'],
    ['sleep_duration', '8 07:00', 'Last night'],
    ['sleep_duration', '7 07:00', 'Yesterday'],
  ] as const)('describes %s that ends at %s as "%s"', (metricKey, end, expectedText) => {
    const reading = { ...READING, sampleEnd: parseTime(end) };

    expect(describeReadingAge(getMetric(metricKey), reading, context)).toBe(expectedText);
  });
});

describe('describeWeekComparison', () => {
  it.each([
    ['weight', [70, 72], 'Above your 7-day average of 71\u00a0kg'],
    ['weight', [72, 70], 'Below your 7-day average of 71\u00a0kg'],
    ['weight', [71.002, 70.998], 'The same as your 7-day average of 71\u00a0kg'],
    ['steps', [9000, 1000], 'Below your 7-day average of 9,000\u00a0steps so far'],
    ['weight', [71], null],
  ] as const)('describes %s of %j as %p', async (metricKey, values, expectedText) => {
    const { healthStore, clock, addSample } = createHealthFixture();
    values.forEach((value, index) => addSample(metricKey, value, `${7 + index} 08:00`));
    const metric = getMetric(metricKey);
    const series = await querySeries(healthStore, metric, '7d', clock);

    expect(describeWeekComparison(metric, values.at(-1)!, series, localizer)).toBe(expectedText);
  });
});

describe('describeSyncTimes', () => {
  it.each([
    ['Sent 06:41', { pushStatus: 'sent', deliveredAt: parseTime('8 06:41') }],
    ['Next retry 09:43', { pushStatus: 'pending', nextAttemptAt: parseTime('8 09:43') }],
    ['Waiting to send', { pushStatus: 'pending', nextAttemptAt: NOW }],
    ['Not delivered', { pushStatus: 'failed' }],
  ] as const)('ends with the push state "%s"', (expectedText, pushState) => {
    expect(describeSyncTimes(READING, NOW, { ...EMPTY_PUSH_STATE, ...pushState }, context)).toEqual(
      ['Measured 06:40 by Apple Watch', 'Checked 09:41', expectedText],
    );
  });

  it.each([
    [
      'a pulled reading',
      { sourceName: 'Scale', isOwn: true },
      ['Measured 06:40 by your binding “Scale”', 'Checked 09:41'],
    ],
    [
      'an earlier day',
      { sourceName: null, sampleEnd: parseTime('6 18:00') },
      ['Measured Jan 6, 18:00', 'Checked 09:41'],
    ],
    [
      'a total without samples',
      { value: 0, sampleEnd: parseTime('8 00:00'), period: parseInterval('8 00:00', '9 00:00') },
      ['Checked 09:41'],
    ],
  ])('describes the measurement of %s', (_, overrides, expectedStatements) => {
    expect(describeSyncTimes({ ...READING, ...overrides }, NOW, EMPTY_PUSH_STATE, context)).toEqual(
      expectedStatements,
    );
  });
});
