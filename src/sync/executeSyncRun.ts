import { isSyncPaused, type SyncInterruption, type SyncTrigger } from '@/stores/statusStore';

import { pullBindings } from './pull/pullBindings';
import { checkPushedEntity } from './push/checkPushedEntity';
import { queueChangedReadings } from './push/queueChangedReadings';
import { sendDuePushes } from './push/sendDuePushes';
import { recordRunSummary } from './recordRunSummary';
import type { SyncDependencies } from './SyncDependencies';
import type { SyncOptions } from './syncOptions';
import type { SyncResult, SyncRun } from './SyncRun';

export interface SyncRequest {
  trigger: SyncTrigger;
  options: SyncOptions;
}

/** Performs one sync run. It never rejects: the result names what interrupted it. */
export async function executeSyncRun(
  dependencies: SyncDependencies,
  { trigger, options }: SyncRequest,
  signal: AbortSignal,
): Promise<SyncResult> {
  const outcomes = { readOutcomes: new Map(), sendOutcomes: new Map(), pullOutcomes: new Map() };
  const run: SyncRun = {
    ...dependencies,
    ...outcomes,
    options,
    signal,
    wasHubUnreachable: dependencies.statusStore.getState().hubStatus === 'unreachable',
    hasHubResponded: false,
    interruption: signal.aborted ? 'cancelled' : null,
  };

  try {
    if (!run.interruption) await exchangeData(run);
  } catch {
    // The steps handle hub and health store errors; only saving a store rejects.
    run.interruption = 'storageFailed';
  }
  return { ...recordRunSummary(run, trigger), ...outcomes };
}

async function exchangeData(run: SyncRun): Promise<void> {
  await queueChangedReadings(run);
  run.interruption = await findInterruption(run);

  await sendDuePushes(run);
  if (run.options.checksPushedEntity) await checkPushedEntity(run);
  await pullBindings(run);
  // The two steps above can show that the hub has restarted, or responds again.
  await sendDuePushes(run);
}

async function findInterruption(run: SyncRun): Promise<SyncInterruption | null> {
  const { hubStatus } = run.statusStore.getState();
  if (run.signal.aborted) return 'cancelled';
  if (isSyncPaused(hubStatus)) return hubStatus;
  return (await run.hasNetwork()) ? null : 'offline';
}
