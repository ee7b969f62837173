import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Icon } from '@/components/core/Icon';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { SelectionMark } from '@/components/core/SelectionMark';
import type { MetricDef } from '@/metrics/catalog';
import { useIsAllowed, useLocalizer } from '@/screens/shared/runtimeHooks';

import { MissingAccessLink } from './MissingAccessLink';

interface WatchMetricRowProps {
  metric: MetricDef;
  /** The metric's position on the watch, from 1; 0 when it is not selected. */
  position: number;
  onPress: () => void;
}

export function WatchMetricRow({ metric, position, onPress }: WatchMetricRowProps): ReactElement {
  const { translate } = useLocalizer();
  const isAllowed = useIsAllowed(metric.key);
  const isSelected = position > 0;
  const name = translate(metric.labelKey);

  function getAccessibleName(): string {
    if (!isAllowed) return translate('watch.lockedMetric', { metric: name });
    return isSelected ? translate('watch.selectedMetric', { metric: name, position }) : name;
  }

  return (
    <>
      <ListRow
        role="checkbox"
        aria-label={getAccessibleName()}
        isChecked={isSelected}
        title={name}
        leading={<MetricIcon metricKey={metric.key} />}
        accessory={
          <>
            {!isAllowed && <Icon icon={Lock} size="small" color="textTertiary" />}
            <SelectionMark isSelected={isSelected} position={position} />
          </>
        }
        onPress={onPress}
      />
      {isSelected && isAllowed && <MissingAccessLink metric={metric} />}
    </>
  );
}
