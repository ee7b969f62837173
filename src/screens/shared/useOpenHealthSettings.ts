import { useSyncContext } from './runtimeHooks';
import { useReportFailure } from './useReportFailure';

export function useOpenHealthSettings(): () => void {
  const { healthStore } = useSyncContext();
  const reportFailure = useReportFailure();
  return () => reportFailure(healthStore.openSettings());
}
