import { z } from 'zod';

export const HUB_VERSION = '2026.9.2';

/** `FakeHub` describes each setting. */
export const hubSettingsSchema = z.object({
  isRecorderDisabled: z.boolean(),
  isLogbookDisabled: z.boolean(),
  isMobileAppDisabled: z.boolean(),
  unitSystem: z.enum(['metric', 'us_customary']),
});

export type HubSettings = z.infer<typeof hubSettingsSchema>;
export type UnitSystem = HubSettings['unitSystem'];

const UNITS_BY_SYSTEM = {
  metric: {
    length: 'km',
    accumulated_precipitation: 'mm',
    area: 'm²',
    mass: 'g',
    pressure: 'Pa',
    temperature: '°C',
    volume: 'L',
    wind_speed: 'm/s',
  },
  us_customary: {
    length: 'mi',
    accumulated_precipitation: 'in',
    area: 'ft²',
    mass: 'lb',
    pressure: 'psi',
    temperature: '°F',
    volume: 'gal',
    wind_speed: 'mph',
  },
};

/** Returns the names of the loaded integrations. */
export function listComponents(settings: HubSettings): string[] {
  const components = ['api', 'auth', 'automation', 'config', 'lovelace', 'webhook'];
  if (!settings.isMobileAppDisabled) components.push('mobile_app');
  if (!settings.isRecorderDisabled) components.push('recorder', 'history');
  if (!settings.isRecorderDisabled && !settings.isLogbookDisabled) components.push('logbook');
  return components;
}

/** Returns the fields that `GET /api/config` and the webhook's `get_config` have in common. */
export function getHubConfig(settings: HubSettings): object {
  return {
    location_name: 'Home',
    latitude: 52.5,
    longitude: 13.4,
    elevation: 30,
    time_zone: 'Europe/Berlin',
    unit_system: UNITS_BY_SYSTEM[settings.unitSystem],
    components: listComponents(settings),
    version: HUB_VERSION,
  };
}
