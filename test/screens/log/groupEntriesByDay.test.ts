import { groupEntriesByDay } from '@/screens/log/logEntries';
import type { SyncLogEntry } from '@/stores/logStore';

function createEntry(isoTime: string): SyncLogEntry {
  return {
    id: isoTime,
    at: Date.parse(isoTime),
    direction: 'push',
    metricKey: 'steps',
    value: 500,
    result: 'ok',
    code: 'sent',
  };
}

function countEntriesByDay(isoTimes: string[]) {
  const groups = groupEntriesByDay(isoTimes.map(createEntry), 'Europe/Berlin');
  return [...groups].map(([dayStart, entries]) => [dayStart, entries.length]);
}

it('starts a new group at local midnight', () => {
  expect(countEntriesByDay(['2027-01-08T00:00+01:00', '2027-01-07T23:59+01:00'])).toEqual([
    [Date.parse('2027-01-08T00:00+01:00'), 1],
    [Date.parse('2027-01-07T00:00+01:00'), 1],
  ]);
});

it('keeps a 25-hour day in one group', () => {
  expect(countEntriesByDay(['2027-10-31T23:59+01:00', '2027-10-31T00:00+02:00'])).toEqual([
    [Date.parse('2027-10-31T00:00+02:00'), 2],
  ]);
});

it('gives a day one group when the clock was set back across midnight', () => {
  expect(
    countEntriesByDay([
      '2027-01-08T00:10+01:00',
      '2027-01-07T23:50+01:00',
      '2027-01-08T00:05+01:00',
    ]),
  ).toEqual([
    [Date.parse('2027-01-08T00:00+01:00'), 2],
    [Date.parse('2027-01-07T00:00+01:00'), 1],
  ]);
});
