import { playErrorHaptic } from '@/components/core/feedback';
import { useShowToast } from '@/components/core/Toast';
import { useHealthSettings } from '@/data/metricAccess';
import { useUpdatePreferences } from '@/data/preferences';
import { useLocalizer, useReportError } from '@/data/runtime';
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
  const updatePreferences = useUpdatePreferences();
  const showErrorOnFailure = useErrorToast();
  return (change) => showErrorOnFailure(updatePreferences(change));
}

export function useOpenHealthSettings(): () => void {
  const { openSettings } = useHealthSettings();
  const showErrorOnFailure = useErrorToast();
  return () => showErrorOnFailure(openSettings());
}
