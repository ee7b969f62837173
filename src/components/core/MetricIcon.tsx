import type { ReactElement } from 'react';

import { getMetric, type MetricKey } from '@/metrics/catalog';

import { IconTile, type IconTileSize } from './IconTile';
import { METRIC_ICONS } from './metricIcons';

interface MetricIconProps {
  metricKey: MetricKey;
  size?: IconTileSize;
  /** Draws the tile in gray, for a metric without access or support. */
  isMuted?: boolean;
}

/** A metric's icon on a tile of its category color. */
export function MetricIcon({ metricKey, size, isMuted = false }: MetricIconProps): ReactElement {
  const color = isMuted ? 'neutral' : getMetric(metricKey).category;
  return <IconTile icon={METRIC_ICONS[metricKey]} color={color} size={size} />;
}
