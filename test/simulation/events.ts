import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { IMPLAUSIBLE_VALUE, SAMPLED_METRIC_KEYS } from './ReadingModel';
import { HUB_FAULTS } from './SimulatedHub';

const MAX_EVENT_COUNT = 40;

const metricKeyArbitrary = fc.constantFrom(...SAMPLED_METRIC_KEYS);

/** Mostly false, so that a schedule also has periods without a fault. */
const faultArbitrary = fc.constantFrom(false, false, true);

function createEvent<Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { type, weight, arbitrary: fc.record(fields).map((values) => ({ type, ...values })) };
}

/** What can happen to the phone, the hub or the app. */
const EVENTS = [
  createEvent(12, 'addSample', {
    metricKey: metricKeyArbitrary,
    // Few values, so that a reading often returns to an earlier one.
    value: fc.integer({ min: 90, max: 93 }),
    ageMs: fc.constantFrom(0, 0, 0, 3 * HOUR_MS, DAY_MS, -2 * HOUR_MS, -365 * DAY_MS),
  }),
  createEvent(1, 'addSample', {
    metricKey: fc.constantFrom('weight', 'blood_oxygen'),
    value: fc.constant(IMPLAUSIBLE_VALUE),
    ageMs: fc.constant(0),
  }),
  createEvent(3, 'deleteSample', { indexFromEnd: fc.nat(2) }),
  createEvent(2, 'setAccessDenied', { metricKey: metricKeyArbitrary, isDenied: faultArbitrary }),

  createEvent(3, 'changeSensors', {}),
  createEvent(3, 'setHubFault', { fault: fc.constantFrom(...HUB_FAULTS) }),
  createEvent(4, 'setHubFault', { fault: fc.constant(null) }),
  createEvent(2, 'restartHub', {}),
  createEvent(2, 'crashHub', {}),

  createEvent(3, 'advanceTime', { durationMs: fc.constantFrom(MINUTE_MS, HOUR_MS, 13 * HOUR_MS) }),
  createEvent(2, 'setClockOffset', { offsetMs: fc.constantFrom(0, 0, 20 * DAY_MS, -2 * DAY_MS) }),
  createEvent(1, 'setTimeZone', {
    timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata'),
  }),
  createEvent(2, 'setDeviceLocked', { isLocked: faultArbitrary }),
  createEvent(2, 'setOffline', { isOffline: faultArbitrary }),
  createEvent(2, 'setStorageFull', { isFull: faultArbitrary }),
  createEvent(2, 'setForeground', { isForeground: fc.boolean() }),
  createEvent(3, 'scheduleProcessDeath', { writeCount: fc.nat(10), isWriteApplied: fc.boolean() }),

  createEvent(4, 'runSync', { trigger: fc.constantFrom('manual', 'backgroundTask') }),
  createEvent(3, 'runSyncCommand', {}),
  createEvent(2, 'runPushCommand', { metricKey: metricKeyArbitrary }),
  createEvent(2, 'setPushEnabled', { metricKey: metricKeyArbitrary, isEnabled: fc.boolean() }),
  createEvent(1, 'setProRevoked', { isRevoked: faultArbitrary }),
  createEvent(1, 'setDemoMode', { isOn: faultArbitrary }),
  createEvent(1, 'disconnectDuringRun', {}),
  createEvent(4, 'connectHub', {}),
];

const eventArbitrary = fc.oneof(...EVENTS);

export type SimulationEvent =
  typeof eventArbitrary extends fc.Arbitrary<infer Event> ? Event : never;

/**
 * Each schedule uses only some event types. With all of them, a fault such as being offline is
 * nearly always active, and hides the interactions of the others.
 */
export const scheduleArbitrary = fc
  .record({
    types: fc.subarray([...new Set(EVENTS.map((event) => event.type))], { minLength: 3 }),
    events: fc.array(eventArbitrary, { maxLength: 2 * MAX_EVENT_COUNT, size: 'max' }),
  })
  .map(({ types, events }) =>
    events
      .filter(({ type }) => ['addSample', 'setHubFault', 'connectHub', ...types].includes(type))
      .slice(0, MAX_EVENT_COUNT),
  );
