/** A linear conversion: `value * factor + offset`. */
export interface Conversion {
  factor: number;
  offset: number;
}

/** Maps each unit of one dimension to its conversion into that dimension's base unit. */
type Dimension = Map<string, Conversion>;

function createDimension(factors: Record<string, number>): Dimension {
  return new Map(Object.entries(factors).map(([unit, factor]) => [unit, { factor, offset: 0 }]));
}

/** Unit strings and factors are those of Home Assistant's sensor device classes. */
const DIMENSIONS: readonly Dimension[] = [
  createDimension({
    kg: 1,
    g: 1e-3,
    mg: 1e-6,
    μg: 1e-9,
    oz: 0.028349523125,
    lb: 0.45359237,
    st: 6.35029318,
  }),
  createDimension({
    m: 1,
    mm: 1e-3,
    cm: 0.01,
    km: 1000,
    in: 0.0254,
    ft: 0.3048,
    yd: 0.9144,
    mi: 1609.344,
    nmi: 1852,
  }),
  createDimension({ s: 1, μs: 1e-6, ms: 1e-3, min: 60, h: 3600, d: 86400 }),
  createDimension({
    kcal: 1,
    cal: 1e-3,
    Mcal: 1000,
    J: 1 / 4184,
    kJ: 1 / 4.184,
    MJ: 1000 / 4.184,
    Wh: 3.6 / 4.184,
    kWh: 3600 / 4.184,
  }),
  createDimension({
    mmHg: 1,
    inHg: 25.4,
    Pa: 7.500615758e-3,
    hPa: 0.7500615758,
    mbar: 0.7500615758,
    kPa: 7.500615758,
    cbar: 7.500615758,
    bar: 750.0615758,
    psi: 51.714923,
  }),
  createDimension({ 'mg/dL': 1, 'mmol/L': 18.016 }),
  createDimension({ mL: 1, L: 1000, 'fl. oz.': 29.57352956, gal: 3785.411784 }),
  new Map([
    ['°C', { factor: 1, offset: 0 }],
    ['°F', { factor: 5 / 9, offset: (-32 * 5) / 9 }],
    ['K', { factor: 1, offset: -273.15 }],
  ]),
];

export const IDENTITY_CONVERSION: Conversion = { factor: 1, offset: 0 };

/** Returns the conversion from `sourceUnit` to `targetUnit`, or null when none exists. */
export function findConversion(sourceUnit: string, targetUnit: string): Conversion | null {
  if (sourceUnit === targetUnit) return IDENTITY_CONVERSION;
  for (const dimension of DIMENSIONS) {
    const source = dimension.get(sourceUnit);
    const target = dimension.get(targetUnit);
    if (source && target) {
      return {
        factor: source.factor / target.factor,
        offset: (source.offset - target.offset) / target.factor,
      };
    }
  }
  return null;
}

export function applyConversion(value: number, { factor, offset }: Conversion): number {
  return value * factor + offset;
}
