import type { MetricDef } from '@/metrics/catalog';

export interface MetricCardProps {
  metric: MetricDef;
  /** A wide card spans both columns and has its chart beside the value. */
  isWide: boolean;
}
