import type { AccessStatus } from '@/health/HealthStore';
import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import type { metricDetail } from '@/i18n/locales/en/metricDetail';

export type NoticeName = keyof typeof metricDetail.notices;

/** Returns why there is no chart. `error` is null when the query succeeded with an empty series. */
export function getNoticeName(
  error: Error | null,
  accessStatus: AccessStatus | undefined,
  hasReading: boolean,
): NoticeName {
  const errorCode = error && getHealthStoreErrorCode(error);
  if (errorCode === 'unavailable') return 'storeUnavailable';
  if (accessStatus === 'notRequested') return 'notRequested';
  if (errorCode === 'accessDenied') return 'noAccess';
  if (errorCode) return 'readFailed';
  if (hasReading) return 'emptyRange';
  return accessStatus === 'undisclosed' ? 'noDataOrAccess' : 'noData';
}
