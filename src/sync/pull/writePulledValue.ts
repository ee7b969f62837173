import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import type { BindingSettings, LastSample } from '@/stores/bindingStore';

import type { SyncRun } from '../SyncRun';
import {
  createMeasurement,
  isSameValue,
  isSensorReset,
  planSample,
  type PulledValue,
} from './planSample';

export function findLastSample(
  { bindingStore }: SyncRun,
  sourceKey: string,
): LastSample | undefined {
  return bindingStore.getState().lastSamples.find((sample) => sample.sourceKey === sourceKey);
}

function setLastSample({ bindingStore }: SyncRun, sample: LastSample): void {
  bindingStore.setState(({ lastSamples }) => ({
    lastSamples: [...lastSamples.filter(({ sourceKey }) => sourceKey !== sample.sourceKey), sample],
  }));
}

/** Writes `pulled` unless the health store has it. Rejects when a later attempt could succeed. */
export async function writePulledValue(
  run: SyncRun,
  binding: BindingSettings,
  pulled: PulledValue,
): Promise<'saved' | 'unchanged' | 'invalidSample'> {
  const previous = findLastSample(run, pulled.sourceKey);

  if (isSensorReset(pulled)) {
    // The sensor's next value is new even when it equals the last one written.
    if (previous) setLastSample(run, { ...previous, value: 0 });
    return 'unchanged';
  }
  if (previous?.isWritten && isSameValue(pulled, previous)) {
    setLastSample(run, { ...previous, confirmedAt: pulled.changedAt });
    return 'unchanged';
  }

  const now = run.clock.getTime();
  const sample = planSample(pulled, previous, now);
  // Saved first, so that a repeat after process death uses the same sync identifier.
  setLastSample(run, sample);
  await run.bindingStore.saveState();
  try {
    await run.healthStore.writeSample(pulled.metric, createMeasurement(pulled, sample, now), {
      sourceEntity: binding.entityId,
      sourceName: binding.name,
      syncIdentifier: sample.syncIdentifier,
      syncVersion: sample.syncVersion,
    });
  } catch (error) {
    if (getHealthStoreErrorCode(error) !== 'invalidSample') throw error;
    if (previous) setLastSample(run, previous);
    return 'invalidSample';
  }
  setLastSample(run, { ...sample, isWritten: true });
  return 'saved';
}
