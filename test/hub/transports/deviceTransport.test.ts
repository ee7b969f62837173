import { METRIC_KEYS } from '@/metrics/catalog';
import { SENSOR_KEYS } from '@/metrics/sensors';
import { updateConnection } from '@/stores/connectionStore';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';

import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

const USERS = [
  ['an administrator', ADMIN_TOKEN],
  ['another user', NON_ADMIN_TOKEN],
];

function listPushedEntityIds() {
  const entities = hub.listEntities().filter((entity) => entity.attributes.sensor_key);
  return entities.map((entity) => entity.entity_id);
}

async function pushWeight(value: number) {
  app.clock.advanceTime(SECOND_MS);
  app.addSample('weight', value);
  await app.advanceTime(SECOND_MS);
}

async function setWeightUnit(weight: 'kg' | 'lb') {
  await app.runtime.preferenceStore.commitChange(({ units }) => ({ units: { ...units, weight } }));
  await app.waitUntilIdle();
}

function setLanguage(language: 'de') {
  return app.runtime.preferenceStore.commitChange(() => ({ language }));
}

beforeEach(() => {
  app.transport = 'device';
});

describe.each(USERS)('with the token of %s', (_user, token) => {
  beforeEach(() => {
    app.token = token;
  });

  describe('with every metric on', () => {
    beforeEach(async () => {
      await app.buyPro();
      await setLanguage('de');
      app.addReadingForEveryMetric();
      await app.connectHub(METRIC_KEYS);
    });

    it('gives each sensor its default ID, whatever the language', () => {
      const sensorKeys = SENSOR_KEYS.filter((key) => key !== 'last_workout');

      expect(listPushedEntityIds().sort()).toEqual(
        sensorKeys.map((key) => `sensor.health_${key}`).sort(),
      );
    });

    it('sends all changed metrics in one request', async () => {
      await app.advanceTime(MINUTE_MS);
      app.addReadingForEveryMetric();

      await app.advanceTime(SECOND_MS);

      expect(hub.requests.map(({ webhook }) => webhook?.type)).toEqual(['update_sensor_states']);
    });

    it('causes no failed login', () => {
      expect(hub.getFailedLoginCount()).toBe(0);
    });
  });

  it.each([
    ['blood_pressure_systolic', 120, 'mmHg'],
    ['body_temperature', 36.6, '°C'],
    ['distance', 5, 'km'],
    ['water', 500, 'mL'],
  ] as const)('keeps %s at %d %s on a US hub', async (metricKey, value, unit) => {
    hub.setUnitSystem('us_customary');
    await app.buyPro();
    app.addSample(metricKey, value);

    await app.connectHub([metricKey]);

    expect(hub.getEntity(`sensor.health_${metricKey}`)).toMatchObject({
      state: String(value),
      attributes: { unit_of_measurement: unit },
    });
  });

  describe('after pushing a weight of 71.4 kg', () => {
    beforeEach(async () => {
      app.addSample('weight', 71.4);
      await app.connectHub(['weight']);
    });

    it('has described the sensor to the hub', () => {
      expect(hub.getEntity('sensor.health_weight')?.attributes).toMatchObject({
        unit_of_measurement: 'kg',
        device_class: 'weight',
        state_class: 'measurement',
        icon: 'mdi:scale-bathroom',
        sensor_key: 'weight',
      });
    });

    it('sends neither the token nor a readable value with a push', async () => {
      await pushWeight(72.5);

      const sentText = JSON.stringify(
        hub.requests.map(({ headers, rawBody }) => [headers, rawBody]),
      );
      expect(app.getHubState('weight')).toBe('72.5');
      expect(sentText).not.toMatch(/72\.5|-token/);
    });

    it('sends nothing again after a hub restart', async () => {
      hub.restart();

      await app.runSync();

      expect(app.getHubState('weight')).toBe('71.4');
      expect(app.getPushRequests()).toEqual([]);
    });

    it('registers the sensor again when the unit changes', async () => {
      await setWeightUnit('lb');

      expect(hub.getEntity('sensor.health_weight')).toMatchObject({
        state: '157.4',
        attributes: { unit_of_measurement: 'lb' },
      });
    });

    it('restores the value and its unit after a crash', async () => {
      hub.saveStates();
      await setWeightUnit('lb');
      hub.crash();

      await app.runSync();

      expect(hub.getEntity('sensor.health_weight')).toMatchObject({
        state: '157.4',
        attributes: { unit_of_measurement: 'lb' },
      });
    });

    it('restores a sensor that a crash left without attributes', async () => {
      hub.crash();

      await app.runSync();

      expect(app.getHubState('weight')).toBe('71.4');
    });

    it('finds its sensors again after a crash changed the device’s registry ID', async () => {
      await updateConnection(app.runtime.connectionStore, ({ device }) => ({
        device: device && { ...device, deviceId: 'previous-id' },
      }));
      hub.crash();
      await app.runSync();
      hub.editSensor('sensor.health_weight', { new_entity_id: 'sensor.my_weight' });

      await app.runSync();

      expect(app.getSetting('weight').entityId).toBe('sensor.my_weight');
    });

    it('registers a sensor again that a user deleted', async () => {
      hub.removeSensor('sensor.health_weight');

      await pushWeight(72.5);

      expect(app.getHubState('weight')).toBe('72.5');
    });

    it('sets the sensor to unknown when its push is turned off', async () => {
      await app.context.metrics.disablePushes(['weight']);
      await app.waitUntilIdle();

      expect(app.getHubState('weight')).toBe('unknown');
    });

    it('clears the value again that a crash restores after its push was turned off', async () => {
      hub.saveStates();
      await app.context.metrics.disablePushes(['weight']);
      await app.waitUntilIdle();
      hub.crash();

      await app.runSync();

      expect(app.getHubState('weight')).toBe('unknown');
    });

    it('sends the current reading when the push is turned on again', async () => {
      await app.context.metrics.disablePushes(['weight']);
      await app.waitUntilIdle();

      await app.context.metrics.enablePushes(['weight']);
      await app.waitUntilIdle();

      expect(app.getHubState('weight')).toBe('71.4');
    });

    it('sets the sensor to unknown when a foreground read is denied', async () => {
      app.healthStore.setAccessDenied('weight', true);

      await app.runSync();

      expect(app.getHubState('weight')).toBe('unknown');
    });

    it('sends the current reading when access is regained', async () => {
      app.healthStore.setAccessDenied('weight', true);
      await app.runSync();
      app.healthStore.setAccessDenied('weight', false);

      await app.runSync();

      expect(app.getHubState('weight')).toBe('71.4');
    });

    it('follows a rename on the hub', async () => {
      hub.editSensor('sensor.health_weight', { new_entity_id: 'sensor.my_weight' });

      await app.runSync();

      expect(app.getSetting('weight').entityId).toBe('sensor.my_weight');
    });

    it('keeps a rename on the hub when it registers the sensor again', async () => {
      hub.editSensor('sensor.health_weight', { new_entity_id: 'sensor.my_weight' });

      await setWeightUnit('lb');

      expect(hub.getEntity('sensor.my_weight')?.state).toBe('157.4');
    });

    it('reports an entity that was disabled on the hub', async () => {
      hub.editSensor('sensor.health_weight', { disabled_by: 'user' });

      await app.runSync();

      expect(app.getPendingPush('weight')?.failure).toBe('entityDisabled');
    });

    it('delivers the reading once the entity is enabled again', async () => {
      hub.editSensor('sensor.health_weight', { disabled_by: 'user' });
      await pushWeight(72.5);
      hub.editSensor('sensor.health_weight', { disabled_by: null });

      const status = await app.runSync();

      expect(status.code).toBe('upToDate');
      expect(app.getHubState('weight')).toBe('72.5');
    });

    it('pauses pushes once a full run finds the token revoked', async () => {
      hub.revokeToken(token);
      await app.runSync();

      await pushWeight(72.5);

      expect(app.getHubState('weight')).toBe('71.4');
      expect(hub.getFailedLoginCount()).toBe(1);
    });
  });
});

