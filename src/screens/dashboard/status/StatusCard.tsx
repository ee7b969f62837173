import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { PressableScale } from '@/components/core/PressableScale';
import { WrappingRow } from '@/components/core/WrappingRow';
import { useLocalizer } from '@/data/runtime';
import { isHealthyStatus } from '@/screens/dashboard/getSyncOverview';
import { useSyncOverview } from '@/screens/dashboard/useSyncOverview';
import { SPACING } from '@/theme/tokens';

import { RecentRunsSheet } from './RecentRunsSheet';
import { RouteBadge } from './RouteBadge';
import { StatusCaption } from './StatusCaption';
import { SyncDiagram } from './SyncDiagram';

const MIN_TEXT_WIDTH = 176;

/** Says whether the hub is up to date, and opens the recent sync runs. */
export function StatusCard({ metricCount }: { metricCount: number }): ReactElement {
  const { translate } = useLocalizer();
  const { status, blocker } = useSyncOverview();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PressableScale
        testID="sync-status-card"
        accessibilityHint={translate('dashboard.status.hint')}
        onPress={() => setIsSheetVisible(true)}
      >
        <Card variant={isHealthyStatus(status) ? 'gradient' : 'plain'} style={styles.card}>
          <SyncDiagram status={status} />
          <View style={styles.textRow}>
            <WrappingRow minContentWidth={MIN_TEXT_WIDTH} trailing={!blocker && <RouteBadge />}>
              <AppText variant="heading">{translate(`dashboard.status.titles.${status}`)}</AppText>
              <StatusCaption status={status} metricCount={metricCount} />
            </WrappingRow>
          </View>
        </Card>
      </PressableScale>
      <RecentRunsSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, padding: SPACING.large },
  textRow: { flexDirection: 'row' },
});
