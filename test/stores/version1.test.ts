import storedVersion1 from '../fixtures/storedVersion1.json';
import { FakeStorage } from '../support/FakeStorage';
import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { launchWithVersion1Data } from '../support/version1Fixture';

setUpTestApp();

describe('opened offline on a locked phone', () => {
  beforeEach(async () => {
    app.networkMonitor.setNetwork('offline');
    app.healthStore.setDeviceLocked(true);
    await launchWithVersion1Data(app, 'http://homeassistant.local:8123');
    // The second launch reads what the migrations wrote.
    await app.relaunchApp();
  });

  it('reports nothing as unreadable', () => {
    expect(app.runtime.diagnostics.store.getState().unreadableKeys).toEqual([]);
  });

  it('keeps the connection', () => {
    expect(app.runtime.connectionStore.getState()).toMatchObject(
      storedVersion1.keychain['vitalume.connection'].state,
    );
  });

  it('keeps the preferences', () => {
    expect(app.runtime.preferenceStore.getState()).toMatchObject(
      storedVersion1.asyncStorage['vitalume.preferences'].state,
    );
  });

  it('keeps Pro', () => {
    expect(app.runtime.entitlementStore.getState().pro).toBe(true);
  });

  it('keeps the name and the entity IDs, and names the new sensors likewise', () => {
    expect(app.context.metricStore.getState()).toMatchObject({
      personName: 'Zoë',
      entityIds: {
        steps: 'sensor.health_zoe_steps',
        weight: 'sensor.my_weight',
        sleep_end: 'sensor.health_zoe_sleep_end',
      },
    });
  });

  it('keeps the enabled metrics', () => {
    expect(app.context.selectionStore.getState().pushedMetrics.map(({ key }) => key)).toEqual([
      'steps',
      'heart_rate',
      'blood_oxygen',
      'weight',
      'body_fat',
      'sleep_duration',
    ]);
  });

  it('keeps the pending push and the failed one', () => {
    expect(app.context.pushQueue.listPushes()).toMatchObject([
      {
        sensorKey: 'heart_rate',
        state: { value: 74, unit: 'bpm' },
        attemptCount: 1,
        failure: null,
      },
      { sensorKey: 'body_fat', state: { value: 21.5, unit: '%' }, failure: 'rejected' },
    ]);
  });

  it('keeps the deliveries', () => {
    expect(app.context.pushQueue.getState().deliveries).toMatchObject({
      steps: { state: { value: 7000, day: { date: '2027-01-08' } }, deliveredAt: 1799406000000 },
      weight: { state: { value: 157.4, unit: 'lb' } },
      sleep_duration: { state: { attributes: { sleep_end: '2027-01-08T06:00:00.000Z' } } },
    });
  });

  it('keeps the bindings', () => {
    expect(app.context.bindingStore.getState().bindings).toMatchObject([
      {
        name: 'Bathroom scale',
        entityId: 'sensor.scale_weight',
        acceptedRange: { min: 60, max: 85 },
      },
      { name: 'Bottle', metricKey: 'water' },
      { name: 'Cuff', diastolicEntityId: 'sensor.cuff_diastolic' },
      { name: 'Sleep mat', factor: 60 },
    ]);
  });

  it('keeps the progress of the statistics import', () => {
    expect(app.context.statisticsStore.getState()).toMatchObject({
      completedRange: 'month',
      checkpoints: { steps: { statisticId: 'vitalume:health_zoe_steps' } },
    });
  });

  it('keeps every log entry', () => {
    const { entries } = storedVersion1.asyncStorage['vitalume.log'].state;

    expect(app.getLogEntries()).toMatchObject(
      entries.map(({ at, metricKey, value, result, message: { key, ...details } }) => ({
        at,
        metricKey,
        value,
        result,
        code: key,
        ...details,
      })),
    );
  });

  it('keeps the ten recent runs before those of the two launches', () => {
    expect(app.getRuns()).toHaveLength(12);
  });

  it('keeps the readings of the watch', async () => {
    const snapshot = await app.runtime.waitForWatchSnapshot();

    expect(snapshot?.rows.map(({ valueParts }) => valueParts[0]?.number)).toEqual([
      '7.000',
      '156,1',
    ]);
  });
});

it('delivers the pending push to the entity that version 1 wrote', async () => {
  for (const { entityId, state, attributes } of storedVersion1.hubEntities) {
    hub.setEntity(entityId, state, attributes);
  }
  app.healthStore.setDeviceLocked(true);
  app.appState.setForeground(false);

  await launchWithVersion1Data(app);

  expect(hub.getEntity('sensor.health_zoe_heart_rate')?.state).toBe('74');
});

it.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'keeps the pending push when the migration stops after %i writes',
  async (writeCount) => {
    app.networkMonitor.setNetwork('offline');
    app.healthStore.setDeviceLocked(true);
    const { setItem } = FakeStorage.prototype;
    let remainingCount = writeCount;
    const spy = jest.spyOn(FakeStorage.prototype, 'setItem').mockImplementation(async function (
      this: FakeStorage,
      key,
      value,
    ) {
      if (remainingCount-- <= 0) throw new Error(`Cannot write key=${key}`);
      await setItem.call(this, key, value);
    });
    await launchWithVersion1Data(app).catch(() => undefined);
    spy.mockRestore();

    await app.relaunchApp();

    expect(app.getPendingPush('heart_rate')?.state.value).toBe(74);
  },
);
