import { getCachedDayStart, getDayStart, getLocalDate, getTrailingDays } from '@/time/days';
import { HOUR_MS } from '@/time/durations';

import { parseInterval, parseTime } from '../support/januaryTimes';

describe.each([
  ['getDayStart', getDayStart],
  ['getCachedDayStart', getCachedDayStart],
])('%s', (_name, getStartTime) => {
  it.each([
    ['Europe/Berlin', '2027-01-08T11:00Z', 0, '2027-01-07T23:00Z'],
    ['America/Los_Angeles', '2027-01-08T11:00Z', 0, '2027-01-08T08:00Z'],
    ['Europe/Berlin', '2027-01-08T11:00Z', 1, '2027-01-08T23:00Z'],
    ['Europe/Berlin', '2027-03-29T11:00Z', -2, '2027-03-26T23:00Z'],
    ['Asia/Kathmandu', '2027-01-08T18:14Z', 0, '2027-01-07T18:15Z'],
    ['Asia/Kathmandu', '2027-01-08T18:15Z', 0, '2027-01-08T18:15Z'],
    ['America/Santiago', '2026-09-06T15:00Z', 0, '2026-09-06T04:00Z'],
  ])('maps %s at %s with offset %d to %s', (timeZone, time, dayOffset, expected) => {
    expect(getStartTime(Date.parse(time), timeZone, dayOffset)).toBe(Date.parse(expected));
  });
});

describe('getTrailingDays', () => {
  it.each([
    ['2027-01-08', 24],
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s in Berlin %d hours', (date, expectedHours) => {
    const { startTime, endTime } = getTrailingDays(
      Date.parse(`${date}T12:00Z`),
      1,
      'Europe/Berlin',
    );

    expect((endTime - startTime) / HOUR_MS).toBe(expectedHours);
  });

  it('ends with the whole day that contains the time', () => {
    expect(getTrailingDays(parseTime('8 12:00'), 7, 'Europe/Berlin')).toEqual(
      parseInterval('2 00:00', '9 00:00'),
    );
  });
});

describe('getLocalDate', () => {
  it.each([
    ['Pacific/Auckland', '2027-01-09'],
    ['America/Los_Angeles', '2027-01-08'],
  ])('dates 20:00 UTC on January 8 in %s as %s', (timeZone, expected) => {
    expect(getLocalDate(Date.parse('2027-01-08T20:00Z'), timeZone)).toBe(expected);
  });
});
