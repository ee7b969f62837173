import { getUnionMinutes, mergeIntervals, splitAtBoundaries } from '@/time/intervals';

import { parseInterval } from '../support/januaryTimes';

/** Parses "0-5 7-9" as two intervals. */
function parseIntervals(text: string) {
  return [...text.matchAll(/(\d+)-(\d+)/g)].map(([, start, end]) => ({
    startTime: Number(start),
    endTime: Number(end),
  }));
}

describe('mergeIntervals', () => {
  it.each([
    ['overlapping', '0-5 3-8', '0-8'],
    ['adjacent', '0-5 5-8', '0-8'],
    ['nested', '0-9 2-4', '0-9'],
    ['separate, unordered', '6-8 0-5', '0-5 6-8'],
    ['no', '', ''],
  ])('returns the union of %s intervals', (_description, input, expected) => {
    expect(mergeIntervals(parseIntervals(input))).toEqual(parseIntervals(expected));
  });

  it('joins intervals at most maxGapMs apart', () => {
    expect(mergeIntervals(parseIntervals('0-1 3-4 7-8'), 2)).toEqual(parseIntervals('0-4 7-8'));
  });

  it('does not modify its input', () => {
    const intervals = parseIntervals('3-8 0-5');

    mergeIntervals(intervals);

    expect(intervals).toEqual(parseIntervals('3-8 0-5'));
  });
});

describe('getUnionMinutes', () => {
  it('counts overlapping time once', () => {
    const intervals = [parseInterval('8 09:00', '8 09:30'), parseInterval('8 09:20', '8 09:45')];

    expect(getUnionMinutes(intervals)).toBe(45);
  });
});

describe('splitAtBoundaries', () => {
  it('splits at every distinct start and end time', () => {
    expect(splitAtBoundaries(parseIntervals('12-20 0-5 3-12'))).toEqual(
      parseIntervals('0-3 3-5 5-12 12-20'),
    );
  });
});
