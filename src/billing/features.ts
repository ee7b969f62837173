import { FREE_METRICS, type MetricKey } from '@/metrics/catalog';

/** A metric's key stands for pushing it. `shortcuts` is every command except "Sync now". */
export type Feature = MetricKey | 'bindings' | 'shortcuts' | 'statistics';

/** The one definition of what Pro unlocks. */
export function isFeatureAllowed(feature: Feature, isPro: boolean): boolean {
  return isPro || FREE_METRICS.some((metric) => metric.key === feature);
}
