import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useManualSync } from '@/screens/shared/useManualSync';
import { useTheme } from '@/theme/theme';

/** Returns the props of a `RefreshControl` that spins only for the sync run that it started. */
export function usePullToRefresh(): RefreshControlProps {
  const { colors } = useTheme();
  const runManualSync = useManualSync();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void runManualSync().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surfaceRaised,
  };
}
