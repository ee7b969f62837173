import dns from 'node:dns';

import fc from 'fast-check';
import { WebSocket } from 'ws';

import { TRANSPORTS } from '../support/transports';
import { scheduleArbitrary } from './events';
import { runSchedule } from './schedule';

const TOTAL_SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 100);
const SCHEDULE_COUNT = Math.ceil(TOTAL_SCHEDULE_COUNT / TRANSPORTS.length);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 5000;

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

beforeAll(() => {
  const { lookup } = dns;
  jest
    .spyOn(dns, 'lookup')
    .mockImplementation((_hostName, ...parameters) => lookup('127.0.0.1', ...parameters));
});

afterAll(() => jest.restoreAllMocks());

it.each(TRANSPORTS)(
  'keeps every status true during any schedule of faults, and then converges, with the %s transport',
  async (transport) => {
    const property = fc.asyncProperty(scheduleArbitrary, (events) =>
      runSchedule(transport, events),
    );

    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT, includeErrorInReport: true });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
