import { useRuntime } from '@/data/runtime';
import type { Preferences } from '@/stores/preferenceStore';

import { useErrorToast } from './useErrorToast';

/** Returns a function that stores `change`, and shows a toast when the write fails. */
export function useSavePreferences(): (change: Partial<Preferences>) => void {
  const { preferenceStore } = useRuntime();
  const showErrorOnFailure = useErrorToast();
  return (change) => showErrorOnFailure(preferenceStore.commitChange(() => change));
}
