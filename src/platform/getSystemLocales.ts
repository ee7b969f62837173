import { getCalendars, getLocales } from 'expo-localization';

import type { SystemLocale } from '@/i18n/resolveLocale';

export function getSystemLocales(): SystemLocale[] {
  const [{ uses24hourClock }] = getCalendars();
  return getLocales().map((locale) => ({ ...locale, uses24HourClock: uses24hourClock }));
}
