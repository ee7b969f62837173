import assert from 'node:assert/strict';

import { sum } from 'd3-array';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import type { SimulationEvent } from './events';
import { IMPLAUSIBLE_VALUE, SAMPLED_METRIC_KEYS } from './ReadingModel';
import { MIN_SENSOR_VALUE } from './SimulatedHub';
import { HUB_HOST_NAME, type Simulation } from './Simulation';

const ENCRYPTED_BODY_PATTERN = /^\{"type":"\w+","encrypted":true,"encrypted_data":"[\w+/=]+"\}$/;

/** Returns whether `event` must cause no request: while paused, in demo mode, or disconnected. */
export function isRequestForbidden({ app }: Simulation, event: SimulationEvent) {
  const { mode } = app.context;
  if (event.type === 'connectHub') return false;
  if (mode === 'disconnected') return true;
  if (mode === 'demo') return event.type !== 'setDemoMode' && event.type !== 'disconnectDuringRun';

  const storedStatus = app.keyValueStorage.items.get('vitalume.status') ?? '';
  const isPaused =
    app.getStatus().code === 'unauthorized' && storedStatus.includes('"pauseCode":"unauthorized"');
  return isPaused && !(event.type === 'runSync' && event.trigger === 'manual');
}

/** Pulled and implausible values are both at least `MIN_SENSOR_VALUE`. */
export function assertNoWithheldValueOnHub({ app }: Simulation) {
  for (const metricKey of ['weight', 'blood_oxygen'] as const) {
    const state = app.getHubState(metricKey);
    assert(!(Number(state) >= MIN_SENSOR_VALUE), `${metricKey} was pushed with state=${state}`);
  }
  const waterState = app.getHubState('water');
  assert(!Number(waterState), `Pulled water was pushed with state=${waterState}`);
}

export function assertSecretsOnlyInKeychain({ app }: Simulation) {
  const { catalog, watchSnapshot } = app.companionBridge;
  const text = [
    ...app.keyValueStorage.items.values(),
    JSON.stringify([catalog, watchSnapshot]),
  ].join();
  const deviceSecrets = app.hub
    .listDevices()
    .flatMap((device) => [device.secret, device.webhookId]);
  for (const secret of [ADMIN_TOKEN, HUB_HOST_NAME, ...deviceSecrets]) {
    assert(!text.includes(secret), `Found secret=${secret} outside the keychain`);
  }
}

export function assertNoDuplicateEntity({ app }: Simulation) {
  const duplicate = app.hub.listEntities().find((entity) => entity.entity_id.endsWith('_2'));
  assert(!duplicate, `The hub has a duplicate with entity_id=${duplicate?.entity_id}`);
}

export function assertNothingDisclosedToOtherHost({ hub: { otherHub } }: Simulation) {
  if (!otherHub) return;
  assert.equal(otherHub.socketMessages.length, 0, 'The other host received a socket message');
  for (const { path, headers, rawBody } of otherHub.requests) {
    assert(!headers.authorization, `The other host received a token at path=${path}`);
    assert(
      rawBody === '' || ENCRYPTED_BODY_PATTERN.test(rawBody),
      `The other host received rawBody=${rawBody}`,
    );
  }
}

/** Holds once the faults have stopped. */
export function assertHubHasCurrentReadings({ app, hub, readings, oneOffMetricKeys }: Simulation) {
  const { code, pushStatuses } = app.getStatus();
  assert(['upToDate', 'outOfRange', 'earlierDate'].includes(code), `Sync ended with code=${code}`);

  for (const metricKey of SAMPLED_METRIC_KEYS) {
    const isEnabled = app.getSetting(metricKey).pushEnabled;
    if (!isEnabled && oneOffMetricKeys.has(metricKey)) continue;

    const expectedValue = isEnabled ? Number(readings.getCurrentState(metricKey) ?? 0) : 0;
    const hasTraveledWest =
      pushStatuses[metricKey] === 'earlierDate' && readings.isDateLaterInKolkata();
    if (expectedValue === IMPLAUSIBLE_VALUE || hasTraveledWest) continue;

    // A missing entity, `unknown` and a total of 0 all mean that there is no value.
    const value = Number(hub.getState(metricKey)) || 0;
    assert.equal(
      value,
      expectedValue,
      `${metricKey} ended with value=${value}, expectedValue=${expectedValue}`,
    );
  }
}

export function assertNoPulledValueInvented(simulation: Simulation) {
  const weights = simulation
    .listWrittenValues('weight')
    .filter((weight) => !simulation.repeatableWeights.includes(weight));
  assert(new Set(weights).size === weights.length, `Found a duplicate in weights=${weights}`);

  const waterTotal = sum(simulation.listWrittenValues('water'));
  const increase = simulation.hub.sensorValue - MIN_SENSOR_VALUE + simulation.recountedIncrease;
  assert(waterTotal <= increase, `Wrote waterTotal=${waterTotal} for increase=${increase}`);
}

/** Holds once the faults have stopped. */
export function assertNoPulledValueLost(simulation: Simulation) {
  const { boundValues } = simulation;
  const weights = simulation.listWrittenValues('weight');
  for (const value of boundValues) {
    assert(weights.includes(value), `Lost value=${value}, with weights=${weights}`);
  }
  const waterTotal = sum(simulation.listWrittenValues('water'));
  assert(
    waterTotal >= boundValues.length,
    `Wrote only waterTotal=${waterTotal} for ${boundValues.length} increases`,
  );
}
