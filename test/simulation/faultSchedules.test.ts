import fc from 'fast-check';

import { startFakeHub } from '../../dev/hub/startFakeHub';
import { eventArbitrary, type SimulationEvent } from './eventArbitrary';
import {
  assertEachValueWrittenOnce,
  assertHubHasCurrentReadings,
  assertNoOwnSampleOnHub,
  assertSecretsOnlyInKeychain,
  isRequestForbidden,
} from './invariants';
import { Simulation } from './Simulation';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 2000;

async function runSchedule(simulation: Simulation, events: SimulationEvent[]) {
  const { app } = simulation;
  await app.waitUntilIdle();
  await simulation.applyEvent({ type: 'setPro', isPro: true });
  await simulation.applyEvent({ type: 'connectHub' });

  for (const event of events) {
    const isForbidden = isRequestForbidden(simulation, event);
    app.hub.clearRequests();
    await simulation.applyEvent(event);

    expect(isForbidden ? app.hub.requests : []).toEqual([]);
    assertNoOwnSampleOnHub(simulation);
    assertSecretsOnlyInKeychain(simulation);
  }

  await simulation.stopFaults();
  await app.context.engine.runSync('manual');
}

it(
  'converges after any schedule of faults, once they stop and one sync runs',
  async () => {
    const scheduleArbitrary = fc.array(eventArbitrary, { maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(scheduleArbitrary, async (events) => {
      const hub = await startFakeHub();
      const simulation = new Simulation(hub);
      await runSchedule(simulation, events).finally(() => hub.close());

      assertHubHasCurrentReadings(simulation);
      assertEachValueWrittenOnce(simulation);
      assertNoOwnSampleOnHub(simulation);
    });

    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT, includeErrorInReport: true });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
