import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CANVAS_HEIGHT } from '@/components/charts/TrendCanvas';
import { EmptyState } from '@/components/core/EmptyState';
import { IconTile } from '@/components/core/IconTile';
import type { Action } from '@/components/core/PressableScale';
import { Skeleton } from '@/components/core/Skeleton';
import { useMetricAccess } from '@/data/metricAccess';
import { useReading } from '@/data/readings';
import { useLocalizer } from '@/data/runtime';
import type { AccessStatus } from '@/health/HealthStore';
import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import type { metricDetail } from '@/i18n/locales/en/metricDetail';
import type { MetricDef } from '@/metrics/catalog';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { getNoDataCause } from '@/screens/shared/readings';
import { useErrorToast, useOpenHealthSettings } from '@/screens/shared/userActions';
import type { Tone } from '@/theme/tokens';

const TEXT_BLOCK_HEIGHT = 36;

export function TrendSkeleton(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={styles.column}
    >
      <Skeleton height={TEXT_BLOCK_HEIGHT} width="40%" />
      <Skeleton height={CANVAS_HEIGHT} radius="input" />
      <View style={styles.statistics}>
        <Skeleton height={TEXT_BLOCK_HEIGHT} width="28%" />
        <Skeleton height={TEXT_BLOCK_HEIGHT} width="28%" />
        <Skeleton height={TEXT_BLOCK_HEIGHT} width="28%" />
      </View>
    </View>
  );
}

type NoticeName = keyof typeof metricDetail.notices;

/** Returns why there is no chart. `error` is null when the query succeeded with an empty series. */
export function getNoticeName(
  metric: MetricDef,
  error: Error | null,
  accessStatus: AccessStatus | undefined,
  hasReading: boolean,
): NoticeName {
  const errorCode = error && getHealthStoreErrorCode(error);
  if (errorCode === 'unavailable') return 'storeUnavailable';
  if (accessStatus === 'notRequested') return 'notRequested';
  if (errorCode === 'accessDenied') return 'noAccess';
  if (errorCode === 'noDataSource') return errorCode;
  if (errorCode) return 'readFailed';
  if (hasReading) return 'emptyRange';
  return getNoDataCause(metric, PLATFORM_NAME);
}

type ActionName = 'requestAccess' | 'openSettings' | 'retry';

const NOTICES: Record<NoticeName, { icon: LucideIcon; tone: Tone; actionName?: ActionName }> = {
  emptyRange: { icon: ChartLine, tone: 'neutral' },
  noData: { icon: ChartLine, tone: 'neutral' },
  noDataOrAccess: { icon: ChartLine, tone: 'neutral', actionName: 'openSettings' },
  totalCaloriesOnly: { icon: ChartLine, tone: 'neutral' },
  noDataSource: { icon: TriangleAlert, tone: 'warning', actionName: 'openSettings' },
  notRequested: { icon: ShieldCheck, tone: 'accent', actionName: 'requestAccess' },
  noAccess: { icon: ShieldOff, tone: 'warning', actionName: 'openSettings' },
  storeUnavailable: { icon: TriangleAlert, tone: 'warning', actionName: 'openSettings' },
  readFailed: { icon: TriangleAlert, tone: 'error', actionName: 'retry' },
};

function useNoticeActions(metric: MetricDef): Record<ActionName, Action> {
  const { translate } = useLocalizer();
  const { requestAccess, reloadMetric } = useMetricAccess(metric);
  const showErrorOnFailure = useErrorToast();
  const openHealthSettings = useOpenHealthSettings();
  return {
    requestAccess: {
      label: translate('common.continue'),
      onPress: () => showErrorOnFailure(requestAccess()),
    },
    openSettings: {
      label: translate('common.openSettings'),
      onPress: openHealthSettings,
    },
    retry: { label: translate('common.tryAgain'), onPress: reloadMetric },
  };
}

interface TrendNoticeProps {
  metric: MetricDef;
  /** Null for a series without data. */
  error: Error | null;
}

/** Explains why there is no chart and offers the next step. */
export function TrendNotice({ metric, error }: TrendNoticeProps): ReactElement {
  const { translate } = useLocalizer();
  const actions = useNoticeActions(metric);
  const readingQuery = useReading(metric);
  const accessQuery = useMetricAccess(metric).statusQuery;
  if (!readingQuery.isFetched || !accessQuery.isFetched) return <TrendSkeleton />;

  const name = getNoticeName(metric, error, accessQuery.data, Boolean(readingQuery.data));
  const { icon, tone, actionName } = NOTICES[name];
  return (
    <EmptyState
      illustration={<IconTile icon={icon} color={tone} size="huge" />}
      title={translate(`metricDetail.notices.${name}.title`)}
      description={translate(`metricDetail.notices.${name}.description`)}
      action={actionName && actions[actionName]}
    />
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'space-between' },
  statistics: { flexDirection: 'row', justifyContent: 'space-between' },
});
