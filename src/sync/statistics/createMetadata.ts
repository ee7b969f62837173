import type { StatisticMetadata } from '@/hub/statisticsSession';
import type { MetricDef } from '@/metrics/catalog';
import type { CatalogUnit } from '@/metrics/MetricProperties';
import { findConversion } from '@/metrics/unitConversion';
import { getPreferredUnit } from '@/metrics/units';

import type { SyncDependencies } from '../dependencies';
import { getFriendlyName } from '../push/sensorStates';

/** The `UNIT_CLASS` of each converter in Home Assistant's `util/unit_conversion.py`. */
const UNIT_CLASSES: Partial<Record<CatalogUnit, string>> = {
  km: 'distance',
  cm: 'distance',
  kcal: 'energy',
  min: 'duration',
  ms: 'duration',
  mmHg: 'pressure',
  '%': 'unitless',
  'mg/dL': 'blood_glucose_concentration',
  '°C': 'temperature',
  kg: 'mass',
  g: 'mass',
  mg: 'mass',
  mL: 'volume',
};

interface ImportMetadata extends StatisticMetadata {
  unit: string;
}

/**
 * An existing statistic keeps its unit, because the hub would relabel its older rows without
 * converting them. Returns null when `hubMetadata` describes data that `metric` cannot continue.
 */
export function createMetadata(
  dependencies: SyncDependencies,
  metric: MetricDef,
  statisticId: string,
  hubMetadata: StatisticMetadata | null,
): ImportMetadata | null {
  const metadata: ImportMetadata = {
    statisticId,
    name: getFriendlyName(dependencies, metric),
    kind: metric.aggregation === 'latest' ? 'measurement' : 'total',
    unit: getPreferredUnit(metric, dependencies.getLocalizer().units),
    unitClass: UNIT_CLASSES[metric.unit] ?? null,
  };
  if (!hubMetadata) return metadata;

  const { kind, unit } = hubMetadata;
  const isCompatible = kind === metadata.kind && unit !== null && findConversion(metric.unit, unit);
  return isCompatible ? { ...metadata, unit } : null;
}
