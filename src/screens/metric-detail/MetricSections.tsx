import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { useProGate } from '@/screens/shared/proGate';

import { PushSection } from './PushSection';
import { ReadingHeader } from './ReadingHeader';
import { ReadingNotes } from './ReadingNotes';
import { RecentSyncs } from './RecentSyncs';
import { TrendSection } from './TrendSection';

export function MetricSections({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const { healthStore, mode } = useSyncContext();
  const { openPaywall } = useProGate();
  const canShowData = useIsEntitled(metric.key) || mode === 'demo';

  if (!healthStore.supportsMetric(metric, 'read')) {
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
        </>
      ) : (
        <Card>
          <EmptyState
            illustration={<MetricIcon metricKey={metric.key} size="huge" />}
            title={translate('metricDetail.locked.title')}
            description={translate('metricDetail.locked.description')}
            action={{
              label: translate('metricDetail.locked.action'),
              icon: LockOpen,
              onPress: () => openPaywall(),
            }}
          />
        </Card>
      )}
      <PushSection metric={metric} />
      <RecentSyncs metric={metric} />
    </>
  );
}
