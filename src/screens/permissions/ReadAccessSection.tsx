import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { IconCaption } from '@/components/core/IconCaption';
import { ListGroup } from '@/components/core/ListGroup';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { FREE_METRICS } from '@/metrics/catalog';

import { MetricAccessRow } from './MetricAccessRow';
import type { AccessPrompt } from './useAccessPrompt';

export function ReadAccessSection({ prompt }: { prompt: AccessPrompt }): ReactElement {
  const { translate } = useLocalizer();
  const isAnswered = prompt.requestStatus === 'success';
  const isUndisclosed = isAnswered && Object.values(prompt.readStatuses).includes('undisclosed');
  const editAction = { label: translate('common.edit'), onPress: prompt.editSelection };

  return (
    <Section
      title={translate('permissions.readSection')}
      action={isAnswered ? editAction : undefined}
    >
      <ListGroup>
        {FREE_METRICS.map((metric) => (
          <MetricAccessRow key={metric.key} metric={metric} prompt={prompt} />
        ))}
      </ListGroup>
      <IconCaption icon={Users} text={translate('permissions.visibilityNote')} />
      {isUndisclosed && <IconCaption icon={Info} text={translate('permissions.undisclosedNote')} />}
    </Section>
  );
}
