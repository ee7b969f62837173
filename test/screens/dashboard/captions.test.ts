import { createLocalizer } from '@/i18n/localizer';
import { getMetric } from '@/metrics/catalog';
import { DEFAULT_UNITS } from '@/metrics/units';
import { describeRun } from '@/screens/dashboard/status/describeRun';
import { formatReadingTime } from '@/screens/shared/readings';
import { formatLastSync } from '@/screens/sync-status/statusText';
import type { SyncRunSummary } from '@/stores/statusStore';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

const MIDNIGHT = Date.parse('2027-01-08T00:00:00Z');
const NOW = MIDNIGHT + 10 * HOUR_MS;

const localizer = createLocalizer(
  { language: 'en', languageTag: 'en-US', uses24HourClock: true },
  DEFAULT_UNITS.metric,
  'UTC',
);

describe('formatLastSync', () => {
  it.each([
    ['No sync has finished yet', null],
    ['Last sync just now', NOW - 9 * SECOND_MS],
    ['Last sync 12 seconds ago', NOW - 12 * SECOND_MS],
    ['Last sync 1 minute ago', NOW - 119 * SECOND_MS],
    ['Last sync 23 hours ago', NOW - 23 * HOUR_MS],
    ['Last sync 2 days ago', NOW - 2 * DAY_MS],
  ])('returns "%s"', (expectedText, lastSyncAt) => {
    expect(formatLastSync(lastSyncAt, NOW, localizer.translate)).toBe(expectedText);
  });
});

describe('formatReadingTime', () => {
  it.each([
    ['2 min ago', 'steps', NOW - 2 * MINUTE_MS],
    ['Today', 'steps', MIDNIGHT],
    ['Last night', 'sleep_duration', NOW - 3 * HOUR_MS],
    ['Yesterday', 'sleep_duration', NOW - 27 * HOUR_MS],
  ] as const)('returns "%s" for %s', (expectedText, metricKey, sampleEnd) => {
    const period = { startTime: MIDNIGHT, endTime: MIDNIGHT + DAY_MS };
    const reading = { value: 0, sampleEnd, period, sourceName: null, isOwn: false };

    expect(formatReadingTime(getMetric(metricKey), reading, NOW, localizer)).toBe(expectedText);
  });
});

describe('describeRun', () => {
  const EMPTY_RUN: SyncRunSummary = {
    id: 'run',
    finishedAt: NOW,
    trigger: 'manual',
    sentCount: 0,
    savedCount: 0,
    failedCount: 0,
    pendingCount: 0,
    readDeferral: null,
    interruption: null,
  };

  it.each([
    ['Nothing new', 'complete', {}],
    ['5 sent · 1 saved', 'complete', { sentCount: 5, savedCount: 1 }],
    ['iPhone was locked', 'incomplete', { readDeferral: 'deviceLocked' }],
    ['Hub unreachable · 2 pending', 'incomplete', { interruption: 'unreachable', pendingCount: 2 }],
    ['4 sent · 1 failed', 'failed', { sentCount: 4, failedCount: 1 }],
  ] as const)('describes "%s" as %s', (text, outcome, overrides) => {
    expect(describeRun({ ...EMPTY_RUN, ...overrides }, localizer.translate)).toEqual({
      text,
      outcome,
    });
  });
});
