export const METRIC_CATEGORIES = [
  'activity',
  'heart',
  'vitals',
  'body',
  'sleep',
  'nutrition',
  'wellbeing',
] as const;

export type MetricCategory = (typeof METRIC_CATEGORIES)[number];

/** How samples become a reading: the latest one, the local day's total, or the last sleep. */
export type Aggregation = 'latest' | 'daily_sum' | 'sleep_session';

/** The units in which health stores, stores and the log exchange values. */
export type CatalogUnit =
  | 'steps'
  | 'floors'
  | 'pushes'
  | 'km'
  | 'cm'
  | 'kcal'
  | 'min'
  | 'ms'
  | 'bpm'
  | 'br/min'
  | 'mmHg'
  | 'mL/kg/min'
  | '%'
  | 'mg/dL'
  | '°C'
  | 'kg'
  | 'kg/m²'
  | 'g'
  | 'mg'
  | 'mL';

/** A set of metrics for which the user chooses one unit. */
export type UnitGroup = 'weight' | 'distance' | 'height' | 'temperature' | 'glucose' | 'water';

/** A range that includes both bounds. */
export interface ValueRange {
  min: number;
  max: number;
}

export interface MetricProperties {
  category: MetricCategory;
  kind: 'quantity' | 'category' | 'correlation';
  aggregation: Aggregation;
  unit: CatalogUnit;
  /** The number of fraction digits kept for a value in `unit`. */
  decimals: number;
  unitGroup?: UnitGroup;
  /** A value outside this range, in `unit`, is not pushed, written or charted. */
  plausibleRange: ValueRange;
  /** The lowest value that a chart's axis maximum can have. */
  scaleMax?: number;
  /** Home Assistant's sensor device class. */
  deviceClass?: string;
  /** The Material Design icon that Home Assistant shows for the entity. */
  hubIcon: `mdi:${string}`;
  proOnly: boolean;
}
