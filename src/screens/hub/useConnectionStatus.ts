import { useStore } from 'zustand';

import { useRuntime, useSyncContext } from '@/screens/shared/runtimeHooks';
import { type HubStatus, isSyncPaused } from '@/stores/statusStore';

/** `paused`: demo mode is on, so the saved hub is not contacted. */
export type ConnectionStatus = HubStatus | 'offline' | 'paused';

export function useConnectionStatus(): ConnectionStatus {
  const { mode, statusStore } = useSyncContext();
  const hubStatus = useStore(statusStore, (state) => state.hubStatus);
  const isOffline = useStore(useRuntime().networkStore, ({ type }) => type === 'none');
  if (mode === 'demo') return 'paused';
  return isOffline && !isSyncPaused(hubStatus) ? 'offline' : hubStatus;
}
