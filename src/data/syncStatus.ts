import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { ConnectionKind } from '@/hub/hubAddress';
import type { SyncStatus } from '@/sync/status';

import { useRuntime, useSyncContext } from './runtime';

/** Renders again only when the result of `selectValue` changes. */
export function useSyncStatusValue<Value>(selectValue: (status: SyncStatus) => Value): Value {
  const { subscribe, getStatus } = useSyncContext().status;
  return useSyncExternalStore(subscribe, () => selectValue(getStatus()));
}

export function useSyncStatus(): SyncStatus {
  return useSyncStatusValue((status) => status);
}

/** Returns a function that makes a full run as the user's request, which also ends a pause. */
export function useRunSync(): () => Promise<SyncStatus> {
  const { engine } = useSyncContext();
  return () => engine.runSync('manual');
}

export function useHasBackgroundRegistrationFailed(): boolean {
  return useStore(useSyncContext().activityStore, (state) => state.hasBackgroundRegistrationFailed);
}

/** Returns the kind of the hub address that last responded. */
export function useRespondingRoute(): ConnectionKind | null {
  return useStore(useRuntime().networkStore, (state) => state.activeRoute);
}
