import { minIndex } from 'd3-array';

import type { ScrubTarget } from './ChartLayout';

/** Returns the index of the target that contains `touchX`, or else of the nearest one. */
export function findTargetIndex(targets: readonly ScrubTarget[], touchX: number): number {
  return minIndex(targets, ({ x, width }) => Math.abs(touchX - x) - width / 2);
}
