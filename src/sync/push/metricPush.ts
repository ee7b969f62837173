import { queryReading } from '@/health/readings';
import { runUntilAborted } from '@/hub/HubError';
import type { MetricDef } from '@/metrics/catalog';
import { getSensorKeys } from '@/metrics/sensors';
import type { ReadOutcome } from '@/stores/pushStores';

import type { SyncDependencies } from '../dependencies';
import { type RunOutcomes, sendWithoutReconciling } from '../syncRun';
import { readMetrics } from './readStep';
import { getWaitingPushes, type PushResult } from './sendStep';

/** The result of the command "Push metric". */
export type PushOutcome = Exclude<ReadOutcome, 'read'> | PushResult['status'] | 'fromHub';

/** False for a total that also has other sources, which is pushed without the hub's part. */
async function isReadingFromHub(
  { healthStore, clock }: SyncDependencies,
  metric: MetricDef,
): Promise<boolean> {
  try {
    if (!(await queryReading(healthStore, metric, clock))?.isOwn) return false;
    if (metric.aggregation !== 'daily_sum') return true;
    return !(await queryReading(healthStore, metric, clock, { excludesOwnSamples: true }))?.value;
  } catch {
    // The read step repeats the query, and reports its error.
    return false;
  }
}

/** Reads and sends one metric, even when it is unchanged or its push is turned off. */
export async function runMetricPush(
  dependencies: SyncDependencies,
  metric: MetricDef,
  signal: AbortSignal,
): Promise<RunOutcomes & { outcome: PushOutcome }> {
  const { pushQueue } = dependencies;
  const noOutcomes = { pushResults: [], pullOutcomes: [], hubError: null };
  if (await runUntilAborted(() => isReadingFromHub(dependencies, metric), signal)) {
    return { ...noOutcomes, outcome: 'fromHub' };
  }

  pushQueue.recordRead(metric.key, undefined);
  const [readOutcome = 'noData'] = await readMetrics(dependencies, [metric], signal);
  const state = pushQueue.getNewestState(metric.key);
  if (readOutcome !== 'read') return { ...noOutcomes, outcome: readOutcome };
  if (state) pushQueue.queueState(metric.key, state);

  const sensorKeys = getSensorKeys(metric.key);
  const pushes = getWaitingPushes(dependencies).filter(({ sensorKey }) =>
    sensorKeys.includes(sensorKey),
  );
  const outcomes = await sendWithoutReconciling(dependencies, pushes, signal);
  return { ...outcomes, outcome: outcomes.pushResults[0]?.status ?? 'failed' };
}
