import { randomUUID } from 'node:crypto';

import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import { SENSOR_KEYS } from '@/metrics/sensors';
import { updateConnection } from '@/stores/connectionStore';

import { type RealHubApp, setUpRealHub } from './realHubFixture';

const CLIENT_ID = 'http://localhost/vitalume-test';

const { hub, createApp } = setUpRealHub();

/** Creates a user, and returns an access token of that user. */
async function createToken(role: 'administrator' | 'member') {
  const login = { username: `${role}-${randomUUID()}`, password: randomUUID() };
  await hub.createUser(login.username, login.password, role);
  const { flow_id: flowId } = await hub.sendRequest('POST', '/auth/login_flow', {
    client_id: CLIENT_ID,
    redirect_uri: CLIENT_ID,
    handler: ['homeassistant', null],
  });
  const { result: code } = await hub.sendRequest('POST', `/auth/login_flow/${flowId}`, {
    ...login,
    client_id: CLIENT_ID,
  });
  const response = await fetch(`${hub.url}/auth/token`, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'authorization_code', code, client_id: CLIENT_ID }),
  });
  return (await response.json()).access_token as string;
}

async function setUpDevice(app: RealHubApp, metricKeys: readonly MetricKey[], token = hub.token) {
  app.transport = 'device';
  await app.startSetup(token);
  await app.finishSetup(metricKeys);
}

async function setUpWeight(token?: string) {
  const app = createApp();
  app.addSample('weight', 71.4);
  await setUpDevice(app, ['weight'], token);
  return app;
}

async function listSensorIds(): Promise<string[]> {
  const states = await hub.sendRequest('GET', '/api/states');
  return states
    .map((state: { entity_id: string }) => state.entity_id)
    .filter((entityId: string) => entityId.startsWith('sensor.'))
    .sort();
}

function editSensor(entityId: string, changes: object) {
  return hub.sendCommand('config/entity_registry/update', { entity_id: entityId, ...changes });
}

describe.each(['administrator', 'member'] as const)('as %s', (role) => {
  let token: string;

  beforeAll(async () => {
    token = await createToken(role);
  });

  it('registers every sensor under its default ID, without a failed login', async () => {
    const app = createApp();
    await app.buyPro();
    app.addReadingForEveryMetric();

    await setUpDevice(app, METRIC_KEYS, token);

    const sensorKeys = SENSOR_KEYS.filter((key) => key !== 'last_workout');
    expect(await listSensorIds()).toEqual(sensorKeys.map((key) => `sensor.health_${key}`).sort());
    expect(await hub.hasFailedLogin()).toBe(false);
  });

  it.each([
    ['Zoë', 'sensor.health_zoe_last_sync'],
    ['Юлия', 'sensor.health_yuliya_last_sync'],
  ])('gives the name %s the ID %s', async (personName, entityId) => {
    const app = createApp();
    app.transport = 'device';
    await app.startSetup(token);
    await app.context.household.setPersonName(personName);

    await app.finishSetup([]);

    expect(await listSensorIds()).toEqual([entityId]);
  });

  it('keeps the sensors through a restart, and sends nothing again', async () => {
    const app = await setUpWeight(token);
    const { attributes } = await hub.getEntity('sensor.health_weight');
    await hub.restartHub();

    expect(await app.runSync()).toMatchObject({ code: 'upToDate' });
    expect(await hub.getEntity('sensor.health_weight')).toMatchObject({
      state: '71.4',
      attributes,
    });
  });

  it('changes the unit', async () => {
    const app = await setUpWeight(token);

    await app.runtime.preferenceStore.commitChange(({ units }) => ({
      units: { ...units, weight: 'lb' },
    }));
    await app.waitUntilIdle();

    expect(await hub.getEntity('sensor.health_weight')).toMatchObject({
      state: '157.4',
      attributes: { unit_of_measurement: 'lb' },
    });
  });

  it('sets a sensor to unknown when its push is turned off', async () => {
    const app = await setUpWeight(token);

    await app.context.metrics.disablePushes(['weight']);
    await app.waitUntilIdle();

    expect(await hub.getState('sensor.health_weight')).toBe('unknown');
  });

  it('follows a rename on the hub', async () => {
    const app = await setUpWeight(token);
    await editSensor('sensor.health_weight', { new_entity_id: 'sensor.health_mass' });

    await app.runSync();

    expect(app.getSetting('weight').entityId).toBe('sensor.health_mass');
  });

  it('reports a disabled entity', async () => {
    const app = await setUpWeight(token);
    await editSensor('sensor.health_weight', { disabled_by: 'user' });

    await app.runSync();

    expect(app.getPendingPush('weight')?.failure).toBe('entityDisabled');
  });

  it('registers a deleted device again on request', async () => {
    const app = await setUpWeight(token);
    await hub.resetHub();
    const { code } = await app.runSync();

    await app.runtime.addDevice();

    expect(code).toBe('deviceRemoved');
    expect(await hub.getState('sensor.health_weight')).toBe('71.4');
  });
});

