import { createTranslate } from '@/i18n/translation';
import { formatLastSync } from '@/screens/sync-status/statusText';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/time/durations';

const NOW = Date.parse('2027-01-08T10:00:00Z');

it.each([
  ['No sync has finished yet', null],
  ['Last sync just now', NOW - 9 * SECOND_MS],
  ['Last sync 12 seconds ago', NOW - 12 * SECOND_MS],
  ['Last sync 1 minute ago', NOW - 119 * SECOND_MS],
  ['Last sync 23 hours ago', NOW - 23 * HOUR_MS],
  ['Last sync 2 days ago', NOW - 2 * DAY_MS],
])('formats the last sync as "%s"', (expectedText, lastSyncAt) => {
  expect(formatLastSync(lastSyncAt, NOW, createTranslate('en', String))).toBe(expectedText);
});
