import { z } from 'zod';

import { type Language, LANGUAGE_CODES } from '@/i18n/languages';
import { type MetricKey, metricKeySchema } from '@/metrics/catalog';
import { type UnitPreferences, unitPreferencesSchema } from '@/metrics/units';

import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

export const MAX_WATCH_METRIC_COUNT = 3;

export const APPEARANCES = ['system', 'dark', 'light'] as const;

export interface Preferences {
  demoMode: boolean;
  disclaimerAcceptedAt: number | null;
  /** Null follows the system. */
  language: Language | null;
  backgroundEnabled: boolean;
  watchMetrics: MetricKey[];
  units: UnitPreferences;
  appearance: (typeof APPEARANCES)[number];
  isHubDashboardCardDismissed: boolean;
  /** Whether a notification appears when sync has stopped. */
  stoppedNotificationEnabled: boolean;
  hasOfferedNotification: boolean;
}

export type PreferenceStore = PersistedStore<Preferences>;

export function createPreferenceStore(
  storage: KeyValueStorage,
  defaultUnits: UnitPreferences,
): PreferenceStore {
  const schema = z.object({
    demoMode: z.boolean().catch(false),
    disclaimerAcceptedAt: z.number().nullable().catch(null),
    language: z.enum(LANGUAGE_CODES).nullable().catch(null),
    backgroundEnabled: z.boolean().catch(true),
    watchMetrics: z
      .array(metricKeySchema)
      .max(MAX_WATCH_METRIC_COUNT)
      .catch(['heart_rate', 'steps', 'sleep_duration']),
    units: unitPreferencesSchema.catch(defaultUnits),
    appearance: z.enum(APPEARANCES).catch('system'),
    isHubDashboardCardDismissed: z.boolean().catch(false),
    stoppedNotificationEnabled: z.boolean().catch(false),
    hasOfferedNotification: z.boolean().catch(false),
  });
  return createPersistedStore({ storage, key: 'vitalume.preferences', schema });
}
