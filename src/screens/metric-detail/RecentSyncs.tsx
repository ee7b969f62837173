import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';
import { useLogEntries } from '@/data/log';
import type { MetricDef } from '@/metrics/catalog';

import { RecentSyncRow } from './RecentSyncRow';
import { useTextContext } from './useTextContext';

const MAX_ENTRY_COUNT = 20;

/** The metric's newest log entries. */
export function RecentSyncs({ metric }: { metric: MetricDef }): ReactElement {
  const textContext = useTextContext();
  const { translate } = textContext.localizer;
  const entries = (useLogEntries() ?? [])
    .filter(({ metricKey }) => metricKey === metric.key)
    .slice(0, MAX_ENTRY_COUNT);
  return (
    <Section title={translate('metricDetail.log.title')}>
      <ListGroup>
        {entries.map((entry) => (
          <RecentSyncRow key={entry.id} entry={entry} {...textContext} />
        ))}
        {entries.length === 0 && (
          <ListRow
            icon={ScrollText}
            title={translate('metricDetail.log.emptyTitle')}
            subtitle={translate('metricDetail.log.emptyDescription')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
