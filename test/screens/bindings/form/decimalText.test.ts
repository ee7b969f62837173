import { formatDecimalText, parseDecimalText } from '@/screens/bindings/form/decimalText';

import { createTestLocalizer, localizer } from '../formFixtures';

const germanLocalizer = createTestLocalizer('metric', 'de-DE');

it.each([
  ['0.4536', 0.4536],
  ['0,453', 0.453],
  [',5', 0.5],
  ['66.', 66],
  [' + 2 ', 2],
  ['−17,78', -17.78],
  ['– 0.5', -0.5],
  ['1 000', 1000],
  ['1\u202F000,5', 1000.5],
  ['1’000', 1000],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,000,000', 1_000_000],
  ['18.016', 18.016],
  ['７１．４', 71.4],
  ['1e-3', 0.001],
])('parses "%s" as %d', (text, value) => {
  expect(parseDecimalText(text, localizer)).toEqual({ value });
});

it.each(['', '-', 'abc', '1.2.3', '0x10', 'Infinity', '1e999', '5/9'])('rejects "%s"', (text) => {
  expect(parseDecimalText(text, localizer)).toEqual({ errorMessage: 'Enter a number, like 72.5.' });
});

it.each([
  ['1,500', 'This could mean 1500 or 1.500. Enter one of them.', localizer],
  ['1.500', 'This could mean 1500 or 1,500. Enter one of them.', germanLocalizer],
])('rejects "%s" where that separator groups thousands', (text, errorMessage, userLocalizer) => {
  expect(parseDecimalText(text, userLocalizer)).toEqual({ errorMessage });
});

it.each([18.016, -160 / 9, 1e-9, 1000])('parses the formatted %d back exactly', (value) => {
  const text = formatDecimalText(value, germanLocalizer);

  expect(parseDecimalText(text, germanLocalizer)).toEqual({ value });
});
