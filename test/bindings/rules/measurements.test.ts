import { range } from 'd3-array';

import {
  createRows,
  CUFF,
  deriveReadings,
  formatReadings,
  GLUCOSE_MONITOR,
  type StateRow,
} from '../bindingFixtures';

const DIASTOLIC = { role: 'diastolic' } as const;

function createPressureRows(
  time: string,
  systolic: number | string,
  diastolic: number | string,
): StateRow[] {
  return [
    [time, systolic],
    [time, diastolic, DIASTOLIC],
  ];
}

it('writes 1,440 samples for a day of glucose every minute', () => {
  const rows = range(1440).map((minute): StateRow => [
    new Date(minute * 60_000).toISOString().slice(11, 19),
    90 + (minute % 30),
  ]);

  expect(deriveReadings(GLUCOSE_MONITOR, rows)).toHaveLength(1440);
});

it('writes the last value of each 30 s', () => {
  const rows = createRows([90, 91, 92, 93, 94, 95, 96], 10);

  expect(formatReadings(deriveReadings(GLUCOSE_MONITOR, rows))).toEqual(['92', '95', '96']);
});

it.each([
  [0, '0 outOfRange'],
  [49, '49 outOfRange'],
  [50, '50'],
  [100, '100'],
  [127, '127 outOfRange'],
])('turns a blood oxygen of %d into %s', (value, expectedReading) => {
  const settings = { ...GLUCOSE_MONITOR, metricKey: 'blood_oxygen', sourceUnit: '%' } as const;

  expect(formatReadings(deriveReadings(settings, [['07:00', value]]))).toEqual([expectedReading]);
});

describe('blood pressure', () => {
  it('writes two measurements that are 50 s apart', () => {
    const rows = [
      ...createPressureRows('07:00:00', 151, 96),
      ...createPressureRows('07:00:50', 138, 88),
    ];

    expect(formatReadings(deriveReadings(CUFF, rows))).toEqual(['151/96', '138/88']);
  });

  it.each<[string, StateRow[], string[]]>([
    [
      'pairs halves that are 90 s apart',
      [
        ['19:00:00', 150],
        ['19:01:30', 98, DIASTOLIC],
      ],
      ['150/98'],
    ],
    [
      'does not pair halves that are over 2 minutes apart',
      [
        ['19:00:00', 150],
        ['19:02:01', 98, DIASTOLIC],
      ],
      ['150/84', '150/98'],
    ],
    ['keeps the diastolic value when the systolic changes alone', [['19:00', 126]], ['126/84']],
    [
      'keeps the systolic value when the diastolic changes alone',
      [['19:00', 76, DIASTOLIC]],
      ['131/76'],
    ],
    [
      'does not pair a lone half with a half of the next measurement',
      [
        ['19:00:00', 150],
        ['19:01:00.000', 90, DIASTOLIC],
        ['19:01:00.005', 140],
      ],
      ['150/84', '140/90'],
    ],
    ['skips a systolic value that equals the diastolic', [['19:00', 84]], ['84/84 pressureOrder']],
    [
      'skips an implausible diastolic value',
      createPressureRows('19:00', 120, 0),
      ['120/0 outOfRange'],
    ],
    [
      'skips a half whose other half is unavailable',
      [
        ['18:00', 'unavailable', DIASTOLIC],
        ['19:00', 150],
      ],
      ['null incompleteReading'],
    ],
    [
      'writes nothing when the halves return from unavailable one by one',
      [
        ...createPressureRows('18:00', 'unavailable', 'unavailable'),
        ['19:00', 131],
        ['19:10', 84, DIASTOLIC],
      ],
      [],
    ],
  ])('after 131/84, %s', (_, rows, expectedReadings) => {
    const readings = deriveReadings(CUFF, [...createPressureRows('07:00', 131, 84), ...rows]);

    expect(formatReadings(readings)).toEqual(['131/84', ...expectedReadings]);
  });
});
