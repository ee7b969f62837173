import Cloud from 'lucide-react-native/icons/cloud';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Badge } from '@/components/core/Badge';
import { useLocalizer, useRuntime, useSyncContext } from '@/data/runtime';

const BADGE_PROPS = {
  local: { icon: Wifi, tone: 'success' },
  remote: { icon: Cloud, tone: 'info' },
} as const;

/** Shows which of the hub's addresses answered last. */
export function RouteBadge(): ReactElement | null {
  const { translate } = useLocalizer();
  const { mode } = useSyncContext();
  const route = useStore(useRuntime().networkStore, ({ activeRoute }) => activeRoute);
  if (!route || mode === 'demo') return null;
  return <Badge label={translate(`dashboard.status.routes.${route}`)} {...BADGE_PROPS[route]} />;
}
