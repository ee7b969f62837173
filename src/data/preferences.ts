import { useStore } from 'zustand';

import type { Preferences } from '@/stores/preferenceStore';

import { useRuntime } from './runtime';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useRuntime().preferenceStore, (preferences) => preferences[name]);
}
