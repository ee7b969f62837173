import { applyConversion, findConversion } from '@/metrics/unitConversion';

describe('findConversion', () => {
  it.each([
    [159.84, 'lb', 72.5, 'kg'],
    [71400, 'g', 71.4, 'kg'],
    [6, 'ft', 182.88, 'cm'],
    [7.5, 'h', 450, 'min'],
    [4184, 'kJ', 1000, 'kcal'],
    [16, 'kPa', 120.01, 'mmHg'],
    [5.5, 'mmol/L', 99.09, 'mg/dL'],
    [1.5, 'L', 1500, 'mL'],
    [98.6, '°F', 37, '°C'],
    [310.15, 'K', 98.6, '°F'],
    [68, 'bpm', 68, 'bpm'],
  ])('converts %d %s to %d %s', (value, sourceUnit, expected, targetUnit) => {
    const conversion = findConversion(sourceUnit, targetUnit);

    expect(conversion && applyConversion(value, conversion)).toBeCloseTo(expected);
  });

  it.each([
    ['kg', 'km'],
    ['W', 'kcal'],
    ['constructor', 'kg'],
  ])('returns null from %s to %s', (sourceUnit, targetUnit) => {
    expect(findConversion(sourceUnit, targetUnit)).toBeNull();
  });
});
