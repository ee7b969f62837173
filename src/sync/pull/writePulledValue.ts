import { getHealthStoreErrorCode, isDeferralCode } from '@/health/HealthStoreError';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import type { BindingSettings, LastSample } from '@/stores/bindingStore';
import { DAY_MS } from '@/time/durations';

import {
  createMeasurement,
  isSameValue,
  isSensorReset,
  planSample,
  type PulledValue,
} from './planSample';
import type { PullRun } from './pullBindings';

/** Health Connect returns no older samples without an additional permission. */
const OWN_SAMPLE_LOOKBACK_MS = 30 * DAY_MS;

export function findLastSample(
  { bindingStore }: PullRun,
  sourceKey: string,
): LastSample | undefined {
  return bindingStore.getState().lastSamples.find((sample) => sample.sourceKey === sourceKey);
}

function setLastSample({ bindingStore }: PullRun, sample: LastSample): void {
  bindingStore.setState(({ lastSamples }) => ({
    lastSamples: [...lastSamples.filter(({ sourceKey }) => sourceKey !== sample.sourceKey), sample],
  }));
}

/**
 * Disconnect and reinstalling delete the record of written samples, and a hub restart gives an old
 * value a new time and thus a new sync identifier. Only the health store then shows the duplicate.
 */
async function isStoredFromEarlierConnection(
  { healthStore }: PullRun,
  pulled: PulledValue,
): Promise<boolean> {
  async function queryOwnValue(metric: MetricDef): Promise<number | undefined> {
    const since = pulled.changedAt - OWN_SAMPLE_LOOKBACK_MS;
    const samples = await healthStore.querySamples(metric, since);
    return samples.findLast((sample) => sample.isOwn)?.value;
  }

  try {
    const value = await queryOwnValue(pulled.metric);
    const diastolicValue =
      pulled.diastolicValue === undefined
        ? undefined
        : await queryOwnValue(getMetric('blood_pressure_diastolic'));
    return value !== undefined && isSameValue(pulled, { value, diastolicValue });
  } catch (error) {
    if (isDeferralCode(getHealthStoreErrorCode(error))) throw error;
    // A lasting read failure, such as denied read access, must not block every write.
    return false;
  }
}

/** Writes `pulled` unless the health store has it. Rejects when a later attempt could succeed. */
export async function writePulledValue(
  run: PullRun,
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
  if (!previous && (await isStoredFromEarlierConnection(run, pulled))) {
    setLastSample(run, { ...sample, isWritten: true });
    return 'unchanged';
  }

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
