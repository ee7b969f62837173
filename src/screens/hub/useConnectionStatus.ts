import { useStore } from 'zustand';

import { useRuntime, useSyncContext } from '@/data/runtime';
import { type HubStatus, isSyncPaused } from '@/stores/statusStore';

import { useActiveRoute } from './useActiveRoute';

/** `paused`: demo mode is on, so the saved hub is not contacted. */
export type ConnectionStatus = HubStatus | 'offline' | 'paused';

export function useConnectionStatus(): ConnectionStatus {
  const { mode, statusStore } = useSyncContext();
  const hubStatus = useStore(statusStore, (state) => state.hubStatus);
  const isOffline = useStore(useRuntime().networkStore, ({ type }) => type === 'none');
  const activeRoute = useActiveRoute();
  if (mode === 'demo') return 'paused';
  if (isSyncPaused(hubStatus)) return hubStatus;
  if (isOffline) return 'offline';
  // `hubStatus` changes only with a request, and a sync run with nothing to send makes none.
  return activeRoute ? hubStatus : 'awayFromHome';
}
