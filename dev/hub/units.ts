import type { UnitSystem } from './hubConfig';

interface UnitConversion {
  unit: string;
  factor: number;
  offset?: number;
}

/** The hub's unit converters that apply to health metrics, with their common units. */
export const UNITS_BY_CLASS: Record<string, (string | null)[]> = {
  blood_glucose_concentration: ['mg/dL', 'mmol/L'],
  distance: ['mm', 'cm', 'm', 'km', 'in', 'ft', 'yd', 'mi'],
  duration: ['ms', 's', 'min', 'h', 'd'],
  energy: ['cal', 'kcal', 'J', 'kJ', 'Wh', 'kWh'],
  mass: ['mg', 'g', 'kg', 'oz', 'lb', 'st'],
  power: ['W', 'kW'],
  pressure: ['mmHg', 'inHg', 'kPa', 'hPa'],
  speed: ['m/s', 'km/h', 'mph', 'ft/s'],
  temperature: ['°C', '°F', 'K'],
  temperature_delta: ['°C', '°F', 'K'],
  unitless: [null, '%'],
  volume: ['mL', 'L', 'fl. oz.', 'gal'],
};

/** The conversions that a unit system applies to a sensor, by device class and native unit. */
export const SENSOR_CONVERSIONS: Record<UnitSystem, Record<string, UnitConversion>> = {
  metric: {
    'distance in': { unit: 'mm', factor: 25.4 },
    'distance ft': { unit: 'm', factor: 0.3048 },
    'distance mi': { unit: 'km', factor: 1.609344 },
    'speed mph': { unit: 'km/h', factor: 1.609344 },
    'temperature °F': { unit: '°C', factor: 1 / 1.8, offset: -32 / 1.8 },
    'volume fl. oz.': { unit: 'mL', factor: 29.5735295625 },
  },
  us_customary: {
    'distance cm': { unit: 'in', factor: 1 / 2.54 },
    'distance m': { unit: 'ft', factor: 1 / 0.3048 },
    'distance km': { unit: 'mi', factor: 1 / 1.609344 },
    'pressure mmHg': { unit: 'inHg', factor: 1 / 25.4 },
    'speed m/s': { unit: 'mph', factor: 1 / 0.44704 },
    'speed km/h': { unit: 'mph', factor: 1 / 1.609344 },
    'temperature °C': { unit: '°F', factor: 1.8, offset: 32 },
    'volume mL': { unit: 'fl. oz.', factor: 1 / 29.5735295625 },
    'volume L': { unit: 'gal', factor: 1 / 3.785411784 },
  },
};

export function findUnitClass(unit: string | null): string | null {
  return Object.keys(UNITS_BY_CLASS).find((name) => UNITS_BY_CLASS[name]?.includes(unit)) ?? null;
}
