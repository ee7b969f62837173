import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

export const HUB_FAULTS = [
  'none',
  'unavailable',
  'unauthorized',
  'rejected',
  'connectionDropped',
  'responseDropped',
  'loginPage',
] as const;

function createEvent<Type extends string, Fields extends object>(
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return fc.record(fields).map((values) => ({ type, ...values }));
}

/** One thing that can happen to the phone, the hub or the app. */
export const eventArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: createEvent('addSample', {
      metricKey: fc.constantFrom('steps', 'weight', 'blood_oxygen'),
      // Few values, so that a reading often returns to an earlier one.
      value: fc.integer({ min: 90, max: 93 }),
      ageMs: fc.constantFrom(0, 0, 3 * HOUR_MS, DAY_MS),
    }),
  },
  { weight: 2, arbitrary: createEvent('deleteSample', { indexFromEnd: fc.nat(2) }) },
  { weight: 3, arbitrary: createEvent('changeSensors', {}) },
  {
    weight: 5,
    arbitrary: createEvent('setHubFault', {
      fault: fc.constantFrom('none', 'none', ...HUB_FAULTS),
    }),
  },
  { weight: 2, arbitrary: createEvent('restartHub', {}) },
  {
    weight: 4,
    arbitrary: createEvent('runSync', { trigger: fc.constantFrom('manual', 'backgroundTask') }),
  },
  {
    weight: 3,
    arbitrary: createEvent('advanceTime', {
      durationMs: fc.constantFrom(MINUTE_MS, HOUR_MS, 13 * HOUR_MS),
    }),
  },
  {
    weight: 3,
    arbitrary: createEvent('scheduleProcessDeath', {
      writeCount: fc.nat(6),
      isWriteApplied: fc.boolean(),
    }),
  },
  createEvent('setTimeZone', {
    timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata'),
  }),
  createEvent('setDeviceLocked', { isLocked: fc.boolean() }),
  createEvent('setOffline', { isOffline: fc.boolean() }),
  createEvent('setStorageFull', { isFull: fc.boolean() }),
  createEvent('setPro', { isPro: fc.boolean() }),
  createEvent('setDemoMode', { isOn: fc.boolean() }),
  createEvent('resumeSync', {}),
  createEvent('disconnectDuringRun', {}),
  createEvent('connectHub', {}),
);

export type SimulationEvent =
  typeof eventArbitrary extends fc.Arbitrary<infer Event> ? Event : never;
