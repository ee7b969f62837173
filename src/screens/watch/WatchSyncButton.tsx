import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';
import { BrandFill } from '@/components/brand/BrandFill';
import { AppText } from '@/components/core/AppText';
import { Icon } from '@/components/core/Icon';
import { PressableScale } from '@/components/core/PressableScale';
import { useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

interface WatchSyncButtonProps {
  labels: WatchSnapshot['labels'];
  isSyncing: boolean;
  onPress: () => void;
}

export function WatchSyncButton({
  labels,
  isSyncing,
  onPress,
}: WatchSyncButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-busy={isSyncing}
      disabled={isSyncing}
      onPress={onPress}
      style={styles.button}
    >
      <BrandFill borderRadius={RADII.card} />
      {isSyncing ? (
        <ActivityIndicator aria-hidden color={colors.textOnBrand} />
      ) : (
        <Icon icon={RefreshCw} size="small" color="textOnBrand" isBold />
      )}
      <AppText variant="label" color="textOnBrand" align="center" style={styles.label}>
        {isSyncing ? labels.syncing : labels.syncNow}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginHorizontal: SPACING.small,
    paddingHorizontal: SPACING.medium,
  },
  label: { flexShrink: 1 },
});
