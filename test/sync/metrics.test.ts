import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

beforeEach(async () => {
  app.addSample('steps', 500);
  app.addSample('weight', 71.4);
  await app.connectHub(['steps']);
});

describe('enablePushes', () => {
  it('requests read access for that metric only', async () => {
    await app.context.metrics.enablePushes(['weight']);

    expect(app.healthStore.accessRequests).toEqual([
      { read: [expect.objectContaining({ key: 'weight' })] },
    ]);
  });

  it('pushes immediately', async () => {
    await app.context.metrics.enablePushes(['weight']);
    await app.waitUntilIdle();

    expect(app.getHubState('weight')).toBe('71.4');
  });

  it('leaves the metric disabled when the setting cannot be saved', async () => {
    app.keyValueStorage.canWrite = false;

    await expect(app.context.metrics.enablePushes(['weight'])).rejects.toThrow('Cannot write');

    expect(app.getSetting('weight').pushEnabled).toBe(false);
  });
});

describe('enablePushes when the hub has the default entity from another source', () => {
  beforeEach(async () => {
    hub.setEntity('sensor.health_weight', '58.2');
    await app.context.metrics.enablePushes(['weight']);
    await app.waitUntilIdle();
  });

  it('does not overwrite it, even in a manual sync', async () => {
    await app.runSync();

    expect(app.getHubState('weight')).toBe('58.2');
  });

  it('reports it', () => {
    expect(app.getStatus().conflictingEntityId).toBe('sensor.health_weight');
  });

  it('overwrites it after claimEntities', async () => {
    await app.context.household.claimEntities();
    await app.waitUntilIdle();

    expect(app.getHubState('weight')).toBe('71.4');
  });

  it('pushes to the personal entity after setPersonName', async () => {
    await app.context.household.setPersonName('Anna');
    await app.waitUntilIdle();

    expect(hub.getEntity('sensor.health_anna_weight')?.state).toBe('71.4');
  });
});

describe('setEntityId', () => {
  it('pushes the unchanged reading to the new entity', async () => {
    await app.context.household.setEntityId('steps', 'sensor.my_steps');
    await app.waitUntilIdle();

    expect(hub.getEntity('sensor.my_steps')?.state).toBe('500');
  });

  it("refuses another metric's entity", async () => {
    expect(await app.context.household.setEntityId('steps', 'sensor.health_weight')).toEqual({
      code: 'entityShared',
      sensorKey: 'weight',
    });
  });
});
