import { deriveReadings, parseClockTime, SLEEP_MAT, type StateRow } from '../bindingFixtures';

it.each<[string, StateRow[], [minutes: number, end: string][]]>([
  [
    'a later value revises only the length',
    [
      ['07:30', 5],
      ['16:00', 5.5],
    ],
    [[330, '07:30']],
  ],
  [
    'a lower value soon after revises only the length',
    [
      ['07:30', 7.5],
      ['08:00', 7],
    ],
    [[420, '07:30']],
  ],
  [
    'an equal value after 0 is the same night',
    [
      ['07:30', 7.5],
      ['19:00', 0],
      ['20:00', 7.5],
    ],
    [[450, '07:30']],
  ],
  [
    'a much shorter value is a nap',
    [
      ['07:00', 8],
      ['12:30', 1.5],
    ],
    [
      [480, '07:00'],
      [90, '12:30'],
    ],
  ],
  [
    'a mat that counts up gives one night',
    [
      ['8 23:00', 0],
      ['00:00', 1],
      ['02:00', 3],
      ['03:30', 4.5],
      ['05:00', 5.5],
      ['06:45', 7.25],
    ],
    [[435, '06:45']],
  ],
  [
    'a value before 03:00 of the next date is a revision',
    [
      ['07:00', 8],
      ['10 02:59', 7],
    ],
    [[420, '07:00']],
  ],
  [
    'a value from 03:00 of the next date is a new night',
    [
      ['07:00', 8],
      ['10 03:00', 7],
    ],
    [
      [480, '07:00'],
      [420, '10 03:00'],
    ],
  ],
  [
    'an equal value after 0 on the next morning is a new night',
    [
      ['07:00', 8],
      ['22:00', 0],
      ['10 07:00', 8],
    ],
    [
      [480, '07:00'],
      [480, '10 07:00'],
    ],
  ],
])('%s', (_, rows, expectedSleeps) => {
  expect(deriveReadings(SLEEP_MAT, rows)).toMatchObject(
    expectedSleeps.map(([value, end]) => ({
      status: 'accepted',
      value,
      endTime: parseClockTime(end),
    })),
  );
});
