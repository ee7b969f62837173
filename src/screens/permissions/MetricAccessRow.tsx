import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { Toggle } from '@/components/core/Toggle';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';

import type { AccessPrompt } from './useAccessPrompt';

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
export function MetricAccessRow({ metric, prompt }: MetricAccessRowProps): ReactElement {
  const { translate } = useLocalizer();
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
        onPress={prompt.openSettings}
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
