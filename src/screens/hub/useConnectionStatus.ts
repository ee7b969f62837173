import { useAppMode } from '@/data/runtime';
import { useSyncStatus } from '@/data/syncStatus';
import { isHubErrorCode } from '@/hub/HubError';

/** `paused`: demo mode is on, so the saved hub is not contacted. */
export type ConnectionStatus =
  | 'unverified'
  | 'ok'
  | 'unauthorized'
  | 'banned'
  | 'unreachable'
  | 'awayFromHome'
  | 'offline'
  | 'paused';

export function useConnectionStatus(): ConnectionStatus {
  const mode = useAppMode();
  const { code, lastSyncAt } = useSyncStatus();

  if (mode === 'demo') return 'paused';
  if (!isHubErrorCode(code)) return lastSyncAt === null ? 'unverified' : 'ok';
  const hasOwnStatus =
    code === 'unauthorized' || code === 'banned' || code === 'offline' || code === 'awayFromHome';
  return hasOwnStatus ? code : 'unreachable';
}
