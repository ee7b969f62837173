import { DEFERRAL_CODES } from '@/health/HealthStoreError';
import type { SyncRunSummary, SyncTrigger } from '@/stores/statusStore';

import type { PullOutcome, ReadOutcome, SendOutcome, SyncRun } from './SyncRun';
import { getQueuedPushes } from './syncSelectors';

const MAX_RECENT_RUN_COUNT = 20;

type Outcome = ReadOutcome | SendOutcome | PullOutcome;

/** Adds the run to the status store's recent runs, in memory, and returns its summary. */
export function recordRunSummary(run: SyncRun, trigger: SyncTrigger): SyncRunSummary {
  const outcomes = [
    ...run.readOutcomes.values(),
    ...run.sendOutcomes.values(),
    ...run.pullOutcomes.values(),
  ];
  const countOutcomes = (...counted: Outcome[]): number =>
    outcomes.filter((outcome) => counted.includes(outcome)).length;

  const summary: SyncRunSummary = {
    id: run.createUuid(),
    finishedAt: run.clock.getTime(),
    trigger,
    sentCount: countOutcomes('sent'),
    savedCount: countOutcomes('saved'),
    failedCount: countOutcomes('failed', 'readFailed', 'writeFailed', 'entityMissing', 'hubFailed'),
    pendingCount: getQueuedPushes(run).length,
    readDeferral: DEFERRAL_CODES.find((deferral) => outcomes.includes(deferral)) ?? null,
    interruption: run.interruption,
  };
  const isComplete = !summary.interruption && !summary.readDeferral && summary.pendingCount === 0;
  run.statusStore.setState(({ recentRuns, lastSyncAt }) => ({
    recentRuns: [summary, ...recentRuns].slice(0, MAX_RECENT_RUN_COUNT),
    lastSyncAt: isComplete ? summary.finishedAt : lastSyncAt,
  }));
  return summary;
}
