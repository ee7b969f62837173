import type { ValueRange } from './MetricProperties';

export function clampToRange(value: number, { min, max }: ValueRange): number {
  return Math.min(Math.max(value, min), max);
}
