import { playErrorHaptic } from '@/components/core/feedback';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer, useReportError, useRuntime, useSyncContext } from '@/data/runtime';
import type { Preferences } from '@/stores/preferenceStore';

/** Returns a function that shows a toast when the user's `action` rejects. */
export function useErrorToast(): (action: Promise<unknown>) => void {
  const { translate } = useLocalizer();
  const showToast = useShowToast();
  const reportError = useReportError();
  return (action) => {
    action.catch((error: unknown) => {
      reportError(error, 'userAction');
      playErrorHaptic();
      showToast({ message: translate('common.actionFailed') });
    });
  };
}

/** Returns a function that stores `change`, and shows a toast when the write fails. */
export function useSavePreferences(): (change: Partial<Preferences>) => void {
  const { preferenceStore } = useRuntime();
  const showErrorOnFailure = useErrorToast();
  return (change) => showErrorOnFailure(preferenceStore.commitChange(() => change));
}

export function useOpenHealthSettings(): () => void {
  const { healthStore } = useSyncContext();
  const showErrorOnFailure = useErrorToast();
  return () => showErrorOnFailure(healthStore.openSettings());
}
