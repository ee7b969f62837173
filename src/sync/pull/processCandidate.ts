import { getMetric } from '@/metrics/catalog';
import { type Binding, getSourceKey, type PullCandidate } from '@/stores/bindingStore';

import { updateUneditedBinding } from './bindingEdits';
import { convertCandidate, type SkippedValue } from './convertCandidate';
import type { PullCode, PullRun } from './pullBindings';
import { findLastSample, writePulledValue } from './writePulledValue';

type ResultMessage = SkippedValue['skipReason'] | { key: 'saved' | 'invalidSample' };

/** The result for a value that needs no write. It replaces the skip of an earlier value. */
function getLastWriteResult(run: PullRun, binding: Binding): Binding['lastResult'] {
  const sample = findLastSample(run, getSourceKey(binding));
  if (!sample?.isWritten) return null;
  return { outcome: 'saved', at: Math.min(sample.endTime, run.clock.getTime()) };
}

/** Writes or skips `candidate`, logs the result, and moves the binding's cursor to it. */
export async function processCandidate(
  run: PullRun,
  binding: Binding,
  candidate: PullCandidate,
  timeZone: string,
): Promise<PullCode> {
  const metric = getMetric(binding.metricKey);
  const changedAt = Math.max(candidate.primary.changedAt, candidate.diastolic?.changedAt ?? 0);
  const converted = convertCandidate(binding, candidate);

  function recordResult(message: ResultMessage): PullCode {
    run.log.addEntry({
      at: run.clock.getTime(),
      direction: 'pull',
      metricKey: metric.key,
      value: converted.value,
      result: message.key === 'saved' ? 'ok' : 'skipped',
      code: message.key,
      range: 'range' in message ? message.range : undefined,
      sourceUnit: 'unit' in message ? message.unit : undefined,
      bindingId: binding.id,
      bindingName: binding.name,
    });
    const lastResult = { outcome: message.key, at: Math.min(changedAt, run.clock.getTime()) };
    updateUneditedBinding(run, binding, { cursor: candidate, lastResult });
    return message.key;
  }

  if (converted.skipReason) return recordResult(converted.skipReason);

  const outcome = await writePulledValue(run, binding, {
    ...converted,
    metric,
    sourceKey: getSourceKey(binding),
    changedAt,
    timeZone,
  });
  if (outcome !== 'unchanged') return recordResult({ key: outcome });
  updateUneditedBinding(run, binding, {
    cursor: candidate,
    lastResult: getLastWriteResult(run, binding),
  });
  return outcome;
}
