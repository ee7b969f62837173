import { HealthStoreError, isDeferralCode } from '@/health/HealthStoreError';
import { HubError } from '@/hub/HubError';
import { getMetric } from '@/metrics/catalog';
import type { Binding } from '@/stores/bindingStore';
import type { LogMessage } from '@/stores/logStore';
import { isSupportedTimeZone } from '@/time/days';

import { createHubFailureMessage, getInterruption, isWithheldRequest } from '../hubFailures';
import { sendConcurrently } from '../sendConcurrently';
import { logEvent, type PullOutcome, type SyncRun } from '../SyncRun';
import { getActiveBindings } from '../syncSelectors';
import { isStillActive, updateUneditedBinding } from './bindingEdits';
import { dropSupersededTotals } from './dropSupersededTotals';
import { fetchCandidates } from './fetchCandidates';
import { processCandidate } from './processCandidate';

/** Writes the new values of the run's bindings to the health store. */
export async function pullBindings(run: SyncRun): Promise<void> {
  const { pullsAllBindings, bindingIds } = run.options;
  const bindings = getActiveBindings(run).filter(
    ({ id }) => pullsAllBindings || bindingIds.includes(id),
  );
  await sendConcurrently(run, bindings, async (binding) => {
    const outcome = await pullBinding(run, binding).catch((error: unknown) =>
      handlePullError(run, binding, error),
    );
    run.pullOutcomes.set(binding.id, outcome);
  });
}

async function pullBinding(run: SyncRun, binding: Binding): Promise<PullOutcome> {
  const candidates = await fetchCandidates(run, binding);
  if (!candidates) return recordBindingError(run, binding, 'entityMissing');

  const hasNewTotal =
    candidates.length > 0 && getMetric(binding.metricKey).aggregation === 'daily_sum';
  const timeZone = hasNewTotal ? await fetchHubTimeZone(run) : run.clock.getTimeZone();
  const relevantCandidates = hasNewTotal
    ? dropSupersededTotals(binding, candidates, timeZone)
    : candidates;

  const outcomes: PullOutcome[] = [];
  for (const candidate of relevantCandidates) {
    if (run.signal.aborted) throw new HubError('cancelled');
    if (!isStillActive(run, binding)) break;
    outcomes.push(await processCandidate(run, binding, candidate, timeZone));
  }
  if (binding.error) updateUneditedBinding(run, binding, { error: null });
  return outcomes.includes('saved') ? 'saved' : (outcomes.at(-1) ?? 'unchanged');
}

/** Returns the phone's time zone when the hub's has a name that the phone does not support. */
async function fetchHubTimeZone({ hubClient, clock, signal }: SyncRun): Promise<string> {
  const { timeZone } = await hubClient.getConfig(signal);
  return isSupportedTimeZone(timeZone) ? timeZone : clock.getTimeZone();
}

function handlePullError(run: SyncRun, binding: Binding, error: unknown): PullOutcome {
  if (error instanceof HubError) {
    run.interruption ??= getInterruption(error);
    if (!isWithheldRequest(error)) logPullError(run, binding, createHubFailureMessage(error));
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
  run: SyncRun,
  binding: Binding,
  error: NonNullable<Binding['error']>,
): PullOutcome {
  updateUneditedBinding(run, binding, { error });
  logPullError(run, binding, { key: error, bindingName: binding.name });
  return error;
}

function logPullError(run: SyncRun, { metricKey }: Binding, message: LogMessage): void {
  const result = message.key === 'noAccess' ? 'skipped' : 'failed';
  logEvent(run, { direction: 'pull', metricKey, value: null, result, message });
}
