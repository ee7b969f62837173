import { systemClock } from '@/time/clock';

describe('systemClock', () => {
  beforeEach(() => jest.useFakeTimers({ now: 5000 }));
  afterEach(() => jest.useRealTimers());

  it('returns the system time', () => {
    expect(systemClock.getTime()).toBe(5000);
  });

  it.each([
    [999, 0],
    [1000, 1],
  ])('after %d ms reads the time zone again %d times', (delayMs, expectedCount) => {
    systemClock.getTimeZone();
    const createFormat = jest.spyOn(Intl, 'DateTimeFormat');

    jest.advanceTimersByTime(delayMs);
    systemClock.getTimeZone();

    expect(createFormat).toHaveBeenCalledTimes(expectedCount);
  });

  it('calls a timer callback once after its delay', () => {
    const callTimes: number[] = [];
    systemClock.startTimer(() => callTimes.push(Date.now()), 100);

    jest.advanceTimersByTime(1000);

    expect(callTimes).toEqual([5100]);
  });

  it('does not call the callback of a cancelled timer', () => {
    const callback = jest.fn();
    const cancelTimer = systemClock.startTimer(callback, 100);

    cancelTimer();
    jest.advanceTimersByTime(1000);

    expect(callback).not.toHaveBeenCalled();
  });
});
