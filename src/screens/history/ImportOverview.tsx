import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/core/ListGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';
import type { ImportRange } from '@/stores/statisticsStore';

import { isFailure, type MetricImportStatus } from './getMetricImportStatus';
import { useImportProgress, useMetricImportStatuses } from './historyHooks';
import { HubLocationSection } from './HubLocationSection';
import { MetricImportRow } from './MetricImportRow';
import { NoMetricsBanner } from './NoMetricsBanner';
import { ProgressCard } from './ProgressCard';
import { ResultCard } from './ResultCard';
import { SendAgainSection } from './SendAgainSection';
import { StopButton } from './StopButton';

function StatusList({ statuses }: { statuses: MetricImportStatus[] }): ReactElement {
  return (
    <ListGroup>
      {statuses.map((status) => (
        <MetricImportRow key={status.metricKey} {...status} />
      ))}
    </ListGroup>
  );
}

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
  // Failures move up to the result only after the attempt, so that no row moves during it.
  const failedStatuses = progress ? [] : statuses.filter(isFailure);
  const otherStatuses = statuses.filter((status) => !failedStatuses.includes(status));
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
          {failedStatuses.length > 0 && <StatusList statuses={failedStatuses} />}
          {sentStatus && <HubLocationSection statisticId={sentStatus.statisticId} />}
          {hasMetrics && !requestedRange && <SendAgainSection initialRange={activeRange} />}
        </>
      )}
      {otherStatuses.length > 0 && (
        <Section title={translate('history.metrics.title')}>
          <StatusList statuses={otherStatuses} />
        </Section>
      )}
      {!hasMetrics && <NoMetricsBanner />}
    </ScrollScreen>
  );
}
