import { parseMeasurementTime } from '@/bindings/sourceChanges';

import {
  createRows,
  deriveReadings,
  formatReadings,
  GLUCOSE_MONITOR,
  parseClockTime,
  SCALE,
  SLEEP_MAT,
  type StateRow,
} from './bindingFixtures';

function formatTimestamp(time: string) {
  return new Date(parseClockTime(time)).toISOString();
}

it.each(['unavailable', 'unknown', ''])(
  'finds one reading when "%s" interrupts a value',
  (state) => {
    expect(formatReadings(deriveReadings(SCALE, createRows([71.4, state, 71.4], 3600)))).toEqual([
      '71.4',
    ]);
  },
);

it('ignores a state that this app pushed', () => {
  expect(deriveReadings(SCALE, [['07:00', 71.4, { isPushed: true }]])).toEqual([]);
});

it.each([
  [159.84, 'lb', ['72.5']],
  [162, 'lb', ['72.5', '73.481964']],
  [512, 'ohm', ['72.5', 'null unconvertibleUnit']],
])('turns 72.5 kg and then %d %s into %j', (value, unit, expectedReadings) => {
  const rows: StateRow[] = [
    ['07:00', 72.5],
    ['09:00', value, { unit }],
  ];

  expect(formatReadings(deriveReadings(SCALE, rows))).toEqual(expectedReadings);
});

describe('after 70.8 and 70.2', () => {
  it.each<[string, StateRow[], string[]]>([
    ['70.8 at the start of the hub is a restored state', [['11:59:40', 70.8]], []],
    [
      '70.2 from a first poll after that is no reading either',
      [
        ['11:59:40', 70.8],
        ['12:00:30', 70.2],
      ],
      [],
    ],
    ['a new value at the start of the hub is a reading', [['11:59:40', 70.5]], ['70.5']],
    ['70.8 at another time is a reading', [['19:00', 70.8]], ['70.8']],
    [
      '70.2 long after a restored state is a reading',
      [
        ['11:59:40', 70.8],
        ['19:00', 70.2],
      ],
      ['70.2'],
    ],
  ])('%s', (_, rows, expectedReadings) => {
    const readings = deriveReadings(SCALE, [['8 07:00', 70.8], ['11:50', 70.2], ...rows], {
      hubStarts: ['12:00'],
    });

    expect(formatReadings(readings)).toEqual(['70.8', '70.2', ...expectedReadings]);
  });
});

describe('with a timestamp sensor', () => {
  const settings = { ...SLEEP_MAT, timeSource: { entityId: 'sensor.wake_up_time' } };

  function createTimeRow(changeTime: string, measurementTime: string): StateRow {
    return [changeTime, formatTimestamp(measurementTime), { role: 'time' }];
  }

  it.each(['06:31', '11:30', '11:31'])(
    'dates 7 h that arrive at 11:30 by a time that arrives at %s',
    (time) => {
      const readings = deriveReadings(settings, [
        ['8 11:00', 8],
        createTimeRow('8 11:00', '8 07:00'),
        createTimeRow(time, '06:30'),
        ['11:30', 7],
      ]);

      expect(readings.slice(1)).toMatchObject([
        { startTime: parseClockTime('8 23:30'), endTime: parseClockTime('06:30') },
      ]);
    },
  );

  it('dates a value by its arrival when the time belongs to the previous value', () => {
    const readings = deriveReadings(settings, [
      ['8 11:00', 8],
      createTimeRow('8 11:00', '8 07:00'),
      ['11:30', 7],
    ]);

    expect(readings).toMatchObject([
      { value: 480, endTime: parseClockTime('8 07:00') },
      { value: 420, endTime: parseClockTime('11:30') },
    ]);
  });

  it('never dates a value after its arrival', () => {
    const readings = deriveReadings(settings, [['11:30', 7], createTimeRow('11:30', '20 06:30')]);

    expect(readings).toMatchObject([{ endTime: parseClockTime('11:30') }]);
  });
});

describe('with a timestamp attribute', () => {
  const settings = { ...GLUCOSE_MONITOR, timeSource: { attributeName: 'date' } };

  it.each([
    ['07:03', ['06:58', '07:03']],
    ['06:58', ['06:58']],
  ])('dates an equal value with the times 06:58 and %s at %j', (secondTime, expectedTimes) => {
    const readings = deriveReadings(settings, [
      ['07:00', 95, { attributes: { date: formatTimestamp('06:58') } }],
      ['07:05', 95, { attributes: { date: formatTimestamp(secondTime) } }],
    ]);

    expect(readings.map(({ endTime }) => endTime)).toEqual(expectedTimes.map(parseClockTime));
  });
});

describe('parseMeasurementTime', () => {
  it.each([
    '2027-01-09T05:30:00Z',
    '2027-01-09 06:30:00.000000+01:00',
    1_799_472_600,
    '1799472600000',
  ])('parses %j', (value) => {
    expect(parseMeasurementTime(value)).toBe(1_799_472_600_000);
  });

  it.each(
    [
      '2027-01-09T06:30:00',
      '06:30',
      'unknown',
      '1970-01-01T00:00:00Z',
      95,
      null,
      [1_799_472_600],
    ].map((value) => ({ value })),
  )('rejects $value', ({ value }) => {
    expect(parseMeasurementTime(value)).toBeNull();
  });
});
