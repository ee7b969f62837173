import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { IconTile } from '@/components/core/IconTile';
import type { Action } from '@/components/core/PressableScale';
import { useReading } from '@/data/readings';
import { useContextQuery, useLocalizer, useSyncContext } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { useErrorToast, useOpenHealthSettings } from '@/screens/shared/userActions';
import { getHealthQueryKey } from '@/sync/queryKeys';
import type { Tone } from '@/theme/tokens';

import { getNoticeName, type NoticeName } from './getNoticeName';
import { TrendSkeleton } from './TrendSkeleton';

type ActionName = 'requestAccess' | 'openSettings' | 'retry';

const NOTICES: Record<NoticeName, { icon: LucideIcon; tone: Tone; actionName?: ActionName }> = {
  emptyRange: { icon: ChartLine, tone: 'neutral' },
  noData: { icon: ChartLine, tone: 'neutral' },
  noDataOrAccess: { icon: ChartLine, tone: 'neutral', actionName: 'openSettings' },
  notRequested: { icon: ShieldCheck, tone: 'accent', actionName: 'requestAccess' },
  noAccess: { icon: ShieldOff, tone: 'warning', actionName: 'openSettings' },
  storeUnavailable: { icon: TriangleAlert, tone: 'warning', actionName: 'openSettings' },
  readFailed: { icon: TriangleAlert, tone: 'error', actionName: 'retry' },
};

function useNoticeActions(metric: MetricDef): Record<ActionName, Action> {
  const { translate } = useLocalizer();
  const { healthStore, invalidateQueries } = useSyncContext();
  const showErrorOnFailure = useErrorToast();
  const openHealthSettings = useOpenHealthSettings();
  const reloadMetric = (): void => invalidateQueries(getHealthQueryKey(metric.key));
  return {
    requestAccess: {
      label: translate('metricDetail.allowAccess'),
      onPress: () =>
        showErrorOnFailure(healthStore.requestAccess({ read: [metric] }).then(reloadMetric)),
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
  const { healthStore } = useSyncContext();
  const actions = useNoticeActions(metric);
  const readingQuery = useReading(metric);
  const accessQuery = useContextQuery({
    queryKey: getHealthQueryKey(metric.key, 'readAccessStatus'),
    queryFn: () => healthStore.getAccessStatus(metric, 'read'),
  });
  if (!readingQuery.isFetched || !accessQuery.isFetched) return <TrendSkeleton />;

  const name = getNoticeName(error, accessQuery.data, Boolean(readingQuery.data));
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
