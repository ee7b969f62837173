import { randomInt } from 'node:crypto';

import { SCALE_BINDING } from '../support/TestApp';
import { pollUntil } from './RealHub';
import { getLocalTime, type RealHubApp, setUpRealHub } from './realHubFixture';

const { hub, createApp } = setUpRealHub();

let app: RealHubApp;
let entityId: string;
let webhookPath: string;

// A device's sensor, unlike a REST state, is restored at a start and can be renamed.
beforeEach(async () => {
  const deviceName = `scale_${randomInt(1e9)}`;
  const registration = await hub.sendRequest('POST', '/api/mobile_app/registrations', {
    device_id: deviceName,
    device_name: deviceName,
    app_id: 'test.scale',
    app_name: 'Scale',
    app_version: '1',
    manufacturer: 'Test',
    model: 'Scale',
    os_name: 'Test',
    os_version: '1',
    supports_encryption: false,
  });
  entityId = `sensor.${deviceName}_weight`;
  webhookPath = `/api/webhook/${registration.webhook_id}`;
  app = createApp();
  await app.setUpSync([]);
  await app.buyPro();
  await setWeight(70.8);
});

function setWeight(state: number, attributes = {}) {
  return hub.sendRequest('POST', webhookPath, {
    type: 'register_sensor',
    data: {
      type: 'sensor',
      unique_id: 'weight',
      name: 'Weight',
      unit_of_measurement: 'kg',
      state,
      attributes,
    },
  });
}

/** Waits until the recorder has committed the entity's current state. */
async function waitUntilRecorded() {
  const { last_updated: lastUpdated } = await hub.sendRequest('GET', `/api/states/${entityId}`);
  await pollUntil(async () => {
    const [rows] = await hub.sendRequest(
      'GET',
      `/api/history/period?filter_entity_id=${entityId}&significant_changes_only=0`,
    );
    return Date.parse(rows?.at(-1).last_updated) >= Date.parse(lastUpdated);
  });
}

function getSamples() {
  return app.healthStore.getWrittenSamples();
}

it('writes a weight that the recorder commits only after a pull', async () => {
  await app.saveBinding({ entityId });
  await setWeight(71.4);
  await setWeight(3.2);
  await app.runSync();
  await waitUntilRecorded();

  await app.runSync();

  expect(getSamples()).toMatchObject([{ value: 71.4 }]);
});

it('reads the unread history of a renamed sensor', async () => {
  await app.saveBinding({ entityId });
  await setWeight(71.4);
  await setWeight(0);
  await waitUntilRecorded();
  await hub.sendCommand('config/entity_registry/update', {
    entity_id: entityId,
    new_entity_id: `${entityId}_renamed`,
  });
  entityId += '_renamed';
  await pollUntil(async () => (await hub.getState(entityId)) === '0');
  await waitUntilRecorded();

  await app.saveBinding({ entityId });

  expect(getSamples()).toMatchObject([{ value: 71.4 }]);
});

it('imports equal values whose timestamp attribute differs', async () => {
  const settings = { ...SCALE_BINDING, entityId, timeSource: { attributeName: 'date' } };
  const times = ['06:00', '07:00', '08:00'].map((clockTime) => getLocalTime(clockTime));
  for (const time of times) await setWeight(71.4, { date: new Date(time).toISOString() });
  await waitUntilRecorded();
  const { previewBinding, saveBinding } = app.context.bindings;
  const preview = await previewBinding(
    settings,
    { includesHistory: true },
    new AbortController().signal,
  );

  await saveBinding(settings, preview.historyStartTime);
  await app.waitUntilIdle();

  expect(getSamples()).toMatchObject([
    ...times.map((endTime) => ({ value: 71.4, endTime })),
    { value: 70.8 },
  ]);
});
