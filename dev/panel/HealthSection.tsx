import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { Section } from '@/components/layout/Section';
import type { MetricKey } from '@/metrics/catalog';
import { MINUTE_MS } from '@/time/durations';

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

function addFinishedRun(): void {
  const durationMinutes = 30;
  const interval = {
    startTime: new Date(Date.now() - durationMinutes * MINUTE_MS).toISOString(),
    endTime: new Date().toISOString(),
  };
  devControls.addSample({ ...interval, metricKey: 'exercise_time', value: durationMinutes });
  devControls.addWorkout({
    ...interval,
    type: 'running',
    durationMinutes,
    distanceKm: 5.2,
    energyKcal: 340,
    sourceName: 'Dev panel',
  });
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
          title="Add a 30-minute run"
          leading={<MetricIcon metricKey="exercise_time" />}
          onPress={addFinishedRun}
        />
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
        <ToggleRow
          title="Deny background access"
          onChange={(isDenied) => devControls.setBackgroundAccess(!isDenied)}
        />
        <ToggleRow
          title="Android’s metrics and write list"
          isInitiallyOn={devControls.services.healthStore.hasAndroidMetrics}
          onChange={devControls.setAndroidMetrics}
        />
      </ListGroup>
    </Section>
  );
}
