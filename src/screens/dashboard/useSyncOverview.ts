import { useStore } from 'zustand';

import { useRuntime } from '@/data/runtime';

import { getSyncOverview, type SyncOverview } from './getSyncOverview';
import { useSyncSelector } from './useSyncSelector';

export function useSyncOverview(): SyncOverview {
  const hasNetwork = useStore(useRuntime().networkStore, ({ type }) => type !== 'none');
  return useSyncSelector((context) => getSyncOverview(context, hasNetwork));
}
