import { getMetric, METRICS } from '@/metrics/catalog';
import { findConversion } from '@/metrics/unitConversion';
import {
  convertCatalogValue,
  createQuantity,
  DEFAULT_UNITS,
  UNIT_CHOICES,
  unitPreferencesSchema,
} from '@/metrics/units';

describe('createQuantity', () => {
  it.each([
    ['weight', 71.456, 'metric', 71.46, 'kg'],
    ['weight', 72.5, 'us', 159.8, 'lb'],
    ['weight', 72.5, 'uk', 11.42, 'st'],
    ['distance', 10, 'us', 6.21, 'mi'],
    ['height', 176, 'us', 69.3, 'in'],
    ['body_temperature', 37, 'us', 98.6, '°F'],
    ['blood_glucose', 64, 'uk', 3.6, 'mmol/L'],
    ['water', 500, 'us', 16.9, 'fl. oz.'],
    ['steps', 8431.6, 'us', 8432, 'steps'],
    ['body_fat', 0.29 * 100, 'metric', 29, '%'],
  ] as const)('converts %s %d in %s units to %d %s', (key, catalogValue, system, value, unit) => {
    expect(createQuantity(getMetric(key), catalogValue, DEFAULT_UNITS[system])).toEqual({
      value,
      unit,
    });
  });
});

describe('convertCatalogValue', () => {
  it('throws for a unit of another dimension', () => {
    expect(() => convertCatalogValue(getMetric('weight'), 70, 'km')).toThrow(
      'Cannot convert weight from kg to km',
    );
  });
});

describe('unit choices', () => {
  it('offers only units that the catalog unit converts to', () => {
    const unconvertibleUnits = METRICS.flatMap(({ unit, unitGroup }) =>
      unitGroup ? UNIT_CHOICES[unitGroup].filter((choice) => !findConversion(unit, choice)) : [],
    );

    expect(unconvertibleUnits).toEqual([]);
  });

  it('rejects a stored unit from another group', () => {
    const preferences = { ...DEFAULT_UNITS.metric, weight: 'km' };

    expect(unitPreferencesSchema.safeParse(preferences).success).toBe(false);
  });
});
