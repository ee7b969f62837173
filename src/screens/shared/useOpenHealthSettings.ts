import { useSyncContext } from '@/data/runtime';

import { useErrorToast } from './useErrorToast';

export function useOpenHealthSettings(): () => void {
  const { healthStore } = useSyncContext();
  const showErrorOnFailure = useErrorToast();
  return () => showErrorOnFailure(healthStore.openSettings());
}
