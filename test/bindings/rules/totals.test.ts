import {
  BOTTLE,
  createRows,
  deriveReadings,
  formatReadings,
  parseClockTime,
  PEDOMETER,
  type StateRow,
} from '../bindingFixtures';

it('counts from the first value of a counter that never resets', () => {
  const rows: StateRow[] = [
    ['21:00', 84_000],
    ['10 18:00', 90_000],
  ];

  expect(formatReadings(deriveReadings(PEDOMETER, rows))).toEqual(['6000']);
});

it("counts on a counter that is above the metric's plausible range", () => {
  expect(
    formatReadings(deriveReadings(PEDOMETER, createRows([1_200_000, 1_200_450], 600))),
  ).toEqual(['450']);
});

it.each([
  ['15:00', '10:00'],
  ['10 08:00', '10 00:00'],
])('starts an increase at %s, after a change at 10:00, at %s', (time, expectedStart) => {
  expect(
    deriveReadings(BOTTLE, [
      ['10:00', 500],
      [time, 750],
    ]),
  ).toMatchObject([
    { value: 250, startTime: parseClockTime(expectedStart), endTime: parseClockTime(time) },
  ]);
});

it.each<[string, StateRow[], string[]]>([
  [
    'a fall to 0 is a reset',
    [
      ['16:00', 0],
      ['18:00', 1500],
    ],
    ['1500'],
  ],
  ['a fall to under 10% is a reset', [['16:00', 600]], ['600']],
  ["a fall that is the date's first change is a reset", [['10 09:00', 3000]], ['3000']],
  [
    'an equal total after a reset is new',
    [
      ['10 00:00', 0],
      ['10 20:00', 7000],
    ],
    ['7000'],
  ],
  [
    'a brief 0 is no reset',
    [
      ['16:00', 0],
      ['16:01', 7000],
    ],
    [],
  ],
  [
    'a value that returns higher adds the difference',
    [
      ['16:00', 0],
      ['16:10', 7040],
    ],
    ['40'],
  ],
  [
    'a returning value retracts the increases since the fall',
    [
      ['16:00', 50],
      ['16:10', 1500],
      ['17:00', 7000],
    ],
    [],
  ],
  [
    "a brief fall that is the date's first change is no reset",
    [
      ['10 03:00', 4000],
      ['10 03:05', 7000],
    ],
    [],
  ],
  [
    "a brief fall does not use up the date's first change",
    [
      ['10 03:00', 0],
      ['10 03:05', 7000],
      ['10 09:00', 3000],
    ],
    ['3000'],
  ],
  [
    'a value that returns after over an hour is new',
    [
      ['16:00', 0],
      ['17:01', 7000],
    ],
    ['7000'],
  ],
  [
    'another fall writes nothing until it is passed',
    [
      ['16:00', 6500],
      ['17:00', 6900],
      ['18:00', 7200],
    ],
    ['200'],
  ],
  [
    'an outlier is skipped and leaves the baseline',
    [
      ['16:00', 4_294_967_295],
      ['18:00', 7100],
    ],
    ['4294960295 outOfRange', '100'],
  ],
  [
    'a counter that continues from an outlier counts from there',
    [
      ['16:00', 900_000],
      ['18:00', 900_100],
    ],
    ['893000 outOfRange', '100'],
  ],
  [
    'a negative value is skipped',
    [
      ['16:00', -1],
      ['18:00', 7100],
    ],
    ['-1 outOfRange', '100'],
  ],
])('after 7,000 steps, %s', (_, rows, expectedReadings) => {
  const readings = deriveReadings(PEDOMETER, [['00:00', 0], ['15:00', 7000], ...rows]);

  expect(formatReadings(readings)).toEqual(['7000', ...expectedReadings]);
});

it('keeps a second session that counts up past the first within an hour', () => {
  const rows = createRows([500, 0, 90, 180, 270, 360, 450, 540], 60);

  expect(formatReadings(deriveReadings(PEDOMETER, rows))).toEqual([
    '90',
    '90',
    '90',
    '90',
    '90',
    '90',
  ]);
});

it('does not take a state that the hub restores after midnight for a reset', () => {
  const rows: StateRow[] = [
    ['23:40', 84_000],
    ['23:50', 84_100],
    ['10 06:00', 84_000],
    ['10 07:00', 84_300],
  ];

  expect(formatReadings(deriveReadings(PEDOMETER, rows, { hubStarts: ['10 06:00:20'] }))).toEqual([
    '100',
    '200',
  ]);
});

it('writes increases without floating-point error', () => {
  const settings = { ...PEDOMETER, metricKey: 'distance', sourceUnit: 'km' } as const;

  expect(formatReadings(deriveReadings(settings, createRows([0.1, 0.3], 600)))).toEqual(['0.2']);
});

it('gives an increase in mindful minutes its own length', () => {
  const settings = { ...PEDOMETER, metricKey: 'mindful_minutes', sourceUnit: 'min' } as const;

  expect(
    deriveReadings(settings, [
      ['07:00', 10],
      ['19:00', 25],
    ]),
  ).toMatchObject([{ startTime: parseClockTime('18:45'), endTime: parseClockTime('19:00') }]);
});

it.each([
  [
    [250, 400, 150],
    ['250', '400', '150'],
  ],
  [
    [250, 0, 250],
    ['250', '250'],
  ],
])('turns the amounts %j into %j', (values, expectedReadings) => {
  const settings = { ...BOTTLE, reportsAmounts: true };

  expect(formatReadings(deriveReadings(settings, createRows(values, 600)))).toEqual(
    expectedReadings,
  );
});
