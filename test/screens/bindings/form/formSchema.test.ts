import {
  type BindingFormValues,
  createBindingFormSchema,
} from '@/screens/bindings/form/formSchema';
import { createFormValues } from '@/screens/bindings/form/formValues';

import { SCALE_BINDING } from '../../../support/TestApp';
import { createTestLocalizer, localizer } from '../formFixtures';

const usLocalizer = createTestLocalizer('us');

function parseForm(overrides: Partial<BindingFormValues>, userLocalizer = localizer) {
  const values = { ...createFormValues(SCALE_BINDING, userLocalizer), ...overrides };
  return createBindingFormSchema(userLocalizer).safeParse(values);
}

it("detects the conversion from the sensor's unit", () => {
  expect(parseForm({ sourceUnit: 'lb' }).data).toMatchObject({ factor: 0.45359237, offset: 0 });
});

it('converts a unitless sensor from the unit that the user chose', () => {
  expect(parseForm({ sourceUnit: '', assumedUnit: 'g' }).data).toMatchObject({
    sourceUnit: '',
    factor: 0.001,
  });
});

it('reads a custom factor and offset with decimal commas', () => {
  const { data } = parseForm({ isCustomConversion: true, factor: '0,5', offset: '−1,2' });

  expect(data).toMatchObject({ factor: 0.5, offset: -1.2 });
});

it('reads an empty offset as 0', () => {
  expect(parseForm({ isCustomConversion: true, factor: '2', offset: ' ' }).data?.offset).toBe(0);
});

it("converts the range from the user's unit", () => {
  const { data } = parseForm(
    { hasAcceptedRange: true, rangeMin: '100', rangeMax: '200' },
    usLocalizer,
  );

  expect(data?.acceptedRange).toEqual({ min: 45.359237, max: 90.718474 });
});

it('names the binding after its metric when the name is blank', () => {
  expect(parseForm({ name: '  ' }).data?.name).toBe('Weight');
});

it('ignores the text of fields that are turned off', () => {
  expect(parseForm({ factor: 'x', rangeMin: 'y' }).success).toBe(true);
});

it.each([
  ['entityId', { entityId: null }],
  ['metricKey', { metricKey: null }],
  ['assumedUnit', { sourceUnit: '' }],
  ['assumedUnit', { sourceUnit: 'W' }],
  ['factor', { isCustomConversion: true, factor: '0' }],
  ['offset', { isCustomConversion: true, factor: '1', offset: 'x' }],
  ['rangeMin', { hasAcceptedRange: true, rangeMax: '78' }],
  ['rangeMax', { hasAcceptedRange: true, rangeMin: '78', rangeMax: '66' }],
] as const)('reports an error for %s with %j', (field, overrides) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([{ path: [field] }]);
});

it.each([null, SCALE_BINDING.entityId])(
  'rejects %s as the diastolic entity',
  (diastolicEntityId) => {
    const { error } = parseForm({
      metricKey: 'blood_pressure_systolic',
      sourceUnit: 'mmHg',
      diastolicEntityId,
    });

    expect(error?.issues).toMatchObject([
      { message: 'Blood pressure needs two different sensors: systolic and diastolic.' },
    ]);
  },
);

describe('a stored binding', () => {
  it.each([
    { sourceUnit: 'lb', factor: 0.45359237 },
    { sourceUnit: '', factor: 6.35029318 },
    { factor: 1 / 3, offset: -1.005 },
    { acceptedRange: { min: 45.359237, max: 90.718474 } },
  ])('keeps %j when the form is saved unedited', (settings) => {
    const values = createFormValues({ ...SCALE_BINDING, ...settings }, usLocalizer);

    expect(parseForm(values, usLocalizer).data).toMatchObject(settings);
  });

  it('shows the unit that the user chose for a unitless sensor', () => {
    const binding = { ...SCALE_BINDING, sourceUnit: '', factor: 0.45359237 };

    expect(createFormValues(binding, localizer)).toMatchObject({
      assumedUnit: 'lb',
      isCustomConversion: false,
    });
  });
});
