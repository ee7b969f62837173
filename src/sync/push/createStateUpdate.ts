import type { StateUpdate } from '@/hub/HubClient';
import type { MetricDef } from '@/metrics/catalog';
import type { HubReading } from '@/stores/metricStore';

function formatIsoTime(time: number): string {
  return new Date(time).toISOString();
}

export function createStateUpdate(
  metric: MetricDef,
  { state, unit, sampleEnd, period }: HubReading,
  friendlyName: string,
): StateUpdate {
  const attributes: StateUpdate['attributes'] = {
    unit_of_measurement: unit,
    friendly_name: friendlyName,
    device_class: metric.deviceClass ?? null,
    sample_end: formatIsoTime(sampleEnd),
    icon: metric.hubIcon,
    state_class: 'measurement',
  };
  if (period && metric.aggregation === 'daily_sum') {
    // `total_increasing` would count a total that a deleted sample lowered as a new day.
    attributes.state_class = 'total';
    attributes.last_reset = formatIsoTime(period.startTime);
  }
  if (period && metric.key === 'sleep_duration') {
    attributes.sleep_start = formatIsoTime(period.startTime);
    attributes.sleep_end = formatIsoTime(period.endTime);
  }
  return { state, attributes };
}
