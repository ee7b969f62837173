import { useLocalSearchParams, useRouter } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { IconCaption } from '@/components/core/IconCaption';
import { type Action, PressableScale } from '@/components/core/PressableScale';
import { TextLink } from '@/components/core/TextLink';
import { WrappingRow } from '@/components/core/WrappingRow';
import { useMetricSelection } from '@/data/metrics';
import { useAppMode, useLocalizer, useNow } from '@/data/runtime';
import {
  useHasBackgroundRegistrationFailed,
  useRespondingRoute,
  useSyncStatus,
} from '@/data/syncStatus';
import { METRICS } from '@/metrics/catalog';
import { EntityConflictSheet } from '@/screens/household/EntityConflictSheet';
import type { SyncStatus } from '@/sync/status';
import { SPACING, type Tone } from '@/theme/tokens';

import { useLeaveDemoAction, useStatusAction } from './statusActions';
import { describeStatus, formatLastSync, LAST_SYNC_RESOLUTION_MS } from './statusText';
import { SyncDiagram } from './SyncDiagram';

const MIN_TEXT_WIDTH = 176;
const MIN_FOOTNOTE_WIDTH = 96;

const ROUTE_BADGES = {
  local: { icon: Wifi, tone: 'success' },
  remote: { icon: Cloud, tone: 'info' },
} as const;

interface StatusFrameProps {
  status: SyncStatus;
  tone: Tone;
  title: string;
  /** Shown below the title. */
  children: ReactNode;
  badge?: ReactNode;
  /** Shown in a row outside the area that opens Sync check. */
  action: Action | null;
  /** Precedes `action`. */
  footnote: ReactNode;
}

function StatusFrame({
  status,
  tone,
  title,
  children,
  badge,
  action,
  footnote,
}: StatusFrameProps): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();

  return (
    <Card
      role="status"
      aria-live="polite"
      variant={tone === 'success' ? 'gradient' : 'plain'}
      isPadded={false}
    >
      <PressableScale
        testID="sync-status-card"
        accessibilityHint={translate('syncStatus.cardHint')}
        onPress={() => router.navigate('/sync-check')}
        style={styles.summary}
      >
        <SyncDiagram status={status} tone={tone} />
        <View style={styles.textRow}>
          <WrappingRow minContentWidth={MIN_TEXT_WIDTH} trailing={badge}>
            <AppText variant="heading">{title}</AppText>
            {children}
          </WrappingRow>
        </View>
      </PressableScale>
      {action && (
        <>
          <Divider />
          <View style={styles.footer}>
            <WrappingRow
              minContentWidth={MIN_FOOTNOTE_WIDTH}
              trailing={<TextLink {...action} align="flex-end" />}
            >
              {footnote}
            </WrappingRow>
          </View>
        </>
      )}
    </Card>
  );
}

/** A component of its own, because it renders again every few seconds. */
function LastSyncCaption({
  lastSyncAt,
  metricCount,
}: {
  lastSyncAt: number | null;
  metricCount?: number;
}): ReactElement {
  const { translate } = useLocalizer();
  const lastSync = formatLastSync(lastSyncAt, useNow(LAST_SYNC_RESOLUTION_MS), translate);

  return (
    <AppText variant="caption" color="textTertiary">
      {metricCount ? translate('syncStatus.summary', { lastSync, count: metricCount }) : lastSync}
    </AppText>
  );
}

function DemoStatusCard({ status }: { status: SyncStatus }): ReactElement {
  const { translate } = useLocalizer();
  const leaveAction = useLeaveDemoAction();

  return (
    <StatusFrame
      status={status}
      tone="success"
      title={translate('common.demoData')}
      action={leaveAction}
      footnote={
        <AppText variant="caption" color="textTertiary">
          {translate('syncStatus.demoCard.privacy')}
        </AppText>
      }
    >
      <AppText variant="caption" color="textTertiary">
        {translate('syncStatus.demoCard.summary', { count: METRICS.length })}
      </AppText>
    </StatusFrame>
  );
}

function HubStatusCard({ status }: { status: SyncStatus }): ReactElement {
  const { translate } = useLocalizer();
  const { tone, title, hint, actionName } = describeStatus(status, translate);
  const action = useStatusAction(actionName);
  const route = useRespondingRoute();
  const { syncedMetrics } = useMetricSelection();
  const hasRegistrationFailed = useHasBackgroundRegistrationFailed();
  const router = useRouter();
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();

  const footnote = <LastSyncCaption lastSyncAt={status.lastSyncAt} />;
  const badge = !hint && route && (
    <Badge label={translate(`syncStatus.routes.${route}`)} {...ROUTE_BADGES[route]} />
  );

  return (
    <>
      <StatusFrame
        status={status}
        tone={tone}
        title={title}
        badge={badge}
        action={action}
        footnote={footnote}
      >
        {hint ? (
          <AppText variant="bodySmall" color="textSecondary">
            {hint}
          </AppText>
        ) : (
          <LastSyncCaption lastSyncAt={status.lastSyncAt} metricCount={syncedMetrics.length} />
        )}
        {status.pausedCount > 0 && status.code !== 'proRequired' && (
          <IconCaption
            icon={Pause}
            text={translate('syncStatus.causes.proRequired.title', { count: status.pausedCount })}
          />
        )}
        {hasRegistrationFailed && (
          <IconCaption icon={RefreshCwOff} text={translate('syncStatus.registrationFailed')} />
        )}
      </StatusFrame>
      <EntityConflictSheet
        isVisible={sheet === 'conflict'}
        onClose={() => router.setParams({ sheet: undefined })}
      />
    </>
  );
}

/** Displays whether the hub is up to date and, if it is not, the cause and one action. */
export function StatusCard(): ReactElement | null {
  const status = useSyncStatus();
  if (useAppMode() === 'demo') return <DemoStatusCard status={status} />;
  return status.code === 'nothingEnabled' ? null : <HubStatusCard status={status} />;
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.small, padding: SPACING.large },
  textRow: { flexDirection: 'row' },
  footer: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.micro,
  },
});
