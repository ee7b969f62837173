import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/core/ListGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { BackHeader } from '@/screens/shared/BackHeader';
import { useLocalizer, useSyncContext } from '@/screens/shared/runtimeHooks';
import type { ImportRange } from '@/stores/statisticsStore';

import { useImportProgress, useMetricImportStatuses } from './historyHooks';
import { HubLocationSection } from './HubLocationSection';
import { MetricImportRow } from './MetricImportRow';
import { NoMetricsBanner } from './NoMetricsBanner';
import { ProgressCard } from './ProgressCard';
import { ResultCard } from './ResultCard';
import { SendAgainSection } from './SendAgainSection';
import { StopButton } from './StopButton';

/** The screen from the start of an import until the user turns it off. */
export function ImportOverview({ activeRange }: { activeRange: ImportRange }): ReactElement {
  const { translate } = useLocalizer();
  const requestedRange = useStore(
    useSyncContext().statisticsStore,
    (state) => state.requestedRange,
  );
  const progress = useImportProgress();
  const statuses = useMetricImportStatuses();
  const sentStatus = statuses.find((status) => status.kind === 'sent');
  const hasMetrics = statuses.length > 0;
  return (
    <ScrollScreen
      header={<BackHeader title={translate('history.title')} />}
      footer={<StopButton isSending={progress !== null} />}
    >
      {progress ? (
        <ProgressCard {...progress} />
      ) : (
        <>
          <ResultCard statuses={statuses} />
          {sentStatus && <HubLocationSection statisticId={sentStatus.statisticId} />}
          {hasMetrics && !requestedRange && <SendAgainSection initialRange={activeRange} />}
        </>
      )}
      {hasMetrics ? (
        <Section title={translate('history.metrics.title')}>
          <ListGroup>
            {statuses.map((status) => (
              <MetricImportRow key={status.metricKey} {...status} />
            ))}
          </ListGroup>
        </Section>
      ) : (
        <NoMetricsBanner />
      )}
    </ScrollScreen>
  );
}
