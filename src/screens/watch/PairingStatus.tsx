import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { useContextQuery, useLocalizer, useRuntime } from '@/data/runtime';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { SIZES, SPACING } from '@/theme/tokens';
import { SECOND_MS } from '@/time/durations';

/** The bridge has no pairing event, and the user may be installing the watch app right now. */
const POLL_INTERVAL_MS = 3 * SECOND_MS;

const BADGES = {
  connected: { tone: 'success', icon: Check },
  appNotInstalled: { tone: 'warning', icon: Download },
  notPaired: { tone: 'neutral', icon: Watch },
} as const;

export function PairingStatus(): ReactElement {
  const { translate } = useLocalizer();
  const { companionBridge } = useRuntime().services;
  const { data: status } = useContextQuery({
    queryKey: ['watchStatus'],
    queryFn: () => companionBridge.getWatchStatus(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <View accessible role="status" style={styles.status}>
      {status && <Badge label={translate(`watch.status.${status}`)} {...BADGES[status]} />}
      {status && status !== 'connected' && (
        <AppText variant="caption" color="textTertiary" align="center">
          {translate(`watch.statusHints.${PLATFORM_NAME}.${status}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: SIZES.selectionMark,
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.extraLarge,
  },
});
