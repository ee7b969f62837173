import {
  enableAcceptedRange,
  selectCustomConversion,
  selectMetric,
  selectSensor,
} from '@/screens/bindings/form/formChanges';

import {
  chooseEntity,
  createEntity,
  createSensor,
  createTestLocalizer,
  localizer,
} from '../bindingFixtures';

const scale = createEntity('Scale', '157.4', 'lb');
const systolic = createEntity('Cuff systolic', '120', 'mmHg');
const diastolic = createEntity('Cuff diastolic', '80', 'mmHg');
const otherScale = createSensor(createEntity('Gym scale', '71.4', 'kg'));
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
  ])('assigns both entities of the cuff, whichever is chosen (%#)', (entity, partner) => {
    expect(chooseEntity(entity, partner).values).toMatchObject({
      entityId: 'sensor.cuff_systolic',
      diastolicEntityId: 'sensor.cuff_diastolic',
      name: 'Cuff',
    });
  });

  it("does not suggest another cuff's entity", () => {
    const form = chooseEntity(systolic, createEntity('Cuff diastolic 2', '80', 'mmHg'));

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
