import { Stack, useLocalSearchParams } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { MetricIcon } from '@/components/core/MetricIcon';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useIsEntitled } from '@/data/entitlement';
import { useMetricSupport } from '@/data/metricAccess';
import { useMetric } from '@/data/metrics';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { getMetric, type MetricDef, metricKeySchema } from '@/metrics/catalog';
import { NotFoundScreen } from '@/screens/navigation/errorScreens';
import { BackHeader } from '@/screens/shared/headers';
import { useOpenPaywall } from '@/screens/shared/proGate';

import { PushSection } from './PushSection';
import { ReadingHeader } from './ReadingHeader';
import { ReadingNotes } from './ReadingNotes';
import { RecentSyncs } from './RecentSyncs';
import { TrendSection } from './TrendSection';
import { WorkoutSection } from './WorkoutSection';

function MetricSections({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const mode = useAppMode();
  const isSupported = useMetricSupport();
  const openPaywall = useOpenPaywall();
  const lockName = useMetric(metric.key).pushStatus === 'proRequired' ? 'paused' : 'locked';
  const canShowData = useIsEntitled(metric.key) || mode === 'demo';

  if (!isSupported(metric)) {
    return (
      <EmptyState
        illustration={<MetricIcon metricKey={metric.key} size="huge" isMuted />}
        title={translate('metricDetail.unsupported.title')}
        description={translate('metricDetail.unsupported.description')}
      />
    );
  }

  return (
    <>
      {canShowData ? (
        <>
          <ReadingHeader metric={metric} />
          <TrendSection metric={metric} />
          <ReadingNotes metric={metric} />
          {metric.key === 'exercise_time' && <WorkoutSection />}
        </>
      ) : (
        <Card>
          <EmptyState
            illustration={<MetricIcon metricKey={metric.key} size="huge" />}
            title={translate(`metricDetail.${lockName}.title`)}
            description={translate(`metricDetail.${lockName}.description`)}
            action={{
              label: translate('metricDetail.locked.action'),
              icon: LockOpen,
              onPress: () => openPaywall({ name: 'enablePushes', metricKeys: [metric.key] }),
            }}
          />
        </Card>
      )}
      <PushSection metric={metric} />
      <RecentSyncs metric={metric} />
    </>
  );
}

/** From iOS 26 a swipe anywhere goes back, which would compete with scrubbing. The edge still does. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function MetricDetailScreen(): ReactElement {
  const { translate } = useLocalizer();
  const metricKey = metricKeySchema.safeParse(useLocalSearchParams().key).data;
  if (!metricKey) return <NotFoundScreen />;

  const metric = getMetric(metricKey);
  return (
    <ScrollScreen header={<BackHeader title={translate(metric.labelKey)} />}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <MetricSections key={metricKey} metric={metric} />
    </ScrollScreen>
  );
}
