import type { AccessStatus, HealthStore, HealthStoreAvailability } from '@/health/HealthStore';
import { FREE_METRICS, type MetricKey } from '@/metrics/catalog';

export interface HealthAccess {
  availability: HealthStoreAvailability;
  /** The statuses of the free metrics; empty while the health store is not available. */
  readStatuses: Partial<Record<MetricKey, AccessStatus>>;
  hasBackgroundAccess: boolean;
}

export async function queryHealthAccess(healthStore: HealthStore): Promise<HealthAccess> {
  const availability = await healthStore.getAvailability();
  const readStatuses: HealthAccess['readStatuses'] = {};
  if (availability !== 'available') {
    return { availability, readStatuses, hasBackgroundAccess: false };
  }

  for (const metric of FREE_METRICS) {
    readStatuses[metric.key] = await healthStore.getAccessStatus(metric, 'read');
  }
  return {
    availability,
    readStatuses,
    hasBackgroundAccess: await healthStore.hasBackgroundAccess(),
  };
}
