import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { IconCaption } from '@/components/core/IconCaption';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { Toggle } from '@/components/core/Toggle';
import { Section } from '@/components/layout/Section';
import type { AccessPrompt } from '@/data/healthAccess';
import { useLocalizer } from '@/data/runtime';
import { FREE_METRICS, type MetricDef } from '@/metrics/catalog';
import { useOpenHealthSettings } from '@/screens/shared/userActions';

const BADGE_STYLES = {
  granted: { tone: 'success', icon: Check },
  undisclosed: { tone: 'info' },
  notRequested: { tone: 'neutral' },
} as const;

interface MetricAccessRowProps {
  metric: MetricDef;
  prompt: AccessPrompt;
}

/** Has a toggle before the system prompt, and the metric's access status after it. */
function MetricAccessRow({ metric, prompt }: MetricAccessRowProps): ReactElement {
  const { translate } = useLocalizer();
  const openSettings = useOpenHealthSettings();
  const isSelected = prompt.selectedKeys.includes(metric.key);
  const status = isSelected ? (prompt.readStatuses[metric.key] ?? 'undisclosed') : 'notRequested';
  const rowProps = {
    title: translate(metric.labelKey),
    subtitle: translate(`permissions.aggregations.${metric.aggregation}`),
    leading: <MetricIcon metricKey={metric.key} isMuted={!isSelected} />,
  };

  if (prompt.requestStatus !== 'success') {
    return (
      <ListRow
        {...rowProps}
        control={
          <Toggle
            label={translate('syncStatus.pushToggle', { metric: rowProps.title })}
            isOn={isSelected}
            isDisabled={prompt.requestStatus === 'pending'}
            onChange={(isOn) => prompt.setMetricSelected(metric.key, isOn)}
          />
        }
      />
    );
  }
  if (status === 'denied') {
    return (
      <ListRow
        {...rowProps}
        subtitle={
          <AppText variant="captionStrong" color="accent">
            {translate('common.openSettings')}
          </AppText>
        }
        accessory={<Badge tone="warning" icon={Ban} label={translate('common.noAccess')} />}
        onPress={openSettings}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Badge {...BADGE_STYLES[status]} label={translate(`permissions.statuses.${status}`)} />
      }
    />
  );
}

export function ReadAccessSection({ prompt }: { prompt: AccessPrompt }): ReactElement {
  const { translate } = useLocalizer();
  const isAccessRequestComplete = prompt.requestStatus === 'success';
  const isUndisclosed =
    isAccessRequestComplete && Object.values(prompt.readStatuses).includes('undisclosed');
  const editAction = { label: translate('common.edit'), onPress: prompt.editSelection };

  return (
    <Section
      title={translate('permissions.readSection')}
      action={isAccessRequestComplete ? editAction : undefined}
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
