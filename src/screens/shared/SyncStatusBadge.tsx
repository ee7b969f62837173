import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { useLocalizer } from '@/data/runtime';
import type { Tone } from '@/theme/tokens';

import type { MetricSyncStatus } from './useMetricSyncStatus';

const ICONS = { push: ArrowUp, pull: ArrowDown, both: ArrowUpDown };

const TONES: Record<MetricSyncStatus['name'], Tone> = {
  sent: 'success',
  saved: 'success',
  bothWays: 'success',
  pending: 'warning',
  skipped: 'warning',
  failed: 'error',
  notSynced: 'neutral',
  demo: 'info',
};

interface SyncStatusBadgeProps {
  status: MetricSyncStatus;
  variant?: 'tinted' | 'plain';
}

/** A metric's sync direction as an arrow, and its last result as a word. */
export function SyncStatusBadge({ status, variant }: SyncStatusBadgeProps): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Badge
      label={translate(`syncStatus.${status.name}`)}
      icon={ICONS[status.direction]}
      tone={TONES[status.name]}
      variant={variant}
    />
  );
}
