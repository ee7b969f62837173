import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';
import { Logo } from '@/components/brand/Logo';
import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { useLocalizer, useNow } from '@/data/runtime';
import { SIZES, SPACING } from '@/theme/tokens';

import { WatchCase } from './WatchCase';
import { WatchPushStatus } from './WatchPushStatus';
import { WatchReadingRow } from './WatchReadingRow';
import { WatchSyncButton } from './WatchSyncButton';

interface WatchFaceProps {
  snapshot: WatchSnapshot | null;
  isSyncing: boolean;
  onSync: () => void;
}

/** Draws `snapshot` as the watch apps do. */
export function WatchFace({ snapshot, isSyncing, onSync }: WatchFaceProps): ReactElement {
  const { translate } = useLocalizer();
  const now = useNow();

  if (!snapshot) {
    return (
      <WatchCase>
        <View style={styles.firstRun}>
          <Logo size={SIZES.syncButton} />
          <AppText variant="bodySmall" align="center">
            {translate('native.watch.firstRun')}
          </AppText>
        </View>
      </WatchCase>
    );
  }
  return (
    <WatchCase>
      <WatchPushStatus snapshot={snapshot} now={now} />
      <View style={styles.rows}>
        {snapshot.notice !== null && (
          <Card role="status" variant="inset" tint="warning" style={styles.notice}>
            <AppText variant="footnote" color="warning" align="center">
              {snapshot.notice}
            </AppText>
          </Card>
        )}
        {snapshot.rows.map((row) => (
          <WatchReadingRow key={row.metricKey} row={row} now={now} />
        ))}
      </View>
      <WatchSyncButton labels={snapshot.labels} isSyncing={isSyncing} onPress={onSync} />
    </WatchCase>
  );
}

const styles = StyleSheet.create({
  firstRun: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.large },
  rows: { flexGrow: 1, gap: SPACING.tiny },
  notice: { padding: SPACING.small },
});
