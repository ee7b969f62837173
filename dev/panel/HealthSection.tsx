import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { Section } from '@/components/layout/Section';
import type { MetricKey } from '@/metrics/catalog';

import { ToggleRow } from './ToggleRow';

const SAMPLE_ACTIONS = [
  { title: 'Add 500 steps', metricKey: 'steps', value: 500 },
  { title: 'Add a heart rate of 72 bpm', metricKey: 'heart_rate', value: 72 },
  { title: 'Add a weight of 70.8 kg', metricKey: 'weight', value: 70.8 },
] as const;

function addCurrentSample(metricKey: MetricKey, value: number): void {
  const now = new Date().toISOString();
  devControls.addSample({ metricKey, value, startTime: now, endTime: now });
}

export function HealthSection(): ReactElement {
  return (
    <Section title="Health store">
      <ListGroup>
        {SAMPLE_ACTIONS.map(({ title, metricKey, value }) => (
          <ListRow
            key={metricKey}
            title={title}
            leading={<MetricIcon metricKey={metricKey} />}
            onPress={() => addCurrentSample(metricKey, value)}
          />
        ))}
        <ListRow
          title="Delete all samples"
          icon={Trash}
          iconColor="error"
          onPress={devControls.clearSamples}
        />
        <ToggleRow
          title="Deny access to sleep"
          onChange={(isDenied) => devControls.setAccessDenied('sleep_duration', isDenied)}
        />
      </ListGroup>
    </Section>
  );
}
