import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { useLocalizer } from '@/data/runtime';
import type { Tone } from '@/theme/tokens';

import { type ConnectionStatus, useConnectionStatus } from './useConnectionStatus';

const TONES: Record<ConnectionStatus, Tone> = {
  unverified: 'neutral',
  ok: 'success',
  unauthorized: 'error',
  banned: 'error',
  unreachable: 'warning',
  awayFromHome: 'warning',
  offline: 'warning',
  paused: 'info',
};

export function ConnectionBadge(): ReactElement {
  const { translate } = useLocalizer();
  const status = useConnectionStatus();
  return <Badge tone={TONES[status]} label={translate(`hubSettings.status.${status}`)} />;
}
