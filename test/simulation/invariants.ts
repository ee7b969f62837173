import { greatest, sum } from 'd3-array';

import type { MetricKey } from '@/metrics/catalog';
import { getLocalDate } from '@/time/days';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import type { SimulationEvent } from './eventArbitrary';
import { MIN_SENSOR_VALUE, type Simulation } from './Simulation';

/** Returns whether `event` must cause no request: while unauthorized, in demo mode, or disconnected. */
export function isRequestForbidden({ app }: Simulation, event: SimulationEvent) {
  const { mode, statusStore } = app.context;
  if (event.type === 'connectHub') return false;
  if (mode === 'disconnected') return true;
  if (mode === 'demo') return event.type !== 'setDemoMode' && event.type !== 'disconnectDuringRun';

  const isPauseStored = app.keyValueStorage.items
    .get('vitalume.status')
    ?.includes('"hubStatus":"unauthorized"');
  const isPaused = statusStore.getState().hubStatus === 'unauthorized' && isPauseStored;
  return Boolean(isPaused) && event.type !== 'resumeSync';
}

/** Computes the state from the recorded samples. Undefined when there is nothing to push. */
function getExpectedState({ app, samples }: Simulation, metricKey: MetricKey) {
  const metricSamples = samples.filter((sample) => sample.metricKey === metricKey);
  if (metricSamples.length === 0) return undefined;
  if (metricKey !== 'steps') {
    return String(greatest(metricSamples, (sample) => sample.endTime)?.value);
  }

  const timeZone = app.clock.getTimeZone();
  const today = getLocalDate(app.clock.getTime(), timeZone);
  const hasTraveledWest = today < (app.getSetting('steps').lastDelivery?.reading.date ?? '');
  if (hasTraveledWest) return undefined;
  const todaySamples = metricSamples.filter(
    (sample) => getLocalDate(sample.endTime, timeZone) === today,
  );
  return String(sum(todaySamples, (sample) => sample.value));
}

export function assertHubHasCurrentReadings(simulation: Simulation) {
  for (const metricKey of ['steps', 'weight', 'blood_oxygen'] as const) {
    const state = simulation.app.getHubState(metricKey);
    expect({ metricKey, state }).toEqual({
      metricKey,
      state: getExpectedState(simulation, metricKey) ?? state,
    });
  }
}

export function assertEachValueWrittenOnce({ app, sensorValue }: Simulation) {
  const writes = app.healthStore
    .getWrittenSamples()
    .map(({ metricKey, value }) => `${metricKey}=${value}`);
  expect(writes).toEqual([...new Set(writes)]);
  expect(writes).toEqual(expect.arrayContaining([`weight=${sensorValue}`, `water=${sensorValue}`]));
}

export function assertNoOwnSampleOnHub({ app }: Simulation) {
  expect(Number(app.getHubState('weight') ?? 0)).toBeLessThan(MIN_SENSOR_VALUE);
  expect(app.getHubState('water')).toBeUndefined();
}

export function assertSecretsOnlyInKeychain({ app }: Simulation) {
  const { catalog, watchSnapshot } = app.companionBridge;
  const text = JSON.stringify([[...app.keyValueStorage.items], catalog, watchSnapshot]);
  expect(
    [ADMIN_TOKEN, new URL(app.hub.url).host].filter((secret) => text.includes(secret)),
  ).toEqual([]);
}
