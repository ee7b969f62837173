import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Icon } from '@/components/core/Icon';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { SelectionMark } from '@/components/core/SelectionMark';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';

import { MissingAccessLink } from './MissingAccessLink';

interface WatchMetricRowProps {
  metric: MetricDef;
  /** The metric's position on the watch, from 1; 0 when it is not selected. */
  position: number;
  onPress: () => void;
}

export function WatchMetricRow({ metric, position, onPress }: WatchMetricRowProps): ReactElement {
  const { translate } = useLocalizer();
  const isAllowed = useIsEntitled(metric.key);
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
