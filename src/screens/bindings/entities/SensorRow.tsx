import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';
import { playSelectionHaptic } from '@/components/core/feedback';
import { IconTile } from '@/components/core/IconTile';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useLocalizer } from '@/data/runtime';

import { EntityIdText } from '../EntityIdText';
import { formatHubValue } from '../formatBindingValues';
import type { HubSensor } from './hubSensors';

interface SensorRowProps {
  sensor: HubSensor;
  isSelected: boolean;
  onSelect: (sensor: HubSensor) => void;
}

export function SensorRow({ sensor, isSelected, onSelect }: SensorRowProps): ReactElement {
  const localizer = useLocalizer();
  const { state, suggestedMetricKey } = sensor;
  const value = state ? (
    <AppText variant="label" color="textSecondary">
      {formatHubValue({ primary: state, diastolic: null }, localizer).text}
    </AppText>
  ) : (
    <AppText variant="caption" color="textTertiary">
      {localizer.translate('bindings.picker.unavailable')}
    </AppText>
  );

  return (
    <ListRow
      role="radio"
      isChecked={isSelected}
      title={sensor.name}
      titleColor={isSelected ? 'accent' : undefined}
      subtitle={<EntityIdText entityId={sensor.entityId} />}
      leading={
        suggestedMetricKey ? (
          <MetricIcon metricKey={suggestedMetricKey} />
        ) : (
          <IconTile icon={Gauge} color="neutral" />
        )
      }
      accessory={value}
      onPress={() => {
        playSelectionHaptic();
        onSelect(sensor);
      }}
    />
  );
}
