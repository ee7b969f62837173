import type { MetricDef } from '@/metrics/catalog';

import type { SyncDependencies } from './SyncDependencies';

/** Returns the name under which the hub shows the metric: "Steps", or "Steps (Anna)". */
export function getFriendlyName(
  { getLocalizer, metricStore }: SyncDependencies,
  metric: MetricDef,
): string {
  const { translate } = getLocalizer();
  const { personName } = metricStore.getState();
  const metricName = translate(metric.labelKey);
  if (personName === null) return metricName;
  return translate('hubEntity.personalName', { metric: metricName, personName });
}
