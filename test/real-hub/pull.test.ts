import { randomInt } from 'node:crypto';

import { pollUntil } from './RealHub';
import { type RealHubApp, setUpRealHub } from './realHubFixture';

const { hub, createApp } = setUpRealHub();

let app: RealHubApp;
let entityId: string;

beforeEach(async () => {
  // An entity's history outlives the reset of the hub.
  entityId = `sensor.source_${randomInt(1e9)}`;
  app = createApp();
  await app.setUpSync([]);
  await app.buyPro();
});

/** Sets each state in turn, and waits until the recorder has committed the last. */
async function recordStates(states: string[], unit: string) {
  for (const state of states) await hub.setEntity(entityId, state, { unit_of_measurement: unit });
  await pollUntil(async () => {
    const [rows] = await hub.sendRequest('GET', `/api/history/period?filter_entity_id=${entityId}`);
    return rows?.at(-1).state === states.at(-1);
  });
}

function getWrittenValues() {
  return app.healthStore.getWrittenSamples().map((sample) => sample.value);
}

it('writes the current value of a scale', async () => {
  await recordStates(['71.4'], 'kg');

  await app.saveBinding({ entityId });

  expect(getWrittenValues()).toEqual([71.4]);
});

it('writes no second sample for a value that returns after a restart', async () => {
  await recordStates(['71.4'], 'kg');
  await app.saveBinding({ entityId });
  await hub.restartHub();
  await recordStates(['unavailable', '71.4'], 'kg');

  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4]);
});

it('reads a total that rose and was reset between two pulls from history', async () => {
  await recordStates(['0'], 'mL');
  await app.saveBinding({ entityId, metricKey: 'water', sourceUnit: 'mL' });
  await recordStates(['250', '650', '0', '150'], 'mL');

  await app.runSync();

  expect(getWrittenValues().reduce((total, value) => total + value)).toBe(800);
});
