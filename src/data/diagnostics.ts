import { useStore } from 'zustand';

import { createDiagnosticReport } from '@/runtime/diagnosticReport';

import { useRuntime, useSyncContext } from './runtime';

/** Returns a function that creates the diagnostic report with the results of Sync check. */
export function useDiagnosticReport(): (checkResults: Record<string, string>) => string {
  const runtime = useRuntime();
  const context = useSyncContext();
  return (checkResults) => createDiagnosticReport(runtime, context, checkResults);
}

/** Returns the keys of the stored data that could not be read, until the user has been told. */
export function useUnreadableData(): { unreadableKeys: string[]; dismissNotice: () => void } {
  const { store, reportError } = useRuntime().diagnostics;
  return {
    unreadableKeys: useStore(store, (state) => state.unreadableKeys),
    dismissNotice() {
      store.setState({ unreadableKeys: [] });
      store.saveState().catch((error: unknown) => reportError(error, 'dismissUnreadableData'));
    },
  };
}
