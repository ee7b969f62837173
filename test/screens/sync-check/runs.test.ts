import { createTranslate } from '@/i18n/translation';
import { describeRun, groupRunsByHour } from '@/screens/sync-check/runs';
import type { SyncRunSummary } from '@/stores/statusStore';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

const NOON = Date.parse('2027-01-08T12:00:00Z');
const EMPTY_RUN: SyncRunSummary = {
  finishedAt: NOON,
  trigger: 'manual',
  isInBackground: false,
  sentCount: 0,
  savedCount: 0,
  failedCount: 0,
  pendingCount: 0,
  readDeferral: null,
  failureCode: null,
};

it.each([
  ['Nothing new', 'complete', {}],
  ['5 sent · 1 saved', 'complete', { sentCount: 5, savedCount: 1 }],
  ['Phone was locked', 'incomplete', { readDeferral: 'deviceLocked' }],
  ['Hub unreachable · 2 pending', 'incomplete', { failureCode: 'unreachable', pendingCount: 2 }],
  ['Your hub is not ready', 'failed', { failureCode: 'serverError' }],
  ['4 sent · 1 failed', 'failed', { sentCount: 4, failedCount: 1 }],
] as const)('describes "%s" as %s', (text, outcome, overrides) => {
  expect(describeRun({ ...EMPTY_RUN, ...overrides }, createTranslate('en', String))).toEqual({
    text,
    outcome,
  });
});

it('gives each of the last 24 hours its run count and its worst outcome', () => {
  const runs: SyncRunSummary[] = [
    { ...EMPTY_RUN, finishedAt: NOON + MINUTE_MS },
    { ...EMPTY_RUN, failureCode: 'serverError' },
    { ...EMPTY_RUN, finishedAt: NOON - 23 * HOUR_MS },
    { ...EMPTY_RUN, finishedAt: NOON - 23 * HOUR_MS - 1 },
  ];

  expect(groupRunsByHour(runs, NOON).filter(({ runCount }) => runCount > 0)).toEqual([
    { startTime: NOON - 23 * HOUR_MS, runCount: 1, outcome: 'complete' },
    { startTime: NOON, runCount: 2, outcome: 'failed' },
  ]);
});
