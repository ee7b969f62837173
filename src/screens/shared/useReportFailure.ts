import { playErrorHaptic } from '@/components/core/haptics';

import { useLocalizer } from './runtimeHooks';
import { useShowToast } from './ToastProvider';

/** Returns a function that shows a toast when the user's `action` rejects. */
export function useReportFailure(): (action: Promise<unknown>) => void {
  const { translate } = useLocalizer();
  const showToast = useShowToast();
  return (action) => {
    action.catch(() => {
      playErrorHaptic();
      showToast({ message: translate('common.actionFailed') });
    });
  };
}