it('keeps every value and unit on a US hub', async () => {
  await hub.sendCommand('config/core/update', { unit_system: 'us_customary' });
  const app = createApp();
  await app.buyPro();
  app.addReadingForEveryMetric();

  await setUpDevice(app, METRIC_KEYS);

  for (const key of METRIC_KEYS) {
    const { value, unit } = app.context.pushQueue.getNewestState(key) ?? {};
    expect(await hub.getEntity(`sensor.health_${key}`)).toMatchObject({
      state: String(value),
      attributes: { unit_of_measurement: unit },
    });
  }
});

it('moves REST states to the device under their IDs', async () => {
  const app = createApp();
  app.transport = 'states';
  app.addSample('steps', 4000);
  app.addSample('weight', 71.4);
  await app.startSetup();
  await app.context.household.setEntityId('weight', 'sensor.health_mass');
  await app.finishSetup(['steps', 'weight']);

  await app.runtime.addDevice();
  await hub.restartHub();

  expect(await listSensorIds()).toEqual([
    'sensor.health_last_sync',
    'sensor.health_mass',
    'sensor.health_steps',
  ]);
  expect(await hub.getEntity('sensor.health_mass')).toMatchObject({
    state: '71.4',
    attributes: { friendly_name: 'Weight' },
  });
});

it('renames the sensors with the user’s name', async () => {
  const app = await setUpWeight();

  await app.context.household.setPersonName('Zoë');
  await app.waitUntilIdle();

  expect(await hub.getEntity('sensor.health_zoe_weight')).toMatchObject({
    state: '71.4',
    attributes: { friendly_name: 'Weight (Zoë)' },
  });
});

it('keeps a sensor unknown that returns to an earlier ID', async () => {
  const app = await setUpWeight();
  await app.context.household.setEntityId('weight', 'sensor.health_mass');
  await app.waitUntilIdle();
  await app.context.metrics.disablePushes(['weight']);
  await app.waitUntilIdle();

  await app.context.household.setEntityId('weight', 'sensor.health_weight');
  await app.waitUntilIdle();

  expect(await hub.getState('sensor.health_weight')).toBe('unknown');
});

it('restores the ID, name and area of a sensor that a new phone claims', async () => {
  await setUpWeight();
  const { area_id: areaId } = await hub.sendCommand('config/area_registry/create', {
    name: randomUUID(),
  });
  await editSensor('sensor.health_weight', {
    new_entity_id: 'sensor.health_mass',
    name: 'Mass',
    area_id: areaId,
  });
  const newApp = createApp();
  newApp.addSample('weight', 70.2);
  await newApp.startSetup();

  await newApp.runtime.addDevice(true);
  await newApp.runtime.completeSetup(['weight']);
  await newApp.waitUntilIdle();

  expect(await hub.getState('sensor.health_mass')).toBe('70.2');
  expect(
    await hub.sendCommand('config/entity_registry/get', { entity_id: 'sensor.health_mass' }),
  ).toMatchObject({
    name: 'Mass',
    area_id: areaId,
  });
});

it('removes the device and the app’s token on Disconnect', async () => {
  const token = await createToken('administrator');
  const app = await setUpWeight(token);
  await updateConnection(app.runtime.connectionStore, () => ({ isTokenCreatedByApp: true }));

  await app.runtime.disconnectHub({ removesSensors: true });

  expect(app.runtime.disconnectReportStore.getState().failedSteps).toEqual([]);
  expect(await listSensorIds()).toEqual([]);
  expect(await hub.hasFailedLogin()).toBe(false);
  const response = await fetch(`${hub.url}/api/`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.status).toBe(401);
});
