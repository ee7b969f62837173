import { useRouter } from 'expo-router';

import { useSyncContext } from '@/data/runtime';
import type { AppMode } from '@/runtime/createActiveContext';

const START_PATHS = {
  disconnected: '/welcome',
  setup: '/permissions',
  connected: '/',
  demo: '/',
} as const satisfies Record<AppMode, string>;

/** Returns a function that leaves the screen, also when a deep link opened it as the only one. */
export function useGoBack(): () => void {
  const router = useRouter();
  const { mode } = useSyncContext();
  return () => (router.canGoBack() ? router.back() : router.replace(START_PATHS[mode]));
}
