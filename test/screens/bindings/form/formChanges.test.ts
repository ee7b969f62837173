import {
  enableAcceptedRange,
  selectCustomConversion,
  selectMetric,
  selectSensor,
} from '@/screens/bindings/form/formChanges';

import { createNamedEntity } from '../../../bindings/bindingFixtures';
import { chooseEntity, createSensor, createTestLocalizer, localizer } from '../formFixtures';

const scale = createNamedEntity('Scale', '157.4', 'lb');
const systolic = createNamedEntity('Cuff systolic', '120', 'mmHg');
const diastolic = createNamedEntity('Cuff diastolic', '80', 'mmHg');
const otherScale = createSensor(createNamedEntity('Gym scale', '71.4', 'kg'));
const { values, sensors } = chooseEntity(scale);

describe('choosing a sensor', () => {
  it('fills in its unit, its metric and its name', () => {
    expect(values).toMatchObject({
      entityId: 'sensor.scale',
      sourceUnit: 'lb',
      metricKey: 'weight',
      name: 'Scale',
    });
  });

  it("replaces the previous sensor's name", () => {
    expect(selectSensor(values, otherScale, sensors).name).toBe('Gym scale');
  });

  it('keeps a name that the user typed', () => {
    expect(selectSensor({ ...values, name: 'Mine' }, otherScale, sensors).name).toBe('Mine');
  });

  it("resets the previous sensor's custom conversion", () => {
    const customValues = selectCustomConversion(values, localizer);

    expect(selectSensor(customValues, otherScale, sensors).isCustomConversion).toBe(false);
  });

  it('keeps the conversion and the metric when the previous sensor was renamed', () => {
    const customValues = {
      ...values,
      metricKey: 'lean_body_mass',
      isCustomConversion: true,
      factor: '0.35',
    } as const;
    const renamedScale = createSensor(createNamedEntity('Upstairs scale', '157.4', 'lb'));

    expect(selectSensor(customValues, renamedScale, [renamedScale])).toMatchObject({
      entityId: 'sensor.upstairs_scale',
      metricKey: 'lean_body_mass',
      factor: '0.35',
    });
  });

  it('clears a metric that was only suggested for the previous sensor', () => {
    const boneMass = createSensor(createNamedEntity('Knochenmasse', '3.1', 'kg'));

    expect(selectSensor(values, boneMass, sensors).metricKey).toBeNull();
  });

  it('keeps the chosen metric when the same sensor has a new unit', () => {
    const sensor = createSensor({ ...scale, unit: 'kg' });

    expect(selectSensor({ ...values, metricKey: 'lean_body_mass' }, sensor, sensors)).toMatchObject(
      { metricKey: 'lean_body_mass', sourceUnit: 'kg' },
    );
  });
});

describe('choosing a blood pressure sensor', () => {
  it.each([
    [systolic, diastolic],
    [diastolic, systolic],
  ])('assigns both entities of the cuff, whichever is chosen (%#)', (entity, pairedEntity) => {
    expect(chooseEntity(entity, pairedEntity).values).toMatchObject({
      entityId: 'sensor.cuff_systolic',
      diastolicEntityId: 'sensor.cuff_diastolic',
      name: 'Cuff',
    });
  });

  it.each([
    ['Skurczowe', 'Rozkurczowe'],
    ['Bovendruk', 'Onderdruk'],
    ['Sistolica', 'Diastolica'],
    ['Systolischer Blutdruck', 'Diastolischer Blutdruck'],
    ['Shou suo ya', 'Shu zhang ya'],
  ])('pairs "%s" with a chosen "%s"', (systolicName, diastolicName) => {
    const systolicEntity = createNamedEntity(systolicName, '120', 'mmHg');
    const diastolicEntity = createNamedEntity(diastolicName, '80', 'mmHg');

    expect(chooseEntity(diastolicEntity, systolicEntity).values).toMatchObject({
      entityId: systolicEntity.entityId,
      diastolicEntityId: diastolicEntity.entityId,
    });
  });

  it("does not suggest another cuff's entity", () => {
    const form = chooseEntity(systolic, createNamedEntity('Cuff diastolic 2', '80', 'mmHg'));

    expect(form.values.diastolicEntityId).toBeNull();
  });
});

describe('choosing another metric', () => {
  it('resets the accepted range', () => {
    const rangedValues = enableAcceptedRange(values, 71.4, localizer);

    expect(selectMetric(rangedValues, 'lean_body_mass', sensors).hasAcceptedRange).toBe(false);
  });

  it('removes the diastolic entity', () => {
    const form = chooseEntity(systolic, diastolic);

    expect(selectMetric(form.values, 'heart_rate', form.sensors).diastolicEntityId).toBeNull();
  });
});

it('starts a custom conversion from the detected one', () => {
  expect(selectCustomConversion(values, localizer)).toMatchObject({
    factor: '0.45359237',
    offset: '0',
  });
});

it.each([
  ['metric', '66', '77'],
  ['us', '145', '170'],
  ['uk', '10.3', '12.1'],
] as const)('suggests a range around 71.4 kg in %s units', (system, rangeMin, rangeMax) => {
  expect(enableAcceptedRange(values, 71.4, createTestLocalizer(system))).toMatchObject({
    rangeMin,
    rangeMax,
  });
});

it('keeps a typed bound when the range is turned on again', () => {
  expect(enableAcceptedRange({ ...values, rangeMin: '60' }, 71.4, localizer).rangeMin).toBe('60');
});
