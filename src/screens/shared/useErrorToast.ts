import { playErrorHaptic } from '@/components/core/haptics';
import { useLocalizer } from '@/data/runtime';

import { useShowToast } from './ToastProvider';

/** Returns a function that shows a toast when the user's `action` rejects. */
export function useErrorToast(): (action: Promise<unknown>) => void {
  const { translate } = useLocalizer();
  const showToast = useShowToast();
  return (action) => {
    action.catch(() => {
      playErrorHaptic();
      showToast({ message: translate('common.actionFailed') });
    });
  };
}
