import { resolveLocale } from '@/i18n/languages';
import { createLocalizer, type Localizer } from '@/i18n/localizer';

import type { RuntimeDependencies } from '../runtimeStores';

/** Returns the localizer for Siri and the launcher, which ignore the app's language setting. */
export function getSystemLocalizer({
  localizerStore,
  getLocales,
  clock,
}: RuntimeDependencies): Localizer {
  const appLocalizer = localizerStore.getState();
  const systemLocale = resolveLocale(getLocales(), null);
  if (systemLocale.languageTag === appLocalizer.locale.languageTag) return appLocalizer;
  return createLocalizer(systemLocale, appLocalizer.units, clock.getTimeZone());
}
