import type { Preferences } from '@/stores/preferenceStore';

import { useRuntime } from './runtimeHooks';
import { useReportFailure } from './useReportFailure';

/** Returns a function that stores `change`, and shows a toast when the write fails. */
export function useSavePreferences(): (change: Partial<Preferences>) => void {
  const { preferenceStore } = useRuntime();
  const reportFailure = useReportFailure();
  return (change) => reportFailure(preferenceStore.commitChange(() => change));
}
