import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useSyncContext } from '@/data/runtime';

/** Returns the action of the sync button and of pull-to-refresh, with haptic feedback. */
export function useManualSync(): () => Promise<void> {
  const { runSync } = useSyncContext();
  return async () => {
    const { interruption, failedCount, pendingCount } = await runSync('manual');
    if (interruption || failedCount > 0 || pendingCount > 0) playErrorHaptic();
    else playSuccessHaptic();
  };
}
