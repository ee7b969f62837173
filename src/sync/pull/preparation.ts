import type { Binding } from '@/bindings/binding';
import { type Cursor, listUnreadSources, observeSources } from '@/bindings/cursor';
import { createInitialCursor, type EarlierSamples } from '@/bindings/initialCursor';
import { updateReferenceWeight } from '@/bindings/rules/weighIns';
import { getBindingKind, getBoundMetricKeys } from '@/bindings/settings';
import { classifyReadError, isDeferralCode } from '@/health/HealthStoreError';
import { getMetric, isInRange, type MetricKey } from '@/metrics/catalog';
import type { Sample } from '@/metrics/Sample';
import { getDayStart } from '@/time/days';
import { DAY_MS } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';
import type { FetchContext } from './fetch';

/** Health Connect returns no older samples without an additional permission. */
export const MAX_LOOKBACK_DAY_COUNT = 30;

type Dependencies = Pick<SyncDependencies, 'healthStore' | 'bindingStore' | 'reportError'>;

/** Returns the cursor from which a pull or a preview of `binding` starts. */
export async function prepareCursor(
  dependencies: Dependencies,
  binding: Binding,
  context: FetchContext,
): Promise<Cursor> {
  const { sources, now } = context;
  const storedCursor =
    binding.cursor ??
    createInitialCursor(binding, sources, {
      historyStartTime: await getHistoryStartTime(binding, context),
      earlierSamples: await queryEarlierSamples(dependencies, binding, now),
    });
  const cursor = observeSources(storedCursor, sources, now);

  const hasChanges = !binding.cursor || listUnreadSources(cursor, sources).length > 0;
  // A provisional sample is derived again, and must not be skipped because of a later weight.
  if (binding.metricKey !== 'weight' || !hasChanges || cursor.pendingUpdates.length > 0) {
    return cursor;
  }

  const weight = await queryUserWeight(dependencies, now);
  return weight
    ? { ...cursor, ruleState: updateReferenceWeight(cursor.ruleState, weight) }
    : cursor;
}

/** Returns the user's newest weight that no binding wrote, or null when it cannot be read. */
export async function queryUserWeight(
  { healthStore, reportError }: Dependencies,
  now: number,
): Promise<Sample | null> {
  const metric = getMetric('weight');
  try {
    const sample = await healthStore.queryLatestSample(metric, {
      excludesOwnSamples: true,
      maxStartTime: now,
    });
    return sample && isInRange(sample.value, metric.plausibleRange) ? sample : null;
  } catch (error) {
    // A locked phone and denied read access still allow writes.
    if (classifyReadError(error) === 'readFailed') reportError(error, 'queryUserWeight');
    return null;
  }
}

/** A new total counts from the sensor's value at today's midnight. */
async function getHistoryStartTime(
  binding: Binding,
  { now, getTimeZone }: FetchContext,
): Promise<number | null> {
  if (getBindingKind(binding) !== 'total') return binding.historyStartTime;
  return Math.min(binding.historyStartTime ?? now, getDayStart(now, await getTimeZone()));
}

/** Returns what the app wrote to the binding's metric, without the samples of other bindings. */
async function queryEarlierSamples(
  { healthStore, bindingStore, reportError }: Dependencies,
  binding: Binding,
  now: number,
): Promise<EarlierSamples | null> {
  const otherNames = bindingStore
    .getState()
    .bindings.filter(({ id, metricKey }) => id !== binding.id && metricKey === binding.metricKey)
    .map(({ name }) => name);

  async function queryOwnSamples(metricKey: MetricKey): Promise<Sample[]> {
    const samples = await healthStore.querySamples(
      getMetric(metricKey),
      now - MAX_LOOKBACK_DAY_COUNT * DAY_MS,
    );
    return samples.filter(
      ({ isOwn, sourceName, sleepStage }) =>
        isOwn &&
        !otherNames.includes(sourceName ?? '') &&
        (sleepStage === 'inBed') === (metricKey === 'time_in_bed'),
    );
  }

  try {
    const [samples = [], diastolicSamples = []] = await Promise.all(
      getBoundMetricKeys(binding).map(queryOwnSamples),
    );
    return summarizeSamples(samples, diastolicSamples);
  } catch (error) {
    const failure = classifyReadError(error);
    if (isDeferralCode(failure)) throw error;
    // A lasting read failure, such as denied read access, must not block every write.
    if (failure === 'readFailed') reportError(error, 'queryEarlierSamples');
    return null;
  }
}

function summarizeSamples(samples: Sample[], diastolicSamples: Sample[]): EarlierSamples | null {
  const diastolicValues = new Map(diastolicSamples.map(({ endTime, value }) => [endTime, value]));
  const values = samples.map(({ value, startTime, endTime }) => ({
    value,
    diastolicValue: diastolicValues.get(endTime),
    startTime,
    endTime,
  }));
  const oldestValue = values[0];
  const newestValue = values.at(-1);
  if (!oldestValue || !newestValue) return null;
  return { ...newestValue, startTime: oldestValue.startTime, values };
}
