import { useStore } from 'zustand';

import { type Language, resolveLocale } from '@/i18n/languages';
import type { Preferences } from '@/stores/preferenceStore';

import { useRuntime } from './runtime';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useRuntime().preferenceStore, (preferences) => preferences[name]);
}

/** Returns a function that stores `change`. It rejects, and changes nothing, when the write fails. */
export function useUpdatePreferences(): (change: Partial<Preferences>) => Promise<void> {
  const { preferenceStore } = useRuntime();
  return (change) => preferenceStore.commitChange(() => change);
}

/** Returns the language that the app uses when the `language` preference is null. */
export function useSystemLanguage(): Language {
  return resolveLocale(useRuntime().services.getLocales(), null).language;
}
