import { range } from 'd3-array';

import { createRows, deriveReadings, formatReadings, SCALE } from '../bindingFixtures';

const SHARED_SCALE = { ...SCALE, acceptedRange: { min: 66, max: 78 } };
const LAST_WEIGHT = { ruleState: { referenceWeight: { value: 71, endTime: 0 } } };

it.each([
  [[31.2, 70.9, 71.4], '71.4'],
  [[71.4, 3.2], '71.4'],
  [[30, 81.6, 37.5, 0], '81.6'],
  [[72.6, 71.4], '71.4'],
  [[71.4, 0, 71.4], '71.4'],
])('turns the values %j of one weigh-in into %s', (values, expectedValue) => {
  expect(formatReadings(deriveReadings(SCALE, createRows(values, 2)))).toEqual([expectedValue]);
});

it.each([
  [60, ['71.6']],
  [61, ['71.4', '71.5', '71.6']],
])('turns values %d s apart into %j', (gapSeconds, expectedValues) => {
  const rows = createRows([71.4, 71.5, 71.6], gapSeconds);

  expect(formatReadings(deriveReadings(SCALE, rows))).toEqual(expectedValues);
});

describe('an idle scale', () => {
  it('yields no reading for 600 values near 0', () => {
    const idleValues = range(600).map((index) => ((index % 5) - 2) / 10);

    expect(formatReadings(deriveReadings(SCALE, createRows([71.4, ...idleValues], 1)))).toEqual([
      '71.4',
    ]);
  });

  it('separates equal weights', () => {
    expect(formatReadings(deriveReadings(SCALE, createRows([71.4, 1.9, 71.4], 3600)))).toEqual([
      '71.4',
      '71.4',
    ]);
  });

  it('reports a body fat of 0, which is not a reading', () => {
    const settings = { ...SCALE, metricKey: 'body_fat', sourceUnit: '%' } as const;

    expect(formatReadings(deriveReadings(settings, createRows([23.1, 0, 23.1], 3600)))).toEqual([
      '23.1',
      '23.1',
    ]);
  });
});

describe('without an accepted range', () => {
  it.each([
    [35.4, '35.4 weightJump'],
    [35.5, '35.5'],
    [142, '142'],
    [142.1, '142.1 weightJump'],
  ])('turns %d kg after a last weight of 71 kg into %s', (value, expectedReading) => {
    expect(formatReadings(deriveReadings(SCALE, [['07:00', value]], LAST_WEIGHT))).toEqual([
      expectedReading,
    ]);
  });

  it('compares with the previous weigh-in', () => {
    expect(formatReadings(deriveReadings(SCALE, createRows([71.4, 4.3, 71.2], 3600)))).toEqual([
      '71.4',
      '4.3 weightJump',
      '71.2',
    ]);
  });

  it('reports no skip for stepping on and off', () => {
    const rows = createRows([31.2, 71.4, 3.2], 2);

    expect(formatReadings(deriveReadings(SCALE, rows, LAST_WEIGHT))).toEqual(['71.4']);
  });

  it('does not compare with an earlier value of the same weigh-in', () => {
    expect(formatReadings(deriveReadings(SCALE, createRows([36, 81.6], 2), LAST_WEIGHT))).toEqual([
      '81.6',
    ]);
  });

  it("does not take a pet's first sample for the user's weight", () => {
    expect(formatReadings(deriveReadings(SCALE, createRows([4.3, 71.4], 3600)))).toEqual([
      '4.3',
      '71.4',
    ]);
  });
});

describe('with an accepted range', () => {
  it('writes an equal weight again after a skipped one', () => {
    expect(
      formatReadings(deriveReadings(SHARED_SCALE, createRows([71.4, 58.2, 71.4], 3600))),
    ).toEqual(['71.4', '58.2 outsideAcceptedRange', '71.4']);
  });

  it("reports another person's weigh-in as one skipped reading", () => {
    expect(
      formatReadings(deriveReadings(SHARED_SCALE, createRows([25, 57.9, 58.2, 3.2], 2))),
    ).toEqual(['58.2 outsideAcceptedRange']);
  });

  it('keeps the weight of a user who steps on right after a heavier person', () => {
    expect(formatReadings(deriveReadings(SHARED_SCALE, createRows([102, 71.4], 30)))).toEqual([
      '102 outsideAcceptedRange',
      '71.4',
    ]);
  });

  it('does not compare with the last weight', () => {
    const settings = { ...SCALE, acceptedRange: { min: 25, max: 35 } };

    expect(formatReadings(deriveReadings(settings, [['07:00', 30]], LAST_WEIGHT))).toEqual(['30']);
  });
});
