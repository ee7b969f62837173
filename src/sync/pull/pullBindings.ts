import { HealthStoreError, isDeferralCode } from '@/health/HealthStoreError';
import { HubError } from '@/hub/HubError';
import { getMetric } from '@/metrics/catalog';
import type { Binding } from '@/stores/bindingStore';
import type { LogEvent } from '@/stores/logStore';
import { isSupportedTimeZone } from '@/time/days';

import type { SyncDependencies } from '../dependencies';
import { isStillActive, updateUneditedBinding } from './bindingEdits';
import { dropSupersededTotals } from './dropSupersededTotals';
import { fetchCandidates } from './fetchCandidates';
import { processCandidate } from './processCandidate';

export type PullRun = SyncDependencies & { signal: AbortSignal };

export type PullCode =
  | NonNullable<Binding['lastResult']>['outcome']
  | NonNullable<Binding['error']>
  | 'unchanged'
  | 'deferred'
  | 'hubFailed';

export interface PullOutcome {
  code: PullCode;
  savedCount: number;
  hubError: HubError | null;
}

/** `idle`: pulled, with nothing to save. `notSynced`: not pulled yet, or not completely. */
export type PullStatus = 'saved' | 'skipped' | 'idle' | 'notSynced' | 'accessDenied' | 'failed';

export function getPullStatus({
  error,
  lastResult,
  cursor,
  historyStartTime,
}: Binding): PullStatus {
  if (error) return error === 'noAccess' ? 'accessDenied' : 'failed';
  if (lastResult) return lastResult.outcome === 'saved' ? 'saved' : 'skipped';
  return cursor || historyStartTime ? 'idle' : 'notSynced';
}

/** Writes the binding's new values to the health store. Rejects only when storage fails. */
export async function pullBinding(
  dependencies: SyncDependencies,
  binding: Binding,
  signal: AbortSignal,
): Promise<PullOutcome> {
  const run = { ...dependencies, signal };
  try {
    const code = await pullCandidates(run, binding);
    return { code, savedCount: code === 'saved' ? 1 : 0, hubError: null };
  } catch (error) {
    const hubError = error instanceof HubError ? error : null;
    return { code: handlePullError(run, binding, error), savedCount: 0, hubError };
  }
}

async function pullCandidates(run: PullRun, binding: Binding): Promise<PullCode> {
  const candidates = await fetchCandidates(run, binding);
  if (!candidates) return recordBindingError(run, binding, 'entityMissing');

  const hasNewTotal =
    candidates.length > 0 && getMetric(binding.metricKey).aggregation === 'daily_sum';
  const timeZone = hasNewTotal ? await fetchHubTimeZone(run) : run.clock.getTimeZone();
  const relevantCandidates = hasNewTotal
    ? dropSupersededTotals(binding, candidates, timeZone)
    : candidates;

  const outcomes: PullCode[] = [];
  for (const candidate of relevantCandidates) {
    if (run.signal.aborted) throw new HubError('cancelled');
    if (!isStillActive(run, binding)) break;
    outcomes.push(await processCandidate(run, binding, candidate, timeZone));
  }
  if (binding.error) updateUneditedBinding(run, binding, { error: null });
  return outcomes.includes('saved') ? 'saved' : (outcomes.at(-1) ?? 'unchanged');
}

/** Returns the phone's time zone when the hub's has a name that the phone does not support. */
async function fetchHubTimeZone({ hub, clock, signal }: PullRun): Promise<string> {
  const { timeZone } = await hub.client.getConfig(signal);
  return isSupportedTimeZone(timeZone) ? timeZone : clock.getTimeZone();
}

function handlePullError(run: PullRun, binding: Binding, error: unknown): PullCode {
  if (error instanceof HubError) {
    const wasSent = error.policy.retry !== 'wait' || error.policy.status === 'paused';
    if (wasSent) logPullError(run, binding, error.code, error.httpStatus);
    return 'hubFailed';
  }
  if (!(error instanceof HealthStoreError)) throw error;
  if (isDeferralCode(error.code)) return 'deferred';
  return recordBindingError(
    run,
    binding,
    error.code === 'accessDenied' ? 'noAccess' : 'writeFailed',
  );
}

function recordBindingError(
  run: PullRun,
  binding: Binding,
  error: NonNullable<Binding['error']>,
): PullCode {
  updateUneditedBinding(run, binding, { error });
  logPullError(run, binding, error === 'noAccess' ? 'accessDenied' : error);
  return error;
}

function logPullError(
  run: PullRun,
  binding: Binding,
  code: LogEvent['code'],
  httpStatus?: number | null,
): void {
  run.log.addEntry({
    at: run.clock.getTime(),
    direction: 'pull',
    metricKey: binding.metricKey,
    bindingId: binding.id,
    bindingName: binding.name,
    value: null,
    result: code === 'accessDenied' ? 'skipped' : 'failed',
    code,
    httpStatus,
  });
}
