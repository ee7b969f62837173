import { useStore } from 'zustand';

import type { Connection } from '@/hub/connection';

import { useRuntime } from './runtime';

export function useConnection(): Connection | null {
  return useStore(useRuntime().connectionStore, (state) => state.connection);
}
