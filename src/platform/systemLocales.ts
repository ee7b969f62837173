import { getCalendars, getLocales } from 'expo-localization';

import type { SystemLocale } from '@/i18n/languages';

export function getSystemLocales(): SystemLocale[] {
  const [{ uses24hourClock }] = getCalendars();
  return getLocales().map((locale) => ({ ...locale, uses24HourClock: uses24hourClock }));
}
