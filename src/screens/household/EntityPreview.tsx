import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { getDefaultEntityId, personNameSchema } from '@/hub/entityId';
import { getMetric } from '@/metrics/catalog';

const EXAMPLE_METRIC = getMetric('steps');

/** Shows the friendly name and the entity ID that `typedName` gives one metric. */
export function EntityPreview({ typedName }: { typedName: string }): ReactElement {
  const { translate } = useLocalizer();
  const personName = personNameSchema.safeParse(typedName).data ?? null;
  const metric = translate(EXAMPLE_METRIC.labelKey);

  return (
    <Section title={translate('household.preview')}>
      <ListGroup>
        <ListRow
          isSubtitleMono
          leading={<MetricIcon metricKey={EXAMPLE_METRIC.key} />}
          title={personName ? translate('hubEntity.personalName', { metric, personName }) : metric}
          subtitle={getDefaultEntityId(EXAMPLE_METRIC.key, personName)}
        />
      </ListGroup>
    </Section>
  );
}
