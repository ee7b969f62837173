import type { AccessType } from '@/health/HealthStore';
import { HealthStoreError } from '@/health/HealthStoreError';
import type { MetricDef } from '@/metrics/catalog';

import { MAPPING_TABLE } from './mappingTable';
import type { AggregateMapping, RecordMapping } from './RecordMapping';

export function supportsMetric(metric: MetricDef, accessType: AccessType): boolean {
  const mapping = MAPPING_TABLE[metric.key];
  return mapping !== null && (accessType === 'read' || 'createRecord' in mapping);
}

/** Throws `unavailable` for a metric that Health Connect lacks. */
export function getMapping(metric: MetricDef): RecordMapping | AggregateMapping {
  const mapping = MAPPING_TABLE[metric.key];
  if (!mapping) {
    throw new HealthStoreError('unavailable', `Health Connect has no record for ${metric.key}`);
  }
  return mapping;
}
