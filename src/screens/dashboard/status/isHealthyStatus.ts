import type { OverallStatus } from '@/screens/dashboard/getSyncOverview';

/** Returns whether `status` means that readings reach the hub. */
export function isHealthyStatus(status: OverallStatus): status is 'syncing' | 'demo' | 'upToDate' {
  return status === 'syncing' || status === 'demo' || status === 'upToDate';
}
