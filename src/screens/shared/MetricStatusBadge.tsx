import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import type { Tone } from '@/theme/tokens';

import type { DisplayedStatus, MetricStatusName } from './metricStatus';

const ICONS = { push: ArrowUp, pull: ArrowDown, both: ArrowUpDown };

export const STATUS_TONES: Record<MetricStatusName, Tone> = {
  sent: 'success',
  saved: 'success',
  bothWays: 'success',
  pending: 'warning',
  waiting: 'warning',
  skipped: 'warning',
  noAccess: 'warning',
  paused: 'warning',
  disabled: 'warning',
  failed: 'error',
  notSynced: 'neutral',
  demo: 'info',
};

interface MetricStatusBadgeProps {
  status: DisplayedStatus;
  variant?: 'tinted' | 'plain';
}

/** A metric's sync direction as an arrow, and its last result as a word. */
export function MetricStatusBadge({ status, variant }: MetricStatusBadgeProps): ReactElement {
  return (
    <Badge
      label={status.label}
      icon={ICONS[status.direction]}
      tone={STATUS_TONES[status.name]}
      variant={variant}
    />
  );
}
