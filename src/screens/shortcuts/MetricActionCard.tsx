import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';

import { createMetricAction, type MetricCommandName } from '@/commands/commandCatalog';
import { BottomSheet } from '@/components/core/BottomSheet';
import { METRIC_ICONS } from '@/components/core/metricIcons';
import { useSupportedMetrics } from '@/data/metrics';
import { useLocalizer } from '@/data/runtime';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { MetricPickerList } from '@/screens/metrics/MetricPickerList';

import { ActionCard } from './ActionCard';

interface MetricActionCardProps {
  commandName: MetricCommandName;
  initialMetricKey: MetricKey;
}

export function MetricActionCard({
  commandName,
  initialMetricKey,
}: MetricActionCardProps): ReactElement {
  const { translate } = useLocalizer();
  const metrics = useSupportedMetrics();
  const [metricKey, setMetricKey] = useState(initialMetricKey);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isPush = commandName === 'pushMetric';

  function selectMetric(selectedKey: MetricKey): void {
    setMetricKey(selectedKey);
    setIsPickerVisible(false);
  }

  return (
    <>
      <ActionCard
        // The key discards the previous metric's reply.
        key={metricKey}
        action={createMetricAction(commandName, metricKey, translate)}
        icon={isPush ? ArrowUp : METRIC_ICONS[metricKey]}
        iconColor={getMetric(metricKey).category}
        onChangeParameter={() => setIsPickerVisible(true)}
      />
      <BottomSheet
        isVisible={isPickerVisible}
        title={translate('shortcuts.chooseMetric')}
        closeLabel={translate('common.close')}
        onClose={() => setIsPickerVisible(false)}
        bodyLayout="fixed"
      >
        <MetricPickerList metrics={metrics} selectedKey={metricKey} onSelect={selectMetric} />
      </BottomSheet>
    </>
  );
}
