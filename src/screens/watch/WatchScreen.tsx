import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useWatchSnapshot, useWatchStatus } from '@/data/commands';
import { useLocalizer } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { useCommand } from '@/screens/shared/syncActions';
import { SIZES, SPACING } from '@/theme/tokens';

import { WatchFace } from './WatchFace';
import { WatchMetricList } from './WatchMetricList';

function WatchPreview(): ReactElement {
  const snapshot = useWatchSnapshot();
  const { mutate: runSync, isPending } = useCommand({ name: 'runSync' });
  return <WatchFace snapshot={snapshot} isSyncing={isPending} onSync={() => runSync()} />;
}

export function WatchScreen(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <ScrollScreen header={<BackHeader title={translate('watch.title')} />}>
      <WatchPreview />
      <PairingStatus />
      <WatchMetricList />
    </ScrollScreen>
  );
}

const BADGES = {
  connected: { tone: 'success', icon: Check },
  appNotInstalled: { tone: 'warning', icon: Download },
  notPaired: { tone: 'neutral', icon: Watch },
} as const;

function PairingStatus(): ReactElement {
  const { translate } = useLocalizer();
  const status = useWatchStatus();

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
