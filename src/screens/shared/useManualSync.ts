import { createStatusReply } from '@/commands/replies';
import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useLocalizer } from '@/data/runtime';
import { useRunSync } from '@/data/syncStatus';

/** Returns the action of the sync button and of pull-to-refresh, with haptic feedback. */
export function useManualSync(): () => Promise<void> {
  const { translate } = useLocalizer();
  const runSync = useRunSync();
  return async () => {
    if (createStatusReply(await runSync(), translate).ok) playSuccessHaptic();
    else playErrorHaptic();
  };
}