describe('with the token of an administrator', () => {
  beforeEach(async () => {
    app.addSample('weight', 71.4);
    await app.connectHub(['weight']);
  });

  it('translates the friendly name with the next push', async () => {
    await setLanguage('de');

    await pushWeight(72.5);

    expect(hub.getEntity('sensor.health_weight')?.attributes.friendly_name).toBe('Gewicht');
  });

  it('keeps a name that a user set on the hub', async () => {
    hub.editSensor('sensor.health_weight', { name: 'My weight' });
    await setLanguage('de');

    await pushWeight(72.5);

    expect(hub.getEntity('sensor.health_weight')?.attributes.friendly_name).toBe('My weight');
  });

  it('confirms a value although its new name cannot be set', async () => {
    await setLanguage('de');
    hub.failRequests(({ name }) => name.startsWith('socket'));

    await pushWeight(72.5);

    expect(app.getPendingPush('weight')).toBeUndefined();
  });

  it('gives a new sensor its default ID although the device has an area and another name', async () => {
    hub.editDevice(String(hub.listDevices()[0]?.id), { area_id: 'bedroom', name_by_user: 'Phone' });
    app.addSample('steps', 500);

    await app.context.metrics.enablePushes(['steps']);
    await app.waitUntilIdle();

    expect(app.getHubState('steps')).toBe('500');
  });

  it('renames the sensor on the hub when its ID is edited', async () => {
    await app.context.household.setEntityId('weight', 'sensor.my_weight');
    await app.waitUntilIdle();

    expect(listPushedEntityIds().sort()).toEqual(['sensor.health_last_sync', 'sensor.my_weight']);
  });

  it('leaves the statistic of the default ID when it registers a sensor with an edited ID', async () => {
    hub.setEntity('sensor.health_steps', '9', { state_class: 'total' });
    hub.saveStates();
    hub.deleteEntity('sensor.health_steps');
    await app.context.household.setEntityId('steps', 'sensor.my_steps');
    app.addSample('steps', 500);

    await app.context.metrics.enablePushes(['steps']);
    await app.waitUntilIdle();

    expect(hub.getEntity('sensor.my_steps')?.state).toBe('500');
    expect(hub.listStatisticIds()).toContain('sensor.health_steps');
  });
});

describe('with the token of another user', () => {
  beforeEach(async () => {
    app.token = NON_ADMIN_TOKEN;
    await app.connectHub(['steps']);
  });

  it('refuses to edit an ID', async () => {
    await expect(
      app.context.household.setEntityId('steps', 'sensor.my_steps'),
    ).rejects.toMatchObject({
      code: 'notAdministrator',
    });
  });

  it('stores the ID that the hub derives from the device’s area', async () => {
    hub.editDevice(String(hub.listDevices()[0]?.id), { area_id: 'bedroom' });
    app.addSample('steps', 500);

    await app.advanceTime(SECOND_MS);

    expect(app.getSetting('steps').entityId).toBe('sensor.bedroom_health_steps');
  });
});
