import { getMetric, type MetricKey } from '@/metrics/catalog';
import { createBindingStore } from '@/stores/bindingStore';
import { HOUR_MS } from '@/time/durations';

import { formatReadings } from '../bindings/bindingFixtures';
import storedVersion1 from '../fixtures/storedVersion1.json';
import { FakeStorage } from '../support/FakeStorage';
import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

const { recordedAt, asyncStorage, writtenSamples } = storedVersion1;

type Version1State = (typeof asyncStorage)['vitalume.bindings']['state'];

/** Gives the phone and the hub the recorded data, with `editState` applied to the bindings. */
async function upgradeApp(editState?: (state: Version1State) => void) {
  const storedValues = structuredClone(asyncStorage);
  const { state } = storedValues['vitalume.bindings'];
  app.clock.advanceTime(recordedAt - app.clock.getTime());
  await app.buyPro();

  for (const { entityId, diastolicEntityId, cursor } of state.bindings) {
    for (const [id, entity] of [
      [entityId, cursor.primary],
      [diastolicEntityId, cursor.diastolic],
    ] as const) {
      if (id && entity) {
        hub.setEntity(
          id,
          String(entity.value),
          { unit_of_measurement: entity.unit },
          entity.changedAt,
        );
      }
    }
  }
  for (const { metricKey, metadata, ...measurement } of writtenSamples) {
    if (metricKey === 'blood_pressure_diastolic') continue;
    await app.healthStore.writeSamples(getMetric(metricKey as MetricKey), [
      {
        measurement: { ...measurement, diastolicValue: 84 },
        metadata: {
          sourceEntity: metadata.source_entity,
          sourceName: metadata.source_name,
          syncIdentifier: metadata.sync_identifier,
          syncVersion: metadata.sync_version,
        },
      },
    ]);
  }
  editState?.(state);

  await app.connectHub();
  app.keyValueStorage.items.set(
    'vitalume.bindings',
    JSON.stringify(storedValues['vitalume.bindings']),
  );
  await app.relaunchApp();
}

function changeState(entityId: string, state: string) {
  app.clock.advanceTime(HOUR_MS);
  hub.setEntity(entityId, state, undefined, app.clock.getTime());
}

function getValues(metricKey: MetricKey) {
  return app.healthStore
    .getWrittenSamples()
    .filter((sample) => sample.metricKey === metricKey)
    .map(({ value }) => value);
}

it('opens the bindings of version 1 whole', async () => {
  const store = createBindingStore(
    new FakeStorage([['vitalume.bindings', JSON.stringify(asyncStorage['vitalume.bindings'])]]),
  );

  expect(await store.loadState()).toBe('intact');
});

it('lists the readings that version 1 last saved and skipped', async () => {
  await upgradeApp();

  expect(
    app.context.bindingStore
      .getState()
      .bindings.map(({ name, recentReadings }) => [name, ...formatReadings(recentReadings)]),
  ).toEqual([
    ['Bathroom scale', '58.2 outsideAcceptedRange', '70.8'],
    ['Bottle', '750'],
    ['Cuff', '131/84'],
    ['Sleep mat', '450'],
  ]);
});

it('writes nothing for unchanged sensors, also after the hub restarts', async () => {
  await upgradeApp();
  await app.advanceTime(HOUR_MS);
  hub.restart(app.clock.getTime());

  await app.runSync();

  expect(app.healthStore.getWrittenSamples()).toEqual(writtenSamples);
});

it.each([
  ["adds only the increase to today's total", 'sensor.bottle', '1000', 'water', [750, 250]],
  ['revises the night that version 1 wrote', 'sensor.sleep_mat', '7', 'sleep_duration', [420]],
  [
    'adds an equal weight after the skipped one',
    'sensor.scale_weight',
    '70.8',
    'weight',
    [70.8, 70.8],
  ],
  [
    "keeps the cuff's diastolic value",
    'sensor.cuff_systolic',
    '126',
    'blood_pressure_diastolic',
    [84, 84],
  ],
] as const)('%s', async (_, entityId, state, metricKey, expectedValues) => {
  await upgradeApp();
  changeState(entityId, state);
  await app.advanceTime(HOUR_MS);

  await app.runSync();

  expect(getValues(metricKey)).toEqual(expectedValues);
});

it('writes a total that version 1 had planned but not written', async () => {
  await upgradeApp(({ lastSamples }) => {
    changeState('sensor.bottle', '900');
    const changedAt = app.clock.getTime();
    Object.assign(lastSamples[1]!, {
      value: 900,
      endTime: changedAt,
      confirmedAt: changedAt,
      isWritten: false,
    });
    changeState('sensor.bottle', '1000');
  });

  expect(getValues('water')).toEqual([900, 100]);
});

it('writes no duplicate for bindings whose cursor version 1 had reset', async () => {
  await upgradeApp(({ bindings }) => {
    for (const binding of bindings) {
      Object.assign(binding, { cursor: null, historyStartTime: null });
    }
  });

  expect(app.healthStore.getWrittenSamples()).toEqual(writtenSamples);
});

it('does not save the readings of a binding that was off during the upgrade', async () => {
  await upgradeApp(({ bindings }) => {
    bindings[0]!.enabled = false;
    changeState('sensor.scale_weight', '72');
  });

  await app.saveBinding({ acceptedRange: { min: 60, max: 85 } });

  expect(getValues('weight')).toEqual([70.8]);
});
