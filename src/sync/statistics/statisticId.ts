import type { MetricKey } from '@/metrics/catalog';
import type { ImportCheckpoint, StatisticsState } from '@/stores/statisticsStore';

/** Returns "vitalume:health_steps" for "sensor.health_steps". */
export function getStatisticId(entityId: string): string {
  return entityId.replace(/^\w+\./, 'vitalume:');
}

/** Ignores a checkpoint from before a change of `entityId`, which starts a new statistic. */
export function findCheckpoint(
  { checkpoints }: StatisticsState,
  metricKey: MetricKey,
  entityId: string,
): ImportCheckpoint | null {
  const checkpoint = checkpoints[metricKey];
  return checkpoint?.statisticId === getStatisticId(entityId) ? checkpoint : null;
}
