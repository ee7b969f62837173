import { range } from 'd3-array';

import { HUB_ERROR_POLICIES, isHubErrorCode } from '@/hub/HubError';
import type { Translate } from '@/i18n/translation';
import { formatHubCause } from '@/screens/sync-status/statusText';
import type { FailureCode, SyncRunSummary } from '@/stores/statusStore';
import { HOUR_MS } from '@/time/durations';

const HOUR_COUNT = 24;
const COUNT_NAMES = ['sentCount', 'savedCount', 'failedCount', 'pendingCount'] as const;

/** From best to worst. */
export const RUN_OUTCOMES = ['complete', 'incomplete', 'failed'] as const;

export type RunOutcome = (typeof RUN_OUTCOMES)[number];

export interface RunHour {
  startTime: number;
  runCount: number;
  /** The worst outcome of the hour's runs. */
  outcome: RunOutcome | undefined;
}

function getRunOutcome({
  failureCode,
  failedCount,
  readDeferral,
  pendingCount,
}: SyncRunSummary): RunOutcome {
  const isWaiting =
    failureCode !== null &&
    isHubErrorCode(failureCode) &&
    HUB_ERROR_POLICIES[failureCode].status === 'waiting';
  if (failedCount > 0 || (failureCode && !isWaiting)) return 'failed';
  return isWaiting || readDeferral || pendingCount > 0 ? 'incomplete' : 'complete';
}

function formatFailure(failureCode: FailureCode, translate: Translate): string {
  return isHubErrorCode(failureCode)
    ? formatHubCause(failureCode, translate)
    : translate(`syncCheck.causes.${failureCode}`);
}

/** `text` has the causes of an incomplete run, then its counts: "Hub unreachable · 2 pending". */
export function describeRun(
  run: SyncRunSummary,
  translate: Translate,
): { outcome: RunOutcome; text: string } {
  const parts = [
    run.failureCode && formatFailure(run.failureCode, translate),
    run.readDeferral && translate(`syncCheck.causes.${run.readDeferral}`),
    ...COUNT_NAMES.map(
      (name) => run[name] > 0 && translate(`syncCheck.counts.${name}`, { count: run[name] }),
    ),
  ];
  return {
    outcome: getRunOutcome(run),
    text: parts.filter(Boolean).join(' · ') || translate('syncCheck.nothingNew'),
  };
}

/** Returns the 24 hours that end with the one starting at `lastHourStart`, oldest first. */
export function groupRunsByHour(runs: readonly SyncRunSummary[], lastHourStart: number): RunHour[] {
  return range(1 - HOUR_COUNT, 1).map((hourOffset) => {
    const startTime = lastHourStart + hourOffset * HOUR_MS;
    const outcomes = runs
      .filter(({ finishedAt }) => finishedAt >= startTime && finishedAt < startTime + HOUR_MS)
      .map(getRunOutcome);
    return {
      startTime,
      runCount: outcomes.length,
      outcome: RUN_OUTCOMES.findLast((outcome) => outcomes.includes(outcome)),
    };
  });
}
