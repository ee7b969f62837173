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
