import { createStore, type StoreApi } from 'zustand/vanilla';

import { resolveLocale } from '@/i18n/languages';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import type { PreferenceStore } from '@/stores/preferenceStore';

import type { Services } from './Services';

/** Returns a store whose localizer follows the preferences and the phone's settings. */
export function createLocalizerStore(
  { getLocales, clock, appState }: Services,
  preferenceStore: PreferenceStore,
): StoreApi<Localizer> {
  function createCurrentLocalizer(): Localizer {
    const { language, units } = preferenceStore.getState();
    return createLocalizer(resolveLocale(getLocales(), language), units, clock.getTimeZone());
  }

  const localizerStore = createStore(createCurrentLocalizer);
  preferenceStore.subscribe(({ language, units }, previous) => {
    if (language !== previous.language || units !== previous.units) {
      localizerStore.setState(createCurrentLocalizer());
    }
  });
  // The system language and time zone change while the app is in the background.
  appState.subscribeToChanges(() => {
    if (appState.isInForeground()) localizerStore.setState(createCurrentLocalizer());
  });
  return localizerStore;
}
