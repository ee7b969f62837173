import type { UnitPreferences } from '@/metrics/units';

import type { AppLocale } from './languages';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter';
import { createTranslate, type Translate } from './translation';
import { createValueFormatter, type ValueFormatter } from './valueFormatter';

/** Everything that turns data into the user's language, units and time zone. */
export interface Localizer extends ValueFormatter, TimeFormatter {
  locale: AppLocale;
  units: UnitPreferences;
  translate: Translate;
  /** Formats a value that the caller has already rounded. */
  formatNumber: (value: number) => string;
}

export function createLocalizer(
  locale: AppLocale,
  units: UnitPreferences,
  timeZone: string,
): Localizer {
  const numberFormat = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 6 });
  const formatNumber = (value: number): string => numberFormat.format(value);
  const translate = createTranslate(locale.language, formatNumber);
  return {
    locale,
    units,
    translate,
    formatNumber,
    ...createValueFormatter(translate, formatNumber, units),
    ...createTimeFormatter(translate, locale, timeZone),
  };
}
